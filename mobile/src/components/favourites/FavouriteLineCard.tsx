import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceWords } from '@/components/places/usePlaceWords';
import { LineName } from '@/components/transit/LineName';
import { Banner } from '@/components/ui/Banner';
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

  const renderDirections = (): ReactNode => {
    if (!board) return <NextBuses query={query} />;
    if (!board.line)
      return <Banner tone="danger" icon="alert-circle" title={t('lineGone')} />;
    if (board.directions.length === 0)
      return <NextBuses departures={[]} query={query} />;
    return board.directions.map(({ stop, departures }, index) => (
      <NextBuses
        key={index}
        from={fullName(stop)}
        departures={departures}
        query={query}
      />
    ));
  };

  return (
    <FavouriteCard
      {...arranging}
      onPress={() => navigation.navigate('LineDetail', { lineId })}
      header={<LineName line={board?.line ?? { ...favourite, id: lineId }} />}
    >
      {renderDirections()}
    </FavouriteCard>
  );
};
