import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { breakStorage, storeFormat1 } from '../../../jest/device';
import { renderApp, settle } from '../../../jest/renderApp';
import { PrivacyScreen } from './PrivacyScreen';

const inEnglish = { state: { settings: { language: 'en' } } };

const press = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
};
const erase = async () => {
  await press('Erase my data');
  await press('Erase');
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('names the owner, the recipients and the retention, offline too', async () => {
  await storeFormat1();
  await renderApp(<PrivacyScreen />, { ...inEnglish, online: false });
  for (const fact of [
    'Example Transport Authority',
    /privacy@example.org/,
    /365 days/,
    'Example Coaches',
    'Complaints',
    'Where to complain',
  ]) {
    expect(screen.getByText(fact)).toBeVisible();
  }
});

it('names ML Kit’s metrics on Android, where it is linked, and not on iOS', async () => {
  await renderApp(<PrivacyScreen />);
  expect(screen.queryAllByText(/ML Kit/)).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('clears recent searches and the last journey, and nothing else', async () => {
  await storeFormat1();
  const { store } = await renderApp(<PrivacyScreen />, inEnglish);
  await press('Clear recent searches');
  expect(store.getState()).toMatchObject({ recents: [], lastJourney: null });
  expect(store.getState().favourites.stops).toHaveLength(2);
});

it('shows a save that the device refused', async () => {
  await renderApp(<PrivacyScreen />);
  breakStorage('setItem');
  await press('Clear recent searches');
  expect(
    screen.getByText(/could not be saved on this device/),
  ).toBeOnTheScreen();
});

it('claims no erasure until the server has confirmed it', async () => {
  const { setOnline } = await renderApp(<PrivacyScreen />, { online: false });
  await erase();
  expect(
    await screen.findByText('The server has yet to confirm'),
  ).toBeVisible();
  expect(screen.queryByText('Your data has been erased')).toBeNull();

  await setOnline(true);
  expect(await screen.findByText('Your data has been erased')).toBeVisible();
});

it('says so when the device could not be wiped', async () => {
  await renderApp(<PrivacyScreen />);
  breakStorage('setItem');
  await erase();
  expect(
    await screen.findByText('Your data could not be erased'),
  ).toBeVisible();
});
