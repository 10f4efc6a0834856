import { PREDICTION_LIFETIME_SEC } from '@badator/contract';
import { useTranslation } from 'react-i18next';

import type { PillProps } from '@/components/ui/Pill';
import { useServerNow } from '@/hooks/common/useServerNow';

/** Journeys show whole minutes, so they need no faster clock. */
export const JOURNEY_TICK_MS = 5000;

/** Whether times that the server gave at `foundAt` can still be called realtime. */
export const useIsFresh = (foundAt: number): boolean =>
  useServerNow(JOURNEY_TICK_MS) - foundAt < PREDICTION_LIFETIME_SEC * 1000;

/** Says where a bus's times come from. */
export const useSourcePill = (
  realtime: boolean,
  foundAt: number,
): PillProps => {
  const { t } = useTranslation('journey');
  const isFresh = useIsFresh(foundAt);
  if (!realtime) return { label: t('source.scheduled') };
  return isFresh
    ? { icon: 'radio-outline', tone: 'live', label: t('source.realtime') }
    : { label: t('source.lastKnown') };
};
