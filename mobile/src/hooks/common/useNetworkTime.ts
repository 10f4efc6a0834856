import {
  dayAt,
  MINUTE_MS,
  zoneOffsetsOf,
  type ZoneOffset,
} from '@badator/contract';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useNetwork } from '@/hooks/queries/useNetwork';
import {
  formatClock,
  formatDate,
  guessOffsets,
  instantOf,
  type Time,
} from '@/utils/timeFormat';

import { useLanguage } from './useLanguage';
import { useServerClock } from './useServerClock';
import { useServerNow } from './useServerNow';

/** Times in the network's zone and the app's language, whatever the device's are. */
interface NetworkTime {
  /** For the contract's wall-clock functions. */
  offsets: ZoneOffset[];
  /** `08:05` */
  clock: (time: Time) => string;
  /** `Today`, `Tomorrow`, `Sat 9 Jan` */
  dayLabel: (time: Time) => string;
  /** As `dayLabel`, but null for today. */
  day: (time: Time) => string | null;
  /** `08:05`, or `Tomorrow, 08:05` */
  clockWithDay: (time: Time) => string;
  /** `9 Jan 2027` */
  date: (time: Time) => string;
  /** `9 Jan 2027, 08:05` */
  dateTime: (time: Time) => string;
  /** `5 minutes ago`, from a query's `dataUpdatedAt`. */
  age: (updatedAt: number) => string;
}

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

const describeAge = (minutes: number, t: TFunction<'time'>): string => {
  if (minutes < 1) return t('justNow');
  if (minutes < minutesInHour) return t('minutesAgo', { count: minutes });
  return minutes < minutesInDay
    ? t('hoursAgo', { count: Math.floor(minutes / minutesInHour) })
    : t('daysAgo', { count: Math.floor(minutes / minutesInDay) });
};

export const useNetworkTime = (): NetworkTime => {
  const { t } = useTranslation('time');
  const language = useLanguage();
  const now = useServerNow(MINUTE_MS / 4);
  const { fromDevice } = useServerClock();
  const { data: network } = useNetwork();
  const known = useMemo(() => network && zoneOffsetsOf(network), [network]);

  return useMemo(() => {
    const zoneOf = (time: Time): ZoneOffset[] => known ?? guessOffsets(time);
    const daysAhead = (time: Time): number =>
      dayAt(zoneOf(time), instantOf(time)) - dayAt(zoneOf(time), now);
    const clock = (time: Time): string => formatClock(zoneOf(time), time);
    const date = (time: Time): string =>
      formatDate(zoneOf(time), time, 'date', language);
    const dayLabel = (time: Time): string =>
      Math.abs(daysAhead(time)) <= 1
        ? t(NEAR_DAYS[daysAhead(time) + 1])
        : formatDate(zoneOf(time), time, 'day', language);
    const day = (time: Time): string | null =>
      daysAhead(time) === 0 ? null : dayLabel(time);

    return {
      offsets: zoneOf(now),
      clock,
      dayLabel,
      day,
      clockWithDay: (time) =>
        [day(time), clock(time)].filter(Boolean).join(', '),
      date,
      dateTime: (time) => `${date(time)}, ${clock(time)}`,
      age: (updatedAt) =>
        describeAge(differenceInMinutes(now, fromDevice(updatedAt)), t),
    };
  }, [fromDevice, known, language, now, t]);
};
