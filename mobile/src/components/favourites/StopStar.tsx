import type { Place } from '@badator/contract';
import type { ReactElement } from 'react';

import { useFavouriteStops } from '@/hooks/favourites/useFavouriteLists';

import { Star } from './Star';

interface Props {
  stop: Place;
}

export const StopStar = ({ stop }: Props): ReactElement => (
  <Star
    list={useFavouriteStops()}
    subject={stop}
    isOfSubject={({ stopId }) => stopId === stop.id}
  />
);
