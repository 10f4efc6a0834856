import type { Query, QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '@/services/deviceEvents';

/** Calls `listener` whenever a query gets new data, fetched or set. */
export const onAnswer = (
  queryClient: QueryClient,
  listener: (query: Query) => void,
): Unsubscribe =>
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') {
      listener(event.query);
    }
  });
