import type { Departure } from '@badator/contract';
import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { useIncidentLines } from '@/hooks/notices/useIncidentLines';
import { joinFacts } from '@/utils/joinFacts';

export interface DepartureWords {
  /** The largest text of the row: "Now", the minutes or a clock time. */
  figure: string;
  unit?: string;
  /** What `figure` leaves out of the day and the clock time. */
  when: string | null;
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
  const { clock, day, clockWithDay } = useNetworkTime();
  const hasIncident = useIncidentLines().has(departure.lineId);
  const { time, scheduledTime, cancelled, realtime } = departure;

  const isLive = realtime && !cancelled && minutes !== null;
  const scheduled =
    clock(scheduledTime) === clock(time) ? undefined : clock(scheduledTime);

  const describeWait = () => {
    const when = clockWithDay(time);
    if (minutes === null || minutes >= minutesInHour || cancelled) {
      const at = t('spoken.at', { time: clock(time) });
      const spoken = joinFacts([day(time), at], ' ');
      return { figure: clock(time), when: day(time), spoken };
    }
    if (minutes === 0) {
      return { figure: t('now'), when, spoken: t('spoken.now') };
    }
    const spoken = t('spoken.inMinutes', { count: minutes, time: clock(time) });
    return { figure: String(minutes), unit: t('min'), when, spoken };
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
  return { ...wait, scheduled, tag, isLive, sentence };
};
