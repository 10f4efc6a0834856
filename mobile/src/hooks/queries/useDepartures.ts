import type { Departure, StopRef } from '@badator/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { BOARD_REFRESH_MS, departuresQuery } from '@/services/queries/queries';
import { useServices } from '@/services/services';

/** Refreshes only while its screen is in front. */
export const useDepartures = (ref: StopRef): UseQueryResult<Departure[]> =>
  useQuery({
    ...departuresQuery(useServices().backend, ref),
    subscribed: useIsFocused(),
    refetchInterval: BOARD_REFRESH_MS,
  });
