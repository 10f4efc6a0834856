import type { StopDetail, StopRef } from '@badator/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { stopQuery } from '@/services/queries/queries';
import { useServices } from '@/services/services';

export const useStop = (ref: StopRef): UseQueryResult<StopDetail> =>
  useQuery(stopQuery(useServices().backend, ref));
