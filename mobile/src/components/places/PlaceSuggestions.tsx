import type { Place, PlaceKind } from '@badator/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FailurePanel } from '@/components/ui/FailurePanel';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { usePlaces } from '@/hooks/queries/usePlaces';
import { announce } from '@/utils/announce';

import { PlaceRow } from './PlaceRow';

interface Props {
  /** Not blank. */
  text: string;
  kinds?: readonly PlaceKind[];
  onPick: (place: Place) => void;
}

export const PlaceSuggestions = ({
  text,
  kinds,
  onPick,
}: Props): ReactElement => {
  const { t } = useTranslation('plan');
  const { data, error, refetch } = usePlaces(text);
  const places = data?.filter(({ kind }) => kinds?.includes(kind) ?? true);
  const count = places?.length;

  useEffect(() => {
    if (count) announce(t('places.found', { count }));
  }, [count, t]);

  if (!places) {
    return error ? (
      <FailurePanel error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows />
    );
  }
  if (count === 0) {
    return (
      <Banner
        alert
        icon="search"
        tone="muted"
        title={t('places.none', { text: text.trim() })}
        body={t('places.noneBody')}
      />
    );
  }
  return (
    <Card rows>
      {places.map((place) => (
        <PlaceRow
          key={`${place.kind} ${place.id}`}
          place={place}
          onPick={onPick}
        />
      ))}
    </Card>
  );
};
