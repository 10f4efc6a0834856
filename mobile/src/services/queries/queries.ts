import {
  MINUTE_MS,
  type Departure,
  type StopDetail,
  type StopRef,
} from '@badator/contract';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

import type { BackendClient } from '@/services/backend/client';
import type { RequestFailure } from '@/services/backend/failure';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: RequestFailure;
  }
}

export const BOARD_REFRESH_MS = 30_000;
/** For what changes only with the timetable or the owner's files. */
export const SETTLED_MS = 10 * MINUTE_MS;

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a query fails at once and the screen says why, instead of pausing.
        networkMode: 'always',
        // A rider who has waited 10 s is offered the retry.
        retry: false,
        refetchOnWindowFocus: 'always',
        // Just enough for a screen not to ask again for what was fetched to open it.
        staleTime: 3_000,
      },
    },
  });

// A scan runs these two before the stop's screen does.

interface SharedQuery<T> {
  queryKey: QueryKey;
  queryFn: () => Promise<T>;
}

export const stopQuery = (
  backend: BackendClient,
  ref: StopRef,
): SharedQuery<StopDetail> => ({
  queryKey: ['stop', ref],
  queryFn: () => backend.stop(ref),
});

export const departuresQuery = (
  backend: BackendClient,
  ref: StopRef,
): SharedQuery<Departure[]> => ({
  queryKey: ['departures', ref],
  queryFn: () => backend.departures(ref),
});
