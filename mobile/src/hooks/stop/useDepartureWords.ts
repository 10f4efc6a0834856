import type { Departure } from '@badator/contract';
import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { useIncidentLines } from '@/hooks/notices/useIncidentLines';
import { joinFacts } from '@/utils/joinFacts';

interface Wait {
  /** The largest text of the row: "Now", the minutes or a clock time. */
  figure: string;
  unit?: string;
  /** Only while `figure` is a countdown. */
  clock?: string;
}

export interface DepartureWords extends Wait {
  /** Null for today. */
  day: string | null;
  /** The timetable's time, where the bus is not keeping to it. */
  scheduled?: string;
  tag: string;
  isLive: boolean;
  /** The whole row, for a screen reader. */
  sentence: string;
}

export const useDepartureWords = (
  departure: Departure,
  minutes: number | null,
): DepartureWords => {
  const { t } = useTranslation(['stop', 'journey']);
  const { clock, day } = useNetworkTime();
  const hasIncident = useIncidentLines().has(departure.lineId);
  const { time, scheduledTime, cancelled, realtime } = departure;

  const isLive = realtime && !cancelled && minutes !== null;
  const due = clock(time);
  const scheduled =
    clock(scheduledTime) === due ? undefined : clock(scheduledTime);

  const describeWait = (): Wait & { spoken: string } => {
    if (minutes === null || minutes >= minutesInHour || cancelled) {
      const spoken = joinFacts([day(time), t('spoken.at', { time: due })], ' ');
      return { figure: due, spoken };
    }
    if (minutes === 0) {
      return { figure: t('now'), clock: due, spoken: t('spoken.now') };
    }
    const spoken = t('spoken.inMinutes', { count: minutes, time: due });
    return { figure: String(minutes), unit: t('min'), clock: due, spoken };
  };

  const describeSource = (): string => {
    if (cancelled) return t(departure.skipped ? 'skipped' : 'cancelled');
    if (isLive) return t('journey:source.realtime');
    return realtime || scheduled
      ? t('journey:source.lastKnown')
      : t('journey:source.scheduled');
  };

  const { spoken, ...wait } = describeWait();
  const tag = describeSource();
  const clauses = [
    t('spoken.bus', { code: departure.lineCode, to: departure.direction }),
    spoken,
    tag.toLowerCase(),
    scheduled && t('spoken.scheduledFor', { time: scheduled }),
    hasIncident && t('spoken.incident'),
  ];
  const sentence = `${joinFacts(clauses, ', ')}.`;
  return { ...wait, day: day(time), scheduled, tag, isLive, sentence };
};
