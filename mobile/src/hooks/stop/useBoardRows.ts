import { MINUTE_MS, type Departure } from '@badator/contract';
import type { UseQueryResult } from '@tanstack/react-query';

import { useOnline } from '@/hooks/common/useOnline';
import { useServerClock } from '@/hooks/common/useServerClock';
import { useServerNow } from '@/hooks/common/useServerNow';
import { BOARD_REFRESH_MS } from '@/services/queries/queries';
import { firstRunning, hasGone, minutesUntil } from '@/utils/waitingTime';

/** An answer that has missed a refresh no longer counts down. */
const FRESH_MS = 2 * BOARD_REFRESH_MS;
const MAY_BE_LATE_MS = 10 * MINUTE_MS;

export interface BoardRow {
  /** Outlasts a new prediction, so a refresh keeps a screen reader's place. */
  key: string;
  departure: Departure;
  /** Null when the times are saved ones, which are shown greyed and do not count down. */
  minutes: number | null;
}

interface BoardRows {
  rows: BoardRow[];
  stale: boolean;
}

/**
 * The rows to show now, out of the departures that `query` brought. Offline a
 * full board drops none, since a bus past its saved time may only be late; a card
 * with room for `count` gives it to those that may still come.
 */
export const useBoardRows = (
  departures: readonly Departure[] | undefined,
  query: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'>,
  count = Infinity,
): BoardRows => {
  const now = useServerNow();
  const online = useOnline();
  const age = now - useServerClock().fromDevice(query.dataUpdatedAt);
  const stale = !online || query.isError || age > FRESH_MS;

  const all = departures ?? [];
  const cutOff = online ? now : now - MAY_BE_LATE_MS;
  const coming = all.filter((departure) => !hasGone(departure, cutOff));
  const kept = online || (count < Infinity && coming.length > 0) ? coming : all;
  const rows = firstRunning(kept, count).map((departure) => ({
    key: `${departure.tripId} ${departure.scheduledTime}`,
    departure,
    minutes: stale ? null : minutesUntil(departure, now),
  }));
  return { rows, stale };
};
