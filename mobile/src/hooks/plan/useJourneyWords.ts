import type { Journey } from '@badator/contract';
import { useTranslation } from 'react-i18next';

import type { PillProps } from '@/components/ui/Pill';
import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { useServerNow } from '@/hooks/common/useServerNow';
import { useIncidentLines } from '@/hooks/notices/useIncidentLines';
import { joinFacts } from '@/utils/joinFacts';
import {
  busesOf,
  hasBus,
  longestWait,
  minutesToLeave,
  wholeMinutes,
} from '@/utils/journeyFacts';

import { JOURNEY_TICK_MS, useSourcePill } from './useFreshness';

const COUNTDOWN_MINUTES = 60;

interface Remark extends PillProps {
  /** Where the label is abbreviated. */
  spoken?: string;
}

export interface JourneyWords {
  /** Null when it leaves today. */
  day: string | null;
  times: string;
  /** Null when it arrives on the day it leaves. */
  arrivalDay: string | null;
  duration: string;
  /** Transfers and walking. */
  effort: string;
  firstBus: string | null;
  /** The first of `remarks`, from an hour before a journey by bus. */
  countdown: Remark | false;
  remarks: Remark[];
  /** All of the above, in full words. */
  spoken: string;
}

const useCountdown = (journey: Journey): Remark | false => {
  const { t } = useTranslation('journey');
  const count = minutesToLeave(journey, useServerNow(JOURNEY_TICK_MS));
  const icon = 'time-outline';

  if (!hasBus(journey) || count >= COUNTDOWN_MINUTES) return false;
  if (count < 0) return { icon, label: t('gone') };
  if (count === 0) return { icon, tone: 'primary', label: t('leavesNow') };
  return {
    icon,
    tone: 'primary',
    label: t('leavesIn', { count }),
    spoken: t('spoken.leavesIn', { count }),
  };
};

const useRemarks = (journey: Journey, foundAt: number): (Remark | false)[] => {
  const { t } = useTranslation('journey');
  const buses = busesOf(journey);
  const isLive = buses.some(({ realtime }) => realtime);
  const source = useSourcePill(isLive, foundAt);
  const wait = { count: longestWait(journey) };

  return [
    isLive && source,
    buses.some(({ staysOnBoard }) => staysOnBoard) && {
      icon: 'link',
      label: t('staysOnBoard'),
    },
    journey.longWait && {
      icon: 'hourglass-outline',
      tone: 'incident',
      label: t('longWait', wait),
      spoken: t('spoken.longWait', wait),
    },
  ];
};

export const useJourneyWords = (
  journey: Journey,
  foundAt: number,
): JourneyWords => {
  const { t } = useTranslation('journey');
  const time = useNetworkTime();
  const incidentLines = useIncidentLines();
  const countdown = useCountdown(journey);
  const remarks = [countdown, ...useRemarks(journey, foundAt)].flatMap(
    (remark) => remark || [],
  );

  const { departure, arrival } = journey;
  const buses = busesOf(journey);
  const isWalk = !hasBus(journey);
  const duration = { count: wholeMinutes(journey.durationSec) };
  const walking = { count: wholeMinutes(journey.walkSec) };
  const barelyWalks =
    walking.count === 0 && journey.sections.some(({ type }) => type === 'walk');
  const transfers =
    journey.transfers > 0
      ? t('transfers', { count: journey.transfers })
      : t('direct');
  const arrivalDay = time.dayLabel(arrival);
  const boarding = buses.at(0);
  const firstBus = boarding
    ? t('firstBus', {
        time: time.clock(boarding.departure),
        stop: boarding.fromStop.label,
      })
    : null;

  const spoken = [
    t('spoken.times', {
      departure: time.clockWithDay(departure),
      arrival: time.clockWithDay(arrival),
    }),
    t('spoken.minutes', duration),
    ...buses.map(({ lineId = '', lineCode: code = '' }) =>
      t(incidentLines.has(lineId) ? 'spoken.lineWithIncident' : 'spoken.line', {
        code,
      }),
    ),
    ...(isWalk ? [t('walkOnly')] : [transfers, t('spoken.walking', walking)]),
    firstBus,
    ...remarks.map((remark) => remark.spoken ?? remark.label),
  ];

  return {
    day: time.day(departure),
    times: `${time.clock(departure)} – ${time.clock(arrival)}`,
    arrivalDay:
      arrivalDay === time.dayLabel(departure)
        ? null
        : t('arrivesOn', { day: arrivalDay }),
    duration: t('minutes', duration),
    effort: isWalk
      ? t('walkOnly')
      : joinFacts([
          transfers,
          barelyWalks ? t('shortWalk') : t('walking', walking),
        ]),
    firstBus,
    countdown,
    remarks,
    spoken: joinFacts(spoken, '. '),
  };
};
