import { MAX_FAVOURITES, type Line, type Place } from '@badator/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { newId } from '@/utils/newId';

interface Favourite {
  id: string;
  name: string;
  order: number;
  addedAt: string;
}

export interface FavouriteStop extends Favourite {
  stopId: string;
  /** Empty for a stop that has no code of its own. */
  stopCode: string;
}

export interface FavouriteLine extends Favourite {
  lineId: string;
  code: string;
  colour: string;
}

/** In both lists, a favourite's `order` is its index. */
export interface Favourites {
  stops: FavouriteStop[];
  lines: FavouriteLine[];
}

type Starred = FavouriteStop | FavouriteLine;

interface Move {
  from: number;
  to: number;
}

const subjectOf = (favourite: Starred): string =>
  'stopId' in favourite ? favourite.stopId : favourite.lineId;

export const renumbered = <T extends Starred>(list: T[]): T[] =>
  list.map((favourite, order) => ({ ...favourite, order }));

const without = <T extends Starred>(list: T[], subject: string): T[] =>
  renumbered(list.filter((favourite) => subjectOf(favourite) !== subject));

/** Puts the favourite at its `order`, unless it is there already or the list is full. */
const including = <T extends Starred>(list: T[], favourite: T): T[] =>
  list.length >= MAX_FAVOURITES ||
  list.map(subjectOf).includes(subjectOf(favourite))
    ? list
    : renumbered([
        ...list.slice(0, favourite.order),
        favourite,
        ...list.slice(favourite.order),
      ]);

const moved = <T extends Starred>(list: T[], { from, to }: Move): T[] =>
  list[from] && list[to]
    ? including(without(list, subjectOf(list[from])), {
        ...list[from],
        order: to,
      })
    : list;

const lastFavourite = (name: string): Favourite => ({
  id: newId(),
  name,
  order: MAX_FAVOURITES,
  addedAt: new Date().toISOString(),
});

const initialState: Favourites = { stops: [], lines: [] };

const addStop = (
  state: Favourites,
  { payload }: PayloadAction<FavouriteStop>,
): void => {
  state.stops = including(state.stops, payload);
};

const addLine = (
  state: Favourites,
  { payload }: PayloadAction<FavouriteLine>,
): void => {
  state.lines = including(state.lines, payload);
};

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    stopStarred: {
      prepare: ({ id, code = '', label }: Place) => ({
        payload: { ...lastFavourite(label), stopId: id, stopCode: code },
      }),
      reducer: addStop,
    },
    lineStarred: {
      prepare: ({ id, code, name, colour }: Line) => ({
        payload: { ...lastFavourite(name), lineId: id, code, colour },
      }),
      reducer: addLine,
    },
    stopRestored: addStop,
    lineRestored: addLine,
    stopUnstarred(state, { payload: stopId }: PayloadAction<string>) {
      state.stops = without(state.stops, stopId);
    },
    lineUnstarred(state, { payload: lineId }: PayloadAction<string>) {
      state.lines = without(state.lines, lineId);
    },
    stopMoved(state, { payload }: PayloadAction<Move>) {
      state.stops = moved(state.stops, payload);
    },
    lineMoved(state, { payload }: PayloadAction<Move>) {
      state.lines = moved(state.lines, payload);
    },
  },
});

export const {
  stopStarred,
  lineStarred,
  stopRestored,
  lineRestored,
  stopUnstarred,
  lineUnstarred,
  stopMoved,
  lineMoved,
} = favouritesSlice.actions;
