import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceWords } from '@/components/places/usePlaceWords';
import { LineName } from '@/components/transit/LineName';
import type { FavouriteLine } from '@/store/slices/favouritesSlice';

import { FavouriteCard, type FavouriteProps } from './FavouriteCard';
import { NextBuses } from './NextBuses';

export const FavouriteLineCard = ({
  favourite,
  boards: { ofLine, query },
  ...arranging
}: FavouriteProps<FavouriteLine>): ReactElement => {
  const { t } = useTranslation('favourites');
  const navigation = useNavigation();
  const { fullName } = usePlaceWords();
  const { lineId } = favourite;
  const board = ofLine(lineId);
  const directions = board?.directions ?? [];

  return (
    <FavouriteCard
      {...arranging}
      onPress={() => navigation.navigate('LineDetail', { lineId })}
      gone={board?.line === null && t('lineGone')}
      header={<LineName line={board?.line ?? { ...favourite, id: lineId }} />}
    >
      {directions.map(({ stop, departures }, index) => (
        <NextBuses
          key={index}
          from={fullName(stop)}
          departures={departures}
          query={query}
        />
      ))}
      {directions.length === 0 && (
        <NextBuses departures={board && []} query={query} />
      )}
    </FavouriteCard>
  );
};
