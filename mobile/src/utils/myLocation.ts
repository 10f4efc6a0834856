import type { Journey, Place, Section } from '@badator/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

/** "My location" as it is stored: the choice, without where that was. */
export const MY_LOCATION: Place = {
  id: 'my-location',
  label: '',
  kind: 'coords',
  lat: 0,
  lon: 0,
};

export const isMyLocation = (place: Place): boolean => place.kind === 'coords';

export const placeWithoutPosition = (place: Place): Place =>
  isMyLocation(place) ? MY_LOCATION : place;

const secondsOf = (span: Pick<Section, 'departure' | 'arrival'>): number =>
  differenceInSeconds(span.arrival, span.departure);

/**
 * Leaves out the whole walk from or to the rider, since its length or duration
 * would tell how far from the stop they were. Null when nothing else is left.
 */
export const journeyWithoutPosition = (journey: Journey): Journey | null => {
  const sections = journey.sections.filter(
    ({ fromStop, toStop }) => !isMyLocation(fromStop) && !isMyLocation(toStop),
  );
  if (sections.length === 0) return null;

  const { departure } = sections[0];
  const { arrival } = sections[sections.length - 1];
  return {
    ...journey,
    sections,
    departure,
    arrival,
    durationSec: secondsOf({ departure, arrival }),
    walkSec: sections
      .filter(({ type }) => type === 'walk')
      .reduce((total, walk) => total + secondsOf(walk), 0),
  };
};

export const followsRider = ({
  from,
  to,
}: {
  from: Place;
  to: Place;
}): boolean => isMyLocation(from) || isMyLocation(to);
