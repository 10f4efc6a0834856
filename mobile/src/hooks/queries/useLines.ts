import type { Line } from '@badator/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { SETTLED_MS } from '@/services/queries/queries';
import { useServices } from '@/services/services';

export const useLines = (): UseQueryResult<Line[]> => {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['lines'],
    queryFn: () => backend.lines(),
    staleTime: SETTLED_MS,
  });
};
