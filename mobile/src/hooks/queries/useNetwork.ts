import type { Network } from '@badator/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { SETTLED_MS } from '@/services/queries/queries';
import { useServices } from '@/services/services';

const RETRY_MS = 30_000;

export const useNetwork = (): UseQueryResult<Network> => {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['network'],
    queryFn: () => backend.network(),
    staleTime: SETTLED_MS,
    // Every row that shows a time uses this, so a failure is retried by the
    // clock and not each time that a row appears.
    retryOnMount: false,
    refetchOnMount: ({ state }) => !state.error,
    refetchInterval: ({ state }) => (state.error ? RETRY_MS : false),
  });
};
