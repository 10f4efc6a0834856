import type { Place, PlaceKind } from '@badator/contract';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { joinFacts } from '@/utils/joinFacts';

import { usePlaceWords } from './usePlaceWords';

const ICONS: Record<PlaceKind, IconName> = {
  stop: 'bus',
  town: 'business',
  address: 'home',
  coords: 'locate',
};

interface Props {
  place: Place;
  onPick: (place: Place) => void;
}

export const PlaceRow = ({ place, onPick }: Props): ReactElement => {
  const words = usePlaceWords();
  const name = words.name(place);
  const details = words.details(place);
  const towards = words.towards(place);

  return (
    <ListRow
      testID="place"
      icon={ICONS[place.kind]}
      tone={place.kind === 'stop' ? 'primary' : 'muted'}
      title={name}
      subtitle={details}
      label={joinFacts([name, details, towards], ', ')}
      trailing={null}
      onPress={() => onPick(place)}
    >
      {towards ? (
        <AppText variant="caption" tone="muted">
          {towards}
        </AppText>
      ) : null}
    </ListRow>
  );
};
