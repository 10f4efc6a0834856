import { MAX_PLACE_QUERY_LENGTH, type Place } from '@badator/contract';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/services/services';

/** Short enough to feel instant, and it still folds a burst of keys into one request. */
const TYPING_PAUSE_MS = 60;

/** Each text is a query of its own, so a slow answer never replaces a newer one. */
export const usePlaces = (typed: string): UseQueryResult<Place[]> => {
  const { backend } = useServices();
  const text = Array.from(typed.trim())
    .slice(0, MAX_PLACE_QUERY_LENGTH)
    .join('');

  return useQuery({
    queryKey: ['places', text],
    queryFn: async ({ signal }) => {
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      return signal.aborted ? [] : backend.places(text, signal);
    },
    enabled: text !== '',
    placeholderData: text ? keepPreviousData : undefined,
  });
};
