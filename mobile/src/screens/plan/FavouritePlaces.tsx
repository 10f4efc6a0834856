import type { Place } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '@/components/places/PlaceRow';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFavouriteBoards } from '@/hooks/favourites/useFavouriteBoards';

const STOPS_OFFERED = 4;

interface Props {
  onPick: (place: Place) => void;
}

/** The first favourite stops, for a field that nothing has been typed in. */
export const FavouritePlaces = ({ onPick }: Props): ReactElement | null => {
  const { t } = useTranslation('plan');
  // A favourite keeps no position or town, but its board has the whole stop.
  const boards = useFavouriteBoards().query.data?.stops ?? [];
  const stops = boards
    .flatMap(({ stop }) => stop ?? [])
    .slice(0, STOPS_OFFERED);
  if (stops.length === 0) return null;

  return (
    <>
      <SectionTitle>{t('places.favourites')}</SectionTitle>
      <Card rows>
        {stops.map((stop) => (
          <PlaceRow key={stop.id} place={stop} onPick={onPick} />
        ))}
      </Card>
    </>
  );
};
