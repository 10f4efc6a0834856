import { openApp, pass } from '../../../jest/dataLayer';
import { FORMAT_1, storedValues, storeValue } from '../../../jest/device';
import { NETWORK } from '../../../jest/fakeServices';
import { stop } from '../../../jest/journeys';
import { MAX_SAVED_ANSWERS, MAX_SAVED_CHARACTERS } from './offlineCache';

const MARKET = stop('Market', { id: 's1', code: '101', lines: [] });
const DEPARTURES =
  FORMAT_1['badator/cache/["departures",{"id":"s1"}]'].data.answer;

const answer = async ({ queryClient }, queryKey, data) => {
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.fetchQuery({ queryKey, queryFn: () => data });
  await pass(1000);
};
const viewStop = (app, id, label = id) =>
  answer(app, ['stop', { id }], stop(label, { id, lines: [] }));
const afterRestart = async (key) =>
  (await openApp()).queryClient.getQueryData(key);
const savedAnswers = async () =>
  Object.entries(await storedValues()).filter(([key]) =>
    key.includes('/cache/'),
  );

it.each([
  [{ code: '101' }, { id: 's1' }],
  [{ id: 's1' }, { code: '101' }],
  [{ code: '0101' }, { code: '101' }],
])(
  'finds a stop saved as %j by %j, with the time of its fetch',
  async (asked, other) => {
    const app = await openApp();
    const dataUpdatedAt = Date.now();
    await answer(app, ['departures', asked], DEPARTURES);
    await answer(app, ['stop', asked], MARKET);

    const { queryClient } = await openApp();
    expect(queryClient.getQueryData(['stop', other])).toEqual(MARKET);
    expect(queryClient.getQueryState(['departures', other])).toMatchObject({
      data: DEPARTURES,
      dataUpdatedAt,
    });
  },
);

it.each([0, -240_000])(
  'gives the newest board under either name, with the clock moved by %i ms',
  async (shift) => {
    const app = await openApp();
    await answer(app, ['stop', { id: 's1' }], MARKET);
    await answer(app, ['departures', { id: 's1' }], []);
    jest.setSystemTime(Date.now() + shift);
    await answer(app, ['departures', { code: '101' }], DEPARTURES);
    expect(await afterRestart(['departures', { id: 's1' }])).toEqual(
      DEPARTURES,
    );
  },
);

it('never takes one stop’s code for another’s id', async () => {
  await answer(await openApp(), ['stop', { code: '101' }], MARKET);
  expect(await afterRestart(['stop', { id: '101' }])).toBeUndefined();
});

it('saves no search and no journey', async () => {
  const app = await openApp();
  await answer(app, ['places', 'market'], [MARKET]);
  await answer(app, ['journeys', { from: MARKET }], []);
  expect(await savedAnswers()).toEqual([]);
});

it('drops the answers unused for longest once it is full, but never the network', async () => {
  const app = await openApp();
  await answer(app, ['network'], NETWORK);
  for (let id = 0; id < MAX_SAVED_ANSWERS; id++) await viewStop(app, `${id}`);
  await viewStop(app, '0');
  await viewStop(await openApp(), 'one more');

  expect(await savedAnswers()).toHaveLength(MAX_SAVED_ANSWERS + 1);
  expect(await afterRestart(['stop', { id: '1' }])).toBeUndefined();
  expect(await afterRestart(['stop', { id: '0' }])).toBeDefined();
  expect(await afterRestart(['network'])).toEqual(NETWORK);
});

it('is bounded by size too', async () => {
  const app = await openApp();
  for (const id of 'abc')
    await viewStop(app, id, 'x'.repeat(0.4 * MAX_SAVED_CHARACTERS));
  expect(await savedAnswers()).toHaveLength(2);
});

it('throws away a saved answer that a screen could not draw', async () => {
  const data = { key: ['notices'], fetchedAt: 1, answer: [{ title: null }] };
  await storeValue('badator/cache/["notices"]', { version: 1, data });
  expect(await afterRestart(['notices'])).toBeUndefined();
  expect(await savedAnswers()).toEqual([]);
});
