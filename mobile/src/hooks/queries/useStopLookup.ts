import type { StopDetail, StopRef } from '@badator/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { departuresQuery, stopQuery } from '@/services/queries/queries';
import { useServices } from '@/services/services';

interface StopLookup {
  /** Always asks the server, for the departures too. Rejects with a RequestFailure. */
  fetchStop: (ref: StopRef) => Promise<StopDetail>;
  /** The stop, if both it and its departures can be shown offline. */
  savedStop: (ref: StopRef) => StopDetail | undefined;
}

export const useStopLookup = (): StopLookup => {
  const { backend } = useServices();
  const queryClient = useQueryClient();

  return useMemo(
    () => ({
      fetchStop: (ref) => {
        void queryClient.prefetchQuery(departuresQuery(backend, ref));
        return queryClient.fetchQuery({
          ...stopQuery(backend, ref),
          staleTime: 0,
        });
      },
      savedStop: (ref) =>
        queryClient.getQueryData(departuresQuery(backend, ref).queryKey)
          ? queryClient.getQueryData<StopDetail>(
              stopQuery(backend, ref).queryKey,
            )
          : undefined,
    }),
    [backend, queryClient],
  );
};
