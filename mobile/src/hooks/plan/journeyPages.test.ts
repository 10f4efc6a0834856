import fc from 'fast-check';

import { at, bus, journey, timetableOf, walk } from '../../../jest/journeys';
import { findNextPage } from './journeyPages';

const clock = (minutes) => `0:${minutes}`;

const ride = (leaves, arrives, transfers = 0) => ({
  ...journey(bus(`L${transfers}`, `A ${leaves}, B ${arrives}`)),
  transfers,
});

const next = (way, page, timetable, { seen = page, now = '00:00' } = {}) =>
  findNextPage(way, page, {
    seen,
    now: Date.parse(at(now)),
    search: async (mode, instant) =>
      timetableOf(timetable, () => at(now))({
        mode,
        dateTime: new Date(instant).toISOString(),
      }),
  });

it('finds the slow direct bus that the last journey of a page overtakes', async () => {
  const page = [ride('08:00', '08:50'), ride('08:30', '09:00', 1)];
  const rest = [ride('08:20', '09:40'), ride('09:00', '09:50')];

  expect(await next('later', page, [...page, ...rest])).toEqual(rest);
});

it('goes back no further than now', async () => {
  const all = ['07:00', '07:30', '08:00'].map((time) =>
    ride(time, time.replace(/0$/, '9')),
  );

  expect(await next('earlier', [all[2]], all, { now: '07:10' })).toEqual([
    all[1],
  ]);
});

it('never takes the journeys from now on for earlier ones', async () => {
  const [gone, coming] = [ride('07:00', '07:10'), ride('09:00', '09:10')];

  expect(
    await next('earlier', [gone], [gone, coming], { now: '08:00' }),
  ).toEqual([]);
});

it('repeats neither the walk, nor a bus caught one stop further on', async () => {
  const shown = journey(bus('1', 'A 08:00, C 08:30', { tripId: 'T' }));
  const chased = journey(
    walk('A 08:02, B 08:06'),
    bus('1', 'B 08:06, C 08:30', { tripId: 'T' }),
  );
  const tomorrows = journey(bus('1', 'A 32:00, C 32:30', { tripId: 'T' }));
  const onFoot = journey(walk('A 08:01, C 08:20'));

  expect(await next('later', [shown], [onFoot, chased, tomorrows])).toEqual([
    tomorrows,
  ]);
});

it.each([
  ['later', 'departAt', 0],
  ['earlier', 'arriveBy', 400],
])(
  'paging %s shows once each journey that a search at any minute would',
  async (way, mode, start) => {
    const beats = (a, b) =>
      a !== b &&
      a.departure >= b.departure &&
      a.arrival <= b.arrival &&
      a.transfers <= b.transfers;
    const timetables = fc
      .uniqueArray(
        fc.tuple(fc.nat(300), fc.integer({ min: 20, max: 90 }), fc.nat(2)),
        {
          selector: ([leaves]) => leaves,
          minLength: 20,
          maxLength: 60,
        },
      )
      .map((rows) =>
        rows
          .map(([leaves, lasts, transfers]) =>
            ride(clock(leaves), clock(leaves + lasts), transfers),
          )
          .filter(
            (one, _index, all) => !all.some((other) => beats(other, one)),
          ),
      );

    await fc.assert(
      fc.asyncProperty(timetables, async (timetable) => {
        const midnight = at('00:00');
        const answerAt = (minute) =>
          timetableOf(
            timetable,
            () => midnight,
          )({ mode, dateTime: at(clock(minute)) });
        const showable = new Set(
          Array.from({ length: 401 }, (_, minute) => answerAt(minute)).flat(),
        );

        const seen = [];
        for (let page = answerAt(start); page.length > 0;) {
          expect(page.length).toBeLessThanOrEqual(5);
          seen.push(...page);
          page = await next(way, page, timetable, { seen });
        }

        expect([...showable].filter((one) => !seen.includes(one))).toEqual([]);
        expect(seen).toHaveLength(showable.size);
      }),
      { seed: 7, numRuns: 150 },
    );
  },
);
