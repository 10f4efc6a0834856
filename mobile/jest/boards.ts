import { RequestFailure } from '@/services/backend/failure';

/** A time of 10 March 2027 in the test network, as `08:05` or `08:05:30`. */
export const at = (clock: string, date = '2027-03-10') =>
  `${date}T${clock.padEnd(8, ':00')}+01:00`;

const COLOURS = { colour: '#0B5C5A', textColour: '#FFFFFF' };

export const STOP = {
  id: 's-1204',
  code: '1204',
  kind: 'stop',
  label: 'Udaletxea',
  town: 'Getxo',
  lat: 43.35,
  lon: -3.01,
  lines: [{ id: 'l-7', code: 'A7', name: 'Getxo – Bilbao', ...COLOURS }],
};

export const bus = (clock: string, fields = {}) => ({
  lineId: 'l-7',
  lineCode: 'A7',
  direction: 'Bilbao',
  tripId: `trip ${clock}`,
  time: at(clock),
  scheduledTime: at(clock),
  realtime: false,
  cancelled: false,
  ...COLOURS,
  ...fields,
});

/** The answers of a backend that knows one stop. */
export const oneStop = (departures = []) => {
  const ifKnown = (answer) => async (ref) => {
    if (ref.code === STOP.code || ref.id === STOP.id) return answer;
    throw new RequestFailure('stop_not_found');
  };
  return { stop: ifKnown(STOP), departures: ifKnown(departures) };
};
