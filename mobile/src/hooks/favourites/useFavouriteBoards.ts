import {
  DEFAULT_BOARD_COUNT,
  type Boards,
  type LineBoard,
  type StopBoard,
} from '@badator/contract';
import type { UseQueryResult } from '@tanstack/react-query';

import { useBoards } from '@/hooks/queries/useBoards';
import { useStoreSelector } from '@/store/hooks';

export interface FavouriteBoards {
  query: UseQueryResult<Boards>;
  ofStop: (stopId: string) => StopBoard | undefined;
  ofLine: (lineId: string) => LineBoard | undefined;
}

/** One request for every favourite. Home makes the same one, so the two share its answer. */
export const useFavouriteBoards = (): FavouriteBoards => {
  const { stops, lines } = useStoreSelector((state) => state.favourites);
  const query = useBoards({
    stopIds: stops.map(({ stopId }) => stopId),
    lineIds: lines.map(({ lineId }) => lineId),
    // One to spare, for when a bus leaves between two refreshes.
    count: DEFAULT_BOARD_COUNT + 1,
  });

  return {
    query,
    ofStop: (id) => query.data?.stops.find(({ stopId }) => stopId === id),
    ofLine: (id) => query.data?.lines.find(({ lineId }) => lineId === id),
  };
};
