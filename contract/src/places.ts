export const PLACE_KINDS = ['stop', 'town', 'address', 'coords'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const MAX_ID_LENGTH = 255;
export const MAX_LABEL_LENGTH = 500;
export const MAX_PLACE_QUERY_LENGTH = 200;

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Place extends Coordinates {
  /** For a stop, its GTFS `stop_id`. */
  id: string;
  label: string;
  kind: PlaceKind;
  town?: string;
  /** The number on a stop's sign. Absent when it has none of its own. */
  code?: string;
  /** Where a stop's buses head, most frequent first. Not sent inside journeys. */
  directions?: string[];
}

/** Four decimals are about 11 m: enough to find a stop, and no more. */
export const roundCoordinates = ({ lat, lon }: Coordinates): Coordinates => ({
  lat: Number(lat.toFixed(4)),
  lon: Number(lon.toFixed(4)),
});

const isPoint = ({ kind }: Place): boolean =>
  kind === 'address' || kind === 'coords';

/** Stops and towns are the same by id; addresses and coordinates by position. */
export const isSamePlace = (a: Place, b: Place): boolean =>
  isPoint(a) && isPoint(b)
    ? a.lat === b.lat && a.lon === b.lon
    : a.kind === b.kind && a.id === b.id;
