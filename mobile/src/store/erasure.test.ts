import { RequestFailure } from '@/services/backend/failure';

import { openApp, pass } from '../../jest/dataLayer';
import {
  breakStorage,
  FORMAT_1,
  mendStorage,
  setDeviceConnected,
  storedValues,
  storeFormat1,
  storeValue,
} from '../../jest/device';
import { draftEdited } from './slices/feedbackDraftSlice';

const OLD_ID = FORMAT_1['badator/settings'].data.installId;
const everythingStored = async () => JSON.stringify(await storedValues());

it('erases on the server, wipes the device and makes a new install id', async () => {
  await storeFormat1();
  await storeValue('badator/recents', { version: 2, data: 'newer' });
  const { eraseMyData, backend, state, dispatch, queryClient } =
    await openApp();
  dispatch(draftEdited({ message: 'I live by the Market' }));
  await eraseMyData();
  await pass();

  expect(backend.eraseFeedback).toHaveBeenLastCalledWith({ installId: OLD_ID });
  expect(JSON.stringify(state())).not.toMatch(/Market|Harbour/);
  expect(queryClient.getQueriesData({ queryKey: ['departures'] })).toEqual([]);
  expect(await everythingStored()).not.toMatch(
    new RegExp(`${OLD_ID}|s1|s2|rider@|newer`),
  );
  expect((await openApp()).state().settings).toEqual({
    ...state().settings,
    language: 'eu',
    largeText: true,
    favouriteAlertsOnly: false,
  });
});

it('keeps the old id, through a restart, until the server confirms', async () => {
  setDeviceConnected(false);
  await storeFormat1();
  await (await openApp()).eraseMyData();

  const eraseFeedback = jest
    .fn()
    .mockRejectedValue(new RequestFailure('feedback_unavailable'));
  const { state, backend } = await openApp({ eraseFeedback });
  setDeviceConnected(true);
  await pass(600_000);
  expect(state().erasures).toContain(OLD_ID);

  eraseFeedback.mockResolvedValue({ erased: 1 });
  await pass(15_000);
  expect(await everythingStored()).not.toContain(OLD_ID);
  expect(backend.sendFeedback).not.toHaveBeenCalled();
});

describe('with a message on its way', () => {
  const eraseMidSend = async () => {
    const reply = {};
    const app = await openApp({
      sendFeedback: () =>
        new Promise((resolve, reject) =>
          Object.assign(reply, { resolve, reject }),
        ),
    });
    await app.write();
    void app.eraseMyData();
    await pass(9000);
    expect(app.backend.eraseFeedback).not.toHaveBeenCalled();
    return { ...app, reply };
  };

  it('erases only once that message has landed', async () => {
    const { backend, reply } = await eraseMidSend();
    reply.resolve({});
    await pass();
    expect(backend.eraseFeedback).toHaveBeenCalledTimes(1);
  });

  it('gives an unanswered one time to land, and does not send it again', async () => {
    const { backend, reply } = await eraseMidSend();
    reply.reject(new RequestFailure('timeout'));
    await pass(14_000);
    expect(backend.eraseFeedback).not.toHaveBeenCalled();

    await pass(60_000);
    expect(backend.eraseFeedback).toHaveBeenCalledTimes(1);
    expect(backend.sendFeedback).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['setItem', /erasures/],
  ['getItem', /settings/],
])(
  'refuses, and keeps the old id, when %s fails for %s',
  async (method, keys) => {
    await storeFormat1();
    breakStorage(method, keys);
    await expect((await openApp()).eraseMyData()).rejects.toThrow();

    mendStorage();
    expect((await openApp()).state().settings.installId).toBe(OLD_ID);
  },
);

it('finishes at the next start a wipe that was cut short', async () => {
  await storeFormat1();
  breakStorage('multiRemove', /favourites/);
  await expect((await openApp()).eraseMyData()).rejects.toThrow();

  mendStorage();
  const { state, backend } = await openApp();
  expect(state().favourites.stops).toEqual([]);
  expect(backend.eraseFeedback).toHaveBeenCalledWith({ installId: OLD_ID });
  expect(await everythingStored()).not.toContain(OLD_ID);
});
