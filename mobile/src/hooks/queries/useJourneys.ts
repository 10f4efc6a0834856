import type { Journey, JourneyQuery } from '@badator/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/services/services';
import { followsRider } from '@/utils/myLocation';

/** No answer outlives its search: an old one could offer a bus that has left. */
export const useJourneys = (query: JourneyQuery): UseQueryResult<Journey[]> => {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['journeys', useId(), query],
    queryFn: ({ signal }) => backend.journeys(query, signal),
    // By the time the app is back, the rider may be somewhere else.
    ...(followsRider(query) && {
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    }),
    staleTime: 0,
    gcTime: 0,
  });
};
