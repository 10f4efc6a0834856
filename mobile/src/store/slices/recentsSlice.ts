import { isSamePlace, type Place } from '@badator/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { placeWithoutPosition } from '@/utils/myLocation';
import { newId } from '@/utils/newId';

const MAX_RECENTS = 10;

interface Ends {
  origin: Place;
  destination: Place;
}

export interface RecentSearch extends Ends {
  id: string;
  createdAt: string;
}

const haveSameEnds = (a: Ends, b: Ends): boolean =>
  isSamePlace(a.origin, b.origin) && isSamePlace(a.destination, b.destination);

/** Newest first. */
const initialState: RecentSearch[] = [];

export const recentsSlice = createSlice({
  name: 'recents',
  initialState,
  reducers: {
    searchMade: {
      prepare: ({ origin, destination }: Ends) => ({
        payload: {
          id: newId(),
          origin: placeWithoutPosition(origin),
          destination: placeWithoutPosition(destination),
          createdAt: new Date().toISOString(),
        },
      }),
      reducer: (recents, { payload }: PayloadAction<RecentSearch>) =>
        [
          payload,
          ...recents.filter((recent) => !haveSameEnds(recent, payload)),
        ].slice(0, MAX_RECENTS),
    },
    recentsCleared: () => [],
  },
});

export const { searchMade, recentsCleared } = recentsSlice.actions;
