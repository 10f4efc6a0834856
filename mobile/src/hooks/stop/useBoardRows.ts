import type { Departure } from '@badator/contract';
import type { UseQueryResult } from '@tanstack/react-query';

import { useOnline } from '@/hooks/common/useOnline';
import { useServerClock } from '@/hooks/common/useServerClock';
import { useServerNow } from '@/hooks/common/useServerNow';
import { BOARD_REFRESH_MS } from '@/services/queries/queries';
import { firstRunning, hasGone, minutesUntil } from '@/utils/waitingTime';

/** An answer that has missed a refresh no longer counts down. */
const FRESH_MS = 2 * BOARD_REFRESH_MS;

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
 * The rows to show now, out of the departures that `query` brought. Offline
 * none is dropped: a bus past its saved time may only be late.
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

  const kept = (departures ?? []).filter(
    (departure) => !online || !hasGone(departure, now),
  );
  const rows = firstRunning(kept, count).map((departure) => ({
    key: `${departure.tripId} ${departure.scheduledTime}`,
    departure,
    minutes: stale ? null : minutesUntil(departure, now),
  }));
  return { rows, stale };
};
