import { clockSlice } from './clockSlice';
import { backendContacted } from './connectionSlice';

const NOON = Date.UTC(2027, 0, 9, 12);

/** The server's header reads noon; the other two times are the device's, from noon. */
const offsetAfter = (offsetMs, sent, received) => {
  const clock = {
    serverTime: NOON,
    sentAt: NOON + sent,
    receivedAt: NOON + received,
  };
  return clockSlice.reducer(
    { offsetMs },
    backendContacted({ reached: true, clock }),
  ).offsetMs;
};

it('leaves a right clock alone, however slow the answer', () => {
  expect(offsetAfter(0, 700, 750)).toBe(0);
  expect(offsetAfter(0, 700, 9000)).toBe(0);
});

it.each([240_000, -240_000])(
  'corrects a clock that is off by %i ms, to the second',
  (error) => {
    expect(
      Math.abs(offsetAfter(0, error + 400, error + 450) + error),
    ).toBeLessThan(1000);
  },
);

it('lets go of the correction once the device’s clock is put right', () => {
  expect(Math.abs(offsetAfter(-240_000, 400, 450))).toBeLessThan(1000);
});
