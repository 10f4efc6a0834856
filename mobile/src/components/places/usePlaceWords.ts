import type { Place } from '@badator/contract';
import { useTranslation } from 'react-i18next';

import { isMyLocation } from '@/utils/myLocation';
import { joinFacts } from '@/utils/joinFacts';

const MAX_DIRECTIONS = 2;

interface PlaceWords {
  name: (place: Place) => string;
  /** The name, and the town that tells it from others of that name. */
  fullName: (place: Place) => string;
  /** "From Getxo to Bilbao" */
  between: (from: Place, to: Place) => string;
  /** "Getxo · Stop 1204" */
  details: (place: Place) => string;
  /** Where a stop's buses head; empty when that is not known. */
  towards: (place: Place) => string;
}

const otherTownOf = ({ label, town }: Place): string | undefined =>
  town && !label.toLowerCase().includes(town.toLowerCase()) ? town : undefined;

export const usePlaceWords = (): PlaceWords => {
  const { t } = useTranslation('plan');

  const name = (place: Place): string =>
    isMyLocation(place) ? t('location.name') : place.label;

  const fullName = (place: Place): string =>
    joinFacts([name(place), otherTownOf(place)], ', ');

  const kindOf = ({ kind, code }: Place): string => {
    if (kind === 'coords') return '';
    return code ? t('places.stopWithCode', { code }) : t(`places.${kind}`);
  };

  return {
    name,
    fullName,
    between: (from, to) =>
      t('spokenEnds', { from: fullName(from), to: fullName(to) }),
    details: (place) =>
      joinFacts([place.kind !== 'town' && place.town, kindOf(place)]),
    towards: ({ directions = [] }) =>
      directions.length > 0
        ? t('places.towards', {
            directions: directions.slice(0, MAX_DIRECTIONS).join(', '),
          })
        : '',
  };
};
