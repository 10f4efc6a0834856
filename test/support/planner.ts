import { forEachPaced } from '../../backend/src/common/pacer.js';
import { Router } from '../../backend/src/routing/router.js';
import { at, type FeedBuilder } from './feed-builder.js';

/** A Tuesday. A time given without a date is on this one, and results leave it out. */
export const TEST_DATE = '2027-03-02';

export const point = (east: number, north = 0) => ({
  id: 'point',
  label: 'point',
  kind: 'coords',
  ...at(east, north),
});

const short = (time: string) =>
  time.startsWith(TEST_DATE) ? time.slice(11, 16) : time.slice(5, 16);

/** `08:00 A>B (T1), walk>C 08:15` */
export const summarise = ({ departure, arrival, sections }) => {
  const steps = sections
    .filter(({ type }) => type !== 'wait')
    .map(({ type, fromStop, toStop, tripId }) =>
      type === 'bus'
        ? `${fromStop.id}>${toStop.id} (${tripId})`
        : `walk>${toStop.label}`,
    );
  return `${short(departure)} ${steps.join(', ')} ${short(arrival)}`;
};

/** The real router on a built feed. An end is a stop's id, a town's name or a `point`. */
export const plannerFor = async (feed: FeedBuilder) => {
  const region = await feed.load();
  const router = await Router.build(region, forEachPaced);
  const { zone, stopById } = region.timetable;

  const placeOf = (end) =>
    typeof end === 'string'
      ? (region.stopPlaces[stopById.get(end)] ??
        [...region.towns.values()].find(({ place }) => place.label === end)
          .place)
      : end;
  const secondsOf = (time: string) =>
    zone.secondsAt(
      Date.parse(time.includes('T') ? `${time}Z` : `${TEST_DATE}T${time}Z`),
    );
  const journeys = (
    from,
    to,
    time,
    { arriveBy = false, now = '', overlay = { runs: [] } } = {},
  ) =>
    router.plan(
      {
        from: placeOf(from),
        to: placeOf(to),
        time: secondsOf(time),
        arriveBy,
        now: now ? secondsOf(now) : 0,
      },
      overlay,
    );

  return {
    region,
    secondsOf,
    journeys,
    departAt: (from, to, time, options = {}) =>
      journeys(from, to, time, options).map(summarise),
    arriveBy: (from, to, time, options = {}) =>
      journeys(from, to, time, { ...options, arriveBy: true }).map(summarise),
  };
};
