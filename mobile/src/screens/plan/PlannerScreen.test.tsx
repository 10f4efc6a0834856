import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MY_LOCATION } from '@/utils/myLocation';

import { NETWORK } from '../../../jest/fakeServices';
import { at, stop, town } from '../../../jest/journeys';
import { renderApp, settle } from '../../../jest/renderApp';
import { PlannerScreen } from './PlannerScreen';

const [BILBAO, GUENES] = ['Bilbao', 'Güeñes'].map(town);
const CHURCH = stop('ELEXALDE', {
  town: 'Leioa',
  code: '300',
  directions: ['Getxo'],
});

const picked = (place) => ({ text: '', place });
const READY = { from: picked(BILBAO), to: picked(GUENES) };

const button = (name) => screen.getByRole('button', { name });
const press = async (element) => {
  fireEvent.press(element);
  await settle();
};

const openPlanner = async ({
  planner = {},
  backend = {},
  state = {},
  ...options
} = {}) => {
  const view = await renderApp(<PlannerScreen />, {
    backend: { places: () => [BILBAO, GUENES, CHURCH], ...backend },
    state: { planner, ...state },
    ...options,
  });
  return { ...view, query: () => view.store.getState().planner.query };
};

const type = async (field, text) => {
  fireEvent(screen.getByLabelText(field), 'focus');
  fireEvent.changeText(screen.getByLabelText(field), text);
  await act(() => jest.advanceTimersByTimeAsync(500));
};

/** The props of the platform's own picker, opening it where it is a dialog. */
const picker = (label) => {
  if (Platform.OS === 'ios') return screen.getByLabelText(label).props;
  fireEvent.press(button(new RegExp(`^${label}, `)));
  return DateTimePickerAndroid.open.mock.lastCall[0];
};

const pick = async (label, reading) => {
  const { onValueChange } = picker(label);
  await act(async () => onValueChange({}, new Date(`${reading}Z`)));
};

beforeEach(() => jest.useFakeTimers({ now: new Date(at('09:02')) }));
afterEach(() => jest.useRealTimers());

describe('origin and destination', () => {
  it('searches once both are picked, telling stops apart by town, code and direction', async () => {
    const { query, currentRoute } = await openPlanner();
    await type('Destination', 'elex');
    await press(button('ELEXALDE, Leioa · Stop 300, Towards Getxo'));
    expect(button('Search')).toBeDisabled();

    await type('Origin', 'bil');
    await press(button('Bilbao, Town'));
    await press(button('Search'));

    expect(query()).toEqual({ from: BILBAO, to: CHURCH, mode: 'now' });
    expect(currentRoute().name).toBe('Results');
  });

  it('takes a town typed in full, whatever its case and accents', async () => {
    const { query } = await openPlanner();
    await type('Origin', 'BILBAO');
    await type('Destination', 'guenes ');
    await press(button('Search'));

    expect(query()).toMatchObject({ from: BILBAO, to: GUENES });
  });

  it('guesses nothing from half a name, keeps it, and says what is missing', async () => {
    await openPlanner();
    await type('Origin', 'Bil');
    await type('Destination', 'Güeñes');

    expect(screen.getByLabelText('Origin')).toHaveDisplayValue('Bil');
    expect(
      screen.getByText('Pick the origin from the suggestions.'),
    ).toBeVisible();
    expect(button('Search')).toBeDisabled();
  });

  it('offers the favourite stops before anything is typed', async () => {
    const saved = {
      id: 'f',
      stopId: CHURCH.id,
      stopCode: '300',
      name: CHURCH.label,
      order: 0,
      addedAt: at('08:00'),
    };
    const board = {
      stopId: CHURCH.id,
      stop: CHURCH,
      lineIds: [],
      departures: [],
    };
    await openPlanner({
      state: { favourites: { stops: [saved], lines: [] } },
      backend: { boards: () => ({ stops: [board], lines: [] }) },
    });
    await press(await screen.findByText('ELEXALDE'));

    expect(screen.getByLabelText('Destination')).toHaveDisplayValue('ELEXALDE');
  });

  it('refuses the same place twice, with a hint', async () => {
    await openPlanner({
      planner: { from: picked(CHURCH), to: picked(CHURCH) },
    });

    expect(
      screen.getByText('Origin and destination must differ.'),
    ).toBeVisible();
    expect(button('Search')).toBeDisabled();
  });

  it('swaps them, typed text included', async () => {
    await openPlanner({ planner: { from: picked(BILBAO) } });
    await type('Destination', 'elex');
    await press(button('Swap origin and destination'));

    expect(screen.getByLabelText('Origin')).toHaveDisplayValue('elex');
    expect(screen.getByLabelText('Destination')).toHaveDisplayValue('Bilbao');
  });
});

describe('the date and time picker', () => {
  const departAt = async (options = {}) => {
    const view = await openPlanner({ planner: READY, ...options });
    await press(screen.getByRole('radio', { name: 'Depart at' }));
    return view;
  };

  it('shows the network’s clock, from today to the 30th day ahead', async () => {
    await departAt();

    expect(picker('Date')).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2031-03-04T09:10Z'),
      minimumDate: new Date('2031-03-04T00:00Z'),
      maximumDate: new Date('2031-04-03T23:59Z'),
    });
  });

  it('asks for 08:00 on the network’s clock after the clocks have changed', async () => {
    const clockChanges = [{ at: '2031-03-30T01:00:00Z', offsetMinutes: 120 }];
    const { query } = await departAt({
      backend: { network: () => ({ ...NETWORK, clockChanges }) },
    });
    await pick('Date', '2031-03-30T00:00');
    await pick('Time', '2031-03-04T08:00:31');
    await press(button('Search'));

    expect(query()).toMatchObject({
      mode: 'departAt',
      dateTime: '2031-03-30T06:00:00.000Z',
    });
  });

  it('replaces a past time by now, with a toast', async () => {
    const { query } = await departAt();
    await pick('Time', '2031-03-04T09:01');
    await press(button('Search'));

    expect(query()).toEqual({ from: BILBAO, to: GUENES, mode: 'now' });
    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Leave now' })).toBeChecked();
  });

  it('refuses the 31st day', async () => {
    await departAt();
    await pick('Date', '2031-04-04T00:00');

    expect(screen.getByText('You can plan up to 30 days ahead.')).toBeVisible();
    expect(button('Search')).toBeDisabled();
  });
});

describe('My location', () => {
  const HERE = { kind: 'coords', lat: 43.2567, lon: -2.9234 };

  it('takes one fix, and only when tapped', async () => {
    const { services, query } = await openPlanner({
      planner: { to: picked(GUENES) },
    });
    expect(services.location.locate).not.toHaveBeenCalled();

    await press(button('My location'));
    await press(button('Search'));

    expect(screen.getByLabelText('Origin')).toHaveDisplayValue('My location');
    expect(query().from).toMatchObject(HERE);
    expect(services.location.locate).toHaveBeenCalledTimes(1);
  });

  it('looks again when the rider may have moved since', async () => {
    const { services, query } = await openPlanner({
      planner: { to: picked(GUENES) },
    });
    await press(button('My location'));
    jest.setSystemTime(new Date(at('09:30')));
    const position = { lat: 43.3, lon: -3 };
    services.location.locate.mockResolvedValue({ kind: 'precise', position });
    await press(button('Search'));

    expect(query().from).toMatchObject(position);
  });

  it('finds the rider anew for a recent search', async () => {
    const recents = [
      {
        id: 'r',
        origin: MY_LOCATION,
        destination: GUENES,
        createdAt: at('08:00'),
      },
    ];
    const { query } = await openPlanner({ state: { recents } });
    await press(button('From My location to Güeñes'));

    expect(query()).toMatchObject({ from: HERE, to: GUENES });
  });

  it('goes when denied, leaving the origin to be typed', async () => {
    await openPlanner({
      location: { locate: async () => ({ kind: 'denied' }) },
    });
    await press(button('My location'));

    expect(screen.queryByRole('button', { name: 'My location' })).toBeNull();
    expect(screen.getByLabelText('Origin')).toHaveDisplayValue('');
  });

  it('never replaces an origin typed while the fix was on its way', async () => {
    let arrive;
    const locate = () => new Promise((resolve) => (arrive = resolve));
    await openPlanner({ location: { locate } });
    await press(button('My location'));
    expect(screen.getByText('Finding where you are…')).toBeVisible();

    await type('Origin', 'Bil');
    await act(async () => arrive({ kind: 'precise', position: HERE }));

    expect(screen.getByLabelText('Origin')).toHaveDisplayValue('Bil');
  });
});
