import { MINUTE_MS } from '@badator/contract';

/** API records with every field filled in, for a test to change the few it is about. */

export const inMinutes = (minutes: number) =>
  new Date(Date.now() + minutes * MINUTE_MS).toISOString();

export const aLine = (code: string, name = `Route ${code}`) => ({
  id: `line-${code}`,
  code,
  name,
  colour: '#225588',
  textColour: '#FFFFFF',
});

export const aStop = (label: string, fields = {}) => ({
  id: `stop-${label}`,
  label,
  kind: 'stop',
  lat: 43.26,
  lon: -2.93,
  ...fields,
});

export const aNotice = (title: string, fields = {}) => ({
  id: `notice-${title}`,
  category: 'incident',
  title: { es: title, eu: title, en: title },
  body: { es: '', eu: '', en: '' },
  lineIds: [],
  stopIds: [],
  validFrom: inMinutes(-60),
  source: 'operator',
  ...fields,
});

export const aDeparture = (direction: string, minutes: number, fields = {}) => {
  const { id, code, colour, textColour } = aLine('A1');
  const time = inMinutes(minutes);
  return {
    lineId: id,
    lineCode: code,
    colour,
    textColour,
    direction,
    time,
    scheduledTime: time,
    tripId: `trip-${direction}-${minutes}`,
    realtime: false,
    cancelled: false,
    ...fields,
  };
};

const starred = (name: string, order: number) => ({
  id: `00000000-0000-4000-8000-${String(order).padStart(12, '0')}`,
  name,
  order,
  addedAt: inMinutes(-60),
});

/** The stored favourites of a rider who starred these. */
export const favouritesOf = ({ stops = [], lines = [] }) => ({
  stops: stops.map(({ id, label, code = '' }, order) => ({
    ...starred(label, order),
    stopId: id,
    stopCode: code,
  })),
  lines: lines.map(({ id, name, code, colour }, order) => ({
    ...starred(name, order),
    lineId: id,
    code,
    colour,
  })),
});
