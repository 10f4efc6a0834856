import type { PrivacyStatement } from '@badator/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/services';

export const usePrivacy = (): UseQueryResult<PrivacyStatement> => {
  const { backend } = useServices();
  return useQuery({ queryKey: ['privacy'], queryFn: () => backend.privacy() });
};
