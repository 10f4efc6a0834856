import type { Boards, BoardsQuery } from '@badator/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  useQueryClient,
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { BOARD_REFRESH_MS } from '@/services/queries/queries';
import { useServices } from '@/services/services';

interface EarlierAnswer {
  boards: Boards;
  updatedAt: number;
}

const narrowed = (
  { stops, lines }: Boards,
  { stopIds = [], lineIds = [] }: BoardsQuery,
): Boards => ({
  stops: stopIds.flatMap((id) => stops.filter(({ stopId }) => stopId === id)),
  lines: lineIds.flatMap((id) => lines.filter(({ lineId }) => lineId === id)),
});

const sizeOf = ({ boards }: EarlierAnswer): number =>
  boards.stops.length + boards.lines.length;

/** The answer that covers most of the query, and the newest among those. */
const closestAnswer = (
  queryClient: QueryClient,
  query: BoardsQuery,
): EarlierAnswer | undefined =>
  queryClient
    .getQueriesData<Boards>({ queryKey: ['boards'] })
    .map(([key, boards = { stops: [], lines: [] }]) => ({
      boards: narrowed(boards, query),
      updatedAt: queryClient.getQueryState(key)?.dataUpdatedAt ?? 0,
    }))
    .filter((answer) => sizeOf(answer) > 0)
    .sort((a, b) => sizeOf(b) - sizeOf(a) || b.updatedAt - a.updatedAt)
    .at(0);

/**
 * Refreshes only while its screen is in front. When the ids change, earlier
 * answers stand in until the new one comes, so some ids may have no entry.
 */
export const useBoards = (asked: BoardsQuery): UseQueryResult<Boards> => {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const isEmpty = !asked.stopIds?.length && !asked.lineIds?.length;

  return useQuery({
    queryKey: ['boards', asked],
    queryFn: () => backend.boards(asked),
    enabled: !isEmpty,
    initialData: () => closestAnswer(queryClient, asked)?.boards,
    initialDataUpdatedAt: () => closestAnswer(queryClient, asked)?.updatedAt,
    staleTime: 0,
    subscribed: useIsFocused(),
    refetchInterval: BOARD_REFRESH_MS,
  });
};
