import type { Place } from '@badator/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '@/components/places/PlaceRow';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useBoards } from '@/hooks/queries/useBoards';
import { useStoreSelector } from '@/store/hooks';

const STOPS_OFFERED = 4;

interface Props {
  onPick: (place: Place) => void;
}

/** The first favourite stops, for a field that nothing has been typed in. */
export const FavouritePlaces = ({ onPick }: Props): ReactElement | null => {
  const { t } = useTranslation('plan');
  const favourites = useStoreSelector((state) => state.favourites.stops);
  // A favourite keeps no position or town, but its board has the whole stop.
  const boards = useBoards({
    stopIds: favourites.slice(0, STOPS_OFFERED).map(({ stopId }) => stopId),
  });
  const stops = boards.data?.stops.flatMap(({ stop }) => stop ?? []) ?? [];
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
