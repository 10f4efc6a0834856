import type { Journey, JourneyQuery } from '@badator/contract';
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';

import { useServices } from '@/services/services';

/** No answer outlives its search: an old one could offer a bus that has left. */
export const useJourneys = (
  query: JourneyQuery | null,
): UseQueryResult<Journey[]> => {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['journeys', useId(), query],
    queryFn: query
      ? ({ signal }) => backend.journeys(query, signal)
      : skipToken,
    staleTime: 0,
    gcTime: 0,
  });
};
