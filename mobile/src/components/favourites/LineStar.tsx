import type { Line } from '@badator/contract';
import type { ReactElement } from 'react';

import { useFavouriteLines } from '@/hooks/favourites/useFavouriteLists';

import { Star } from './Star';

interface Props {
  line: Line;
}

export const LineStar = ({ line }: Props): ReactElement => (
  <Star
    list={useFavouriteLines()}
    subject={line}
    isOfSubject={({ lineId }) => lineId === line.id}
  />
);
