import {
  instantAt,
  MINUTE_MS,
  offsetAt,
  planningHorizon,
  wallTimeAt,
  type JourneyMode,
} from '@badator/contract';

import { useNetworkTime } from '@/hooks/common/useNetworkTime';
import { useServerNow } from '@/hooks/common/useServerNow';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { timingChanged, type Timing } from '@/store/slices/plannerSlice';

const STEP_MS = 5 * MINUTE_MS;

/** How far ahead each mode's first suggestion lies. */
const LEAD_MS: Record<JourneyMode, number> = {
  now: 0,
  departAt: STEP_MS,
  arriveBy: 60 * MINUTE_MS,
};

export interface TimingForm extends Timing {
  /** The first and last wall times that can be planned. */
  earliest: number;
  latest: number;
  isTooFar: boolean;
  /** "Today", "Tomorrow" or the date. */
  day: string;
  /** The device's clock shows another time than the network's. */
  isAbroad: boolean;
  setMode: (mode: JourneyMode) => void;
  setWallTime: (wallTime: number) => void;
}

export const useTiming = (): TimingForm => {
  const dispatch = useStoreDispatch();
  const { mode, wallTime } = useStoreSelector((state) => state.planner.timing);
  const { offsets, dayLabel } = useNetworkTime();
  const now = useServerNow(MINUTE_MS);

  const earliest = wallTimeAt(offsets, now);
  const latest = wallTimeAt(offsets, planningHorizon(offsets, now) - MINUTE_MS);
  const suggestionFor = (next: JourneyMode): number =>
    Math.ceil((earliest + LEAD_MS[next]) / STEP_MS) * STEP_MS;

  return {
    mode,
    wallTime,
    earliest,
    latest,
    isTooFar: wallTime !== null && wallTime > latest,
    day: dayLabel(instantAt(offsets, wallTime ?? earliest)),
    isAbroad: offsetAt(offsets, now) !== -new Date(now).getTimezoneOffset(),
    setMode: (next) =>
      dispatch(
        timingChanged({
          mode: next,
          wallTime: wallTime ?? suggestionFor(next),
        }),
      ),
    setWallTime: (next) => dispatch(timingChanged({ mode, wallTime: next })),
  };
};
