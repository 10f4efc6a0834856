import { MAX_FAVOURITES, type Line, type Place } from '@badator/contract';
import type { PayloadAction, UnknownAction } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import {
  lineMoved,
  lineRestored,
  lineStarred,
  lineUnstarred,
  stopMoved,
  stopRestored,
  stopStarred,
  stopUnstarred,
  type FavouriteLine,
  type FavouriteStop,
} from '@/store/slices/favouritesSlice';
import { announce } from '@/utils/announce';
import { showToast } from '@/utils/toast';

export interface FavouriteList<Item, Subject = never> {
  items: Item[];
  nameOf: (item: Item) => string;
  /** Says so instead when the list is full. */
  add: (subject: Subject) => void;
  /** Offers to undo it. */
  remove: (item: Item) => void;
  /** Says where it ends up, which past either end is where it was. */
  move: (from: number, to: number) => void;
}

/** All that differs between the list of stops and the list of lines. */
interface Kind<Item, Subject> extends Pick<
  FavouriteList<Item>,
  'items' | 'nameOf'
> {
  fullText: 'stopsFull' | 'linesFull';
  starred: (subject: Subject) => PayloadAction<Item>;
  unstarred: (item: Item) => UnknownAction;
  restored: (item: Item) => UnknownAction;
  moved: (move: { from: number; to: number }) => UnknownAction;
}

const useFavouriteList = <Item, Subject>(
  kind: Kind<Item, Subject>,
): FavouriteList<Item, Subject> => {
  const { t } = useTranslation('favourites');
  const dispatch = useStoreDispatch();
  const { items, nameOf } = kind;

  return {
    items,
    nameOf,
    add: (subject) => {
      if (items.length >= MAX_FAVOURITES) {
        showToast(t(kind.fullText, { max: MAX_FAVOURITES }));
        return;
      }
      const { payload } = dispatch(kind.starred(subject));
      showToast(t('added', { name: nameOf(payload) }));
    },
    remove: (item) => {
      dispatch(kind.unstarred(item));
      showToast(t('removed', { name: nameOf(item) }), {
        action: {
          label: t('undo'),
          onPress: () => dispatch(kind.restored(item)),
        },
      });
    },
    move: (from, wanted) => {
      const to = wanted in items ? wanted : from;
      dispatch(kind.moved({ from, to }));
      announce(
        t('spoken.moved', {
          name: nameOf(items[from]),
          position: to + 1,
          total: items.length,
        }),
      );
    },
  };
};

export const useFavouriteStops = (): FavouriteList<FavouriteStop, Place> =>
  useFavouriteList<FavouriteStop, Place>({
    items: useStoreSelector((state) => state.favourites.stops),
    nameOf: ({ name }) => name,
    fullText: 'stopsFull',
    starred: stopStarred,
    unstarred: ({ stopId }) => stopUnstarred(stopId),
    restored: stopRestored,
    moved: stopMoved,
  });

export const useFavouriteLines = (): FavouriteList<FavouriteLine, Line> => {
  const { t } = useTranslation();
  return useFavouriteList<FavouriteLine, Line>({
    items: useStoreSelector((state) => state.favourites.lines),
    nameOf: ({ code }) => t('line', { code }),
    fullText: 'linesFull',
    starred: lineStarred,
    unstarred: ({ lineId }) => lineUnstarred(lineId),
    restored: lineRestored,
    moved: lineMoved,
  });
};
