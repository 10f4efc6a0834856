import type { LineDetail } from '@badator/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { SETTLED_MS } from '@/services/queries/queries';
import { useServices } from '@/services/services';

export const useLine = (id: string): UseQueryResult<LineDetail> => {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['line', id],
    queryFn: () => backend.line(id),
    staleTime: SETTLED_MS,
  });
};
