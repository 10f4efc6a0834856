import { MAX_JOURNEYS } from '@badator/contract';

/** The test network's time on Tuesday 4 March 2031. Hours from 24 are the days after. */
export const at = (clock: string) => {
  const [hours, minutes, seconds = 0] = clock.split(':').map(Number);
  return new Date(
    Date.UTC(2031, 2, 4, hours - 1, minutes, seconds),
  ).toISOString();
};

export const town = (label: string) => ({
  id: label,
  label,
  kind: 'town',
  lat: 43.2,
  lon: -2.9,
});

export const stop = (label: string, more = {}) => ({
  ...town(label),
  kind: 'stop',
  ...more,
});

/** `run` reads as `'A 08:00, B 08:10'`. */
const section = (type: string, run: string, more = {}) => {
  const [[from, departure], [to, arrival]] = run
    .split(', ')
    .map((call) => call.split(' '));
  return {
    type,
    fromStop: stop(from),
    toStop: stop(to),
    departure: at(departure),
    arrival: at(arrival),
    stops: [],
    ...more,
  };
};

export const walk = (run: string, more = {}) => section('walk', run, more);

export const wait = (run: string) => section('wait', run);

export const bus = (line: string, run: string, more = {}) =>
  section('bus', run, {
    lineId: line,
    lineCode: line,
    tripId: `${line} ${run}`,
    direction: 'Harbour',
    colour: '#00539B',
    textColour: '#FFFFFF',
    realtime: false,
    ...more,
  });

const secondsOf = ({ departure, arrival }) =>
  (Date.parse(arrival) - Date.parse(departure)) / 1000;

export const journey = (...sections) => {
  const span = {
    departure: sections[0].departure,
    arrival: sections.at(-1).arrival,
  };
  const boardings = sections.filter(
    (part) => part.type === 'bus' && !part.staysOnBoard,
  );
  return {
    ...span,
    durationSec: secondsOf(span),
    transfers: Math.max(boardings.length - 1, 0),
    walkSec: sections
      .filter(({ type }) => type === 'walk')
      .reduce((total, part) => total + secondsOf(part), 0),
    sections,
    longWait: false,
  };
};

const by = (field) => (a, b) => a[field].localeCompare(b[field]);

/** Answers `POST /journeys` from a fixed list, choosing five as the server does. */
export const timetableOf =
  (journeys, now = () => new Date().toISOString()) =>
  ({ mode, dateTime = '' }) => {
    const catchable = journeys.filter(({ departure }) => departure >= now());
    return mode === 'arriveBy' && dateTime >= now()
      ? catchable
          .filter(({ arrival }) => arrival <= dateTime)
          .sort(by('departure'))
          .slice(-MAX_JOURNEYS)
          .reverse()
      : catchable
          .filter(({ departure }) => departure >= dateTime)
          .sort(by('arrival'))
          .slice(0, MAX_JOURNEYS)
          .sort(by('departure'));
  };
