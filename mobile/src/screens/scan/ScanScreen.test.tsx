import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, Linking } from 'react-native';

import { RequestFailure } from '@/services/backend/failure';

import { bus, oneStop, STOP } from '../../../jest/boards';
import { fakeCamera } from '../../../jest/camera';
import { setAppState } from '../../../jest/device';
import { renderApp, renderWholeApp, settle } from '../../../jest/renderApp';
import { ScanScreen } from './ScanScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const STICKER = 'https://bus.example.org/?stop=1204';
const OPENED = { name: 'StopDetail', params: { code: '1204' } };

const openScan = (options = {}) =>
  renderApp(<ScanScreen />, { backend: oneStop([bus('08:05')]), ...options });

const show = async (...payloads) => {
  await act(async () => fakeCamera.show(...payloads));
  await settle();
};

const press = async (name) => {
  fireEvent.press(screen.getByLabelText(name));
  await settle();
};

const type = async (code) => {
  fireEvent.changeText(screen.getByLabelText('Stop code'), code);
  await press('Show waiting times');
};

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  fakeCamera.reset();
});
afterEach(() => jest.useRealTimers());

describe('a code in view', () => {
  it.each([STICKER, '1204', 'http://elsewhere.example/x?a=1&stop=1204'])(
    '%s opens its stop, with a buzz and a spoken word',
    async (payload) => {
      const { visits } = await openScan();
      await show(payload);

      expect(visits).toEqual([OPENED]);
      expect(notificationAsync.mock.calls).toEqual([['success']]);
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Stop found: Udaletxea',
      );
      expect(Linking.openURL).not.toHaveBeenCalled();
    },
  );

  it('opens one screen, however many frames hold it', async () => {
    const { visits, services } = await openScan();
    for (let frame = 0; frame < 20; frame++) {
      await show(STICKER, STICKER);
      await pass(500);
    }
    expect(visits).toEqual([OPENED]);
    expect(services.backend.stop).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['WIFI:S:cafe;;', 'This is not a stop code.'],
    ['1234567', 'This is not a stop code.'],
    [undefined, 'This is not a stop code.'],
    ['999', 'Stop not found.'],
  ])('%s says "%s", and the next code works', async (payload, message) => {
    const { visits } = await openScan();
    await show(payload);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(visits).toEqual([]);

    await show(STICKER);
    expect(visits).toEqual([OPENED]);
    expect(screen.queryByText(message)).toBeNull();
  });

  it('opens its stop though an advert’s code is beside it', async () => {
    const { visits } = await openScan();
    await show(STICKER, 'https://pizza.example');
    expect(visits).toEqual([OPENED]);
  });

  it('is looked up again by Retry, or once it has been out of view', async () => {
    const { visits, services } = await openScan();
    services.backend.stop
      .mockRejectedValueOnce(new RequestFailure('busy'))
      .mockRejectedValueOnce(new RequestFailure('timeout'));

    await show(STICKER);
    expect(
      screen.getByText('Service busy, try again shortly.'),
    ).toBeOnTheScreen();
    await pass(4000);
    await show(STICKER);
    expect(screen.getByText('This is taking too long.')).toBeOnTheScreen();
    await press('Retry');
    expect(visits).toEqual([OPENED]);
  });

  it('opens a stop seen before without waiting out a weak signal', async () => {
    const { visits, services } = await openScan();
    await type('1204');
    await pass(20 * 60_000);
    services.backend.stop.mockReturnValue(new Promise(() => undefined));

    await type('1204');
    await pass(2000);
    expect(visits).toEqual([OPENED, OPENED]);
  });

  it('needs a connection, and offers saved times only where there are some', async () => {
    const { visits, setOnline } = await openScan();
    await type('1204');
    await setOnline(false);

    await show('77');
    expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
    expect(screen.queryByText('Show saved times')).toBeNull();

    await show(STICKER);
    expect(screen.getByText('Needs a connection.')).toBeOnTheScreen();
    expect(visits).toHaveLength(1);
    await press('Show saved times');
    expect(visits).toEqual([OPENED, OPENED]);
  });
});

describe('the camera', () => {
  it('is asked for with a reason on screen, and starts when allowed', async () => {
    let answer;
    fakeCamera.status = 'not-determined';
    fakeCamera.ask.mockReturnValue(new Promise((given) => (answer = given)));
    await openScan();
    expect(screen.getByText('Allow the camera')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stop code')).toBeOnTheScreen();
    expect(fakeCamera.running).toBeNull();

    await act(async () => answer('authorized'));
    expect(fakeCamera.running).not.toBeNull();
  });

  // The second is what Android reports after a first refusal.
  it.each(['denied', 'not-determined'])(
    'is not asked for twice after a refusal that leaves it %s',
    async (status) => {
      fakeCamera.status = 'not-determined';
      fakeCamera.ask.mockResolvedValue(status);
      await openScan();
      await act(async () => setAppState('background'));
      await act(async () => setAppState('active'));

      expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
      expect(fakeCamera.ask).toHaveBeenCalledTimes(1);
    },
  );

  it('starts once it is allowed in Settings', async () => {
    fakeCamera.status = 'denied';
    const { visits } = await openScan();
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    await act(async () => setAppState('background'));
    fakeCamera.status = 'authorized';
    await act(async () => setAppState('active'));
    await show(STICKER);
    expect(visits).toEqual([OPENED]);
  });

  it.each([
    [{ status: 'denied' }, 'Camera access is off'],
    [{ status: 'restricted' }, 'Camera access is off'],
    [{ status: 'not-determined', device: undefined }, 'No camera found'],
  ])('%j says "%s", and a typed code works', async (camera, message) => {
    Object.assign(fakeCamera, camera);
    const { visits } = await openScan();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(fakeCamera.ask).not.toHaveBeenCalled();

    await type('12a');
    expect(screen.getByText('This is not a stop code.')).toBeOnTheScreen();
    await type(' 1204 ');
    expect(visits).toEqual([OPENED]);
  });

  it('can be started again after a failure', async () => {
    await openScan();
    await act(async () => fakeCamera.running.onError(new Error('In use')));
    expect(screen.getByText('The camera is not working')).toBeOnTheScreen();
    expect(fakeCamera.running).toBeNull();

    await press('Retry');
    expect(fakeCamera.running).not.toBeNull();
  });

  it('stops in the background, and comes back with its torch off', async () => {
    await openScan();
    await press('Torch');
    expect(fakeCamera.running.torchMode).toBe('on');
    expect(screen.getByRole('switch')).toBeChecked();

    await act(async () => setAppState('background'));
    expect(fakeCamera.running).toBeNull();
    await act(async () => setAppState('active'));
    expect(fakeCamera.running.torchMode).toBeUndefined();
  });

  it('offers no torch that it lacks', async () => {
    fakeCamera.device = { id: 'plain', hasTorch: false };
    await openScan();
    expect(fakeCamera.running).not.toBeNull();
    expect(screen.queryByLabelText('Torch')).toBeNull();
  });
});

describe('in the whole app', () => {
  const openScanTab = async (backend = {}) => {
    await renderWholeApp({
      backend: { ...oneStop(), ...backend },
      state: { settings: { language: 'en' } },
    });
    fireEvent.press(await screen.findByText('Scan'));
    await settle();
  };

  /** As the system's back gesture does. */
  const goBack = async () => {
    const top = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
    fireEvent(top, 'dismissed', { nativeEvent: { dismissCount: 1 } });
    await settle();
  };

  it('Back from a stop stays on Scan while its sticker is still in view', async () => {
    await openScanTab();
    await show(STICKER);
    expect(screen.getByText('Getxo · Stop 1204')).toBeOnTheScreen();
    expect(fakeCamera.running).toBeNull();

    await pass(10_000);
    await goBack();
    await show(STICKER);
    expect(screen.queryByText('Getxo · Stop 1204')).toBeNull();

    fireEvent.press(screen.getByText('Show its times again'));
    await settle();
    expect(screen.getByText('Getxo · Stop 1204')).toBeOnTheScreen();
  });

  it('a slow answer opens nothing once the rider has left Scan', async () => {
    let answer;
    await openScanTab({ stop: () => new Promise((given) => (answer = given)) });
    await show(STICKER);
    fireEvent.press(screen.getByText('More'));
    await act(async () => answer(STOP));
    await settle();

    expect(fakeCamera.running).toBeNull();
    expect(screen.queryByText('Getxo · Stop 1204')).toBeNull();
  });

  it('a stop is found by its name', async () => {
    await openScanTab({ places: () => [STOP] });
    fireEvent.press(screen.getByText('Find a stop by name'));
    fireEvent.changeText(await screen.findByLabelText('Stop name'), 'udal');
    fireEvent.press(await screen.findByText('Udaletxea'));
    expect(await screen.findByText('Lines at this stop')).toBeOnTheScreen();
  });
});
