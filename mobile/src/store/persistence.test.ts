import AsyncStorage from '@react-native-async-storage/async-storage';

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
import { stop } from '../../jest/journeys';
import { stopStarred } from './slices/favouritesSlice';
import { languageChosen } from './slices/settingsSlice';

const sample = (name) => FORMAT_1[`badator/${name}`].data;
const starred = (app) => app.state().favourites.stops.map(({ name }) => name);

// Keeps the sample's queued message from being sent.
beforeEach(() => setDeviceConnected(false));

it('opens format 1 whole', async () => {
  await storeFormat1();
  const { state, queryClient } = await openApp();

  for (const [key, { data }] of Object.entries(FORMAT_1)) {
    const [, name] = key.split('/');
    if (name === 'cache') {
      expect(queryClient.getQueryState(data.key)).toMatchObject({
        data: data.answer,
        dataUpdatedAt: data.fetchedAt,
      });
    } else {
      expect(state()[name]).toMatchObject(data);
    }
  }
});

it('keeps the install id and every change through a restart', async () => {
  const { installId } = (await openApp()).state().settings;
  const second = await openApp();
  expect(second.state().settings).toMatchObject({ installId, language: null });

  second.dispatch(languageChosen('eu'));
  second.dispatch(stopStarred(stop('Park')));
  const third = await openApp();
  expect(third.state().settings).toMatchObject({ installId, language: 'eu' });
  expect(starred(third)).toEqual(['Park']);
});

it.each(['{"version":1,"da', '', 'null', '{"version":1,"data":7}', '[]'])(
  'loses only the key that holds %j, and can use it again',
  async (damage) => {
    await storeFormat1();
    await AsyncStorage.setItem('badator/favourites', damage);
    const app = await openApp();
    expect(app.state().settings).toEqual(sample('settings'));
    expect(app.state().feedbackQueue).toEqual(sample('feedbackQueue'));

    app.dispatch(stopStarred(stop('Park')));
    expect(starred(await openApp())).toEqual(['Park']);
  },
);

it('loses only the record or the setting that is unreadable', async () => {
  const { stops, lines } = sample('favourites');
  await storeValue('badator/favourites', {
    version: 1,
    data: { stops: [{ stopId: 7 }, stops[1], null], lines },
  });
  await storeValue('badator/settings', {
    version: 1,
    data: { ...sample('settings'), largeText: 'very' },
  });

  const { favourites, settings } = (await openApp()).state();
  expect(favourites).toEqual({ stops: [{ ...stops[1], order: 0 }], lines });
  expect(settings).toEqual({ ...sample('settings'), largeText: false });
});

it('never overwrites what a newer release wrote, and says that it did not save', async () => {
  await storeValue('badator/settings', { version: 2, contents: 'new' });
  const before = await storedValues();
  const { dispatch, onTrouble } = await openApp();

  dispatch(languageChosen('es'));
  await pass();
  expect(await storedValues()).toEqual(before);
  expect(onTrouble).toHaveBeenCalledWith('saveFailed');
});

it('never overwrites what it failed to read', async () => {
  await storeFormat1();
  breakStorage('getItem');
  (await openApp()).dispatch(stopStarred(stop('Park')));

  mendStorage();
  const app = await openApp();
  expect(starred(app)).toEqual(['Market', 'Harbour']);
  expect(app.state().settings).toEqual(sample('settings'));
  expect(app.queryClient.getQueryData(['lines'])).toHaveLength(1);
});

it('reports a failed save, and makes up for it with the next one', async () => {
  const { dispatch, onTrouble } = await openApp();
  breakStorage('setItem');
  dispatch(stopStarred(stop('Park')));
  await pass();
  expect(onTrouble.mock.calls).toEqual([['saveFailed']]);

  mendStorage();
  dispatch(stopStarred(stop('Beach')));
  expect(starred(await openApp())).toEqual(['Park', 'Beach']);
});
