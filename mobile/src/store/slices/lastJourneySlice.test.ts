import { MY_LOCATION } from '@/utils/myLocation';

import { bus, journey, stop, walk } from '../../../jest/journeys';
import { journeyOpened, lastJourneySlice } from './lastJourneySlice';

const HERE = { ...MY_LOCATION, lat: 43.2567, lon: -2.9234, town: 'Bilbao' };
const RIDE = bus('1', 'A 08:05, B 08:20');
const kept = (opened) => lastJourneySlice.reducer(null, journeyOpened(opened));

it('keeps a journey between named places as it is', () => {
  const opened = {
    from: stop('A'),
    to: stop('C'),
    journey: journey(RIDE, walk('B 08:20, C 08:23')),
  };
  expect(kept(opened)).toEqual(opened);
});

it('keeps neither the rider’s position nor how far they had to walk', () => {
  const onward = walk('B 08:20, C 08:23');
  const fromHere = walk('Here 08:00, A 08:05', { fromStop: HERE, metres: 271 });
  expect(
    kept({
      from: HERE,
      to: stop('C'),
      journey: journey(fromHere, RIDE, onward),
    }),
  ).toEqual({
    from: MY_LOCATION,
    to: stop('C'),
    journey: journey(RIDE, onward),
  });
});

it('does the same when the rider is the destination', () => {
  const toHere = walk('B 08:20, Here 08:26', { toStop: HERE });
  expect(
    kept({ from: stop('A'), to: HERE, journey: journey(RIDE, toHere) }),
  ).toEqual({
    from: stop('A'),
    to: MY_LOCATION,
    journey: journey(RIDE),
  });
});

it('keeps nothing of a walk from where the rider is', () => {
  const onFoot = journey(walk('Here 08:00, A 08:05', { fromStop: HERE }));
  expect(kept({ from: HERE, to: stop('A'), journey: onFoot })).toBeNull();
});
