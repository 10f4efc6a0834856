import {
  hasExpired,
  inLanguage,
  isActive,
  type Notice,
  type Period,
} from '@badator/contract';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/common/useLanguage';
import { useNetworkTime } from '@/hooks/common/useNetworkTime';

interface NoticeWords {
  title: string;
  body: string;
  category: string;
  /** Said of a notice that has yet to start, or is between two periods. */
  upcoming?: string;
  /** The periods that have not ended. */
  dates: string[];
}

/** A notice in the rider's language and the network's time. */
export const useNoticeWords = (notice: Notice, now: number): NoticeWords => {
  const { t } = useTranslation('notices');
  const language = useLanguage();
  const { clock, date, dateTime } = useNetworkTime();

  const describe = ({ validFrom, validTo }: Period): string => {
    const fromMidnight = clock(validFrom) === '00:00';
    const from = fromMidnight ? date(validFrom) : dateTime(validFrom);
    if (!validTo) return t('since', { from });

    // One that ends at midnight holds through the day before, not the day after.
    const lastMoment = Date.parse(validTo) - 1;
    const toMidnight = clock(lastMoment) === '23:59';
    if (date(validFrom) !== date(lastMoment)) {
      return `${from} – ${toMidnight ? date(lastMoment) : dateTime(validTo)}`;
    }
    return fromMidnight && toMidnight
      ? from
      : `${dateTime(validFrom)} – ${clock(validTo)}`;
  };

  return {
    title: inLanguage(notice.title, language),
    body: inLanguage(notice.body, language),
    category: t(`category.${notice.category}`),
    upcoming: isActive(notice, now) ? undefined : t('upcoming'),
    dates: (notice.periods ?? [notice])
      .filter((period) => !hasExpired(period, now))
      .map(describe),
  };
};
