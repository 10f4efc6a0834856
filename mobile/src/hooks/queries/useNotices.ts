import { hasExpired, MINUTE_MS, type Notice } from '@badator/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServerNow } from '@/hooks/common/useServerNow';
import { useServices } from '@/services/services';

const EXPIRY_CHECK_MS = 15_000;

/** Leaves out those that have expired, also when the answer is a saved one. */
export const useNotices = (): UseQueryResult<Notice[]> => {
  const { backend } = useServices();
  const now = useServerNow(EXPIRY_CHECK_MS);
  return useQuery({
    queryKey: ['notices'],
    queryFn: () => backend.notices(),
    select: (notices) => notices.filter((notice) => !hasExpired(notice, now)),
    staleTime: MINUTE_MS / 2,
    refetchInterval: MINUTE_MS,
  });
};
