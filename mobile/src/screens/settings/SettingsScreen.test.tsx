import { CATEGORIES } from '@badator/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { AlertListener } from '@/components/notices/AlertListener';

import { aLine, aNotice, favouritesOf } from '../../../jest/records';
import { renderApp, settle } from '../../../jest/renderApp';
import { SettingsScreen } from './SettingsScreen';

const NO_DELIVERY = /delivers no notifications/;

const press = async (role, name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
};

describe('Settings', () => {
  it('keeps every choice over a restart, also in a build with no PushService', async () => {
    const { unmount } = await renderApp(<SettingsScreen />);
    expect(screen.getByText(NO_DELIVERY)).toBeOnTheScreen();

    await press('radio', 'Larger');
    await press('switch', /Fares/);
    await press('switch', /Favourite lines only/);
    await press('switch', /Tell me about new notices/);
    await press('radio', 'Euskara');
    unmount();

    const { store } = await renderApp(<SettingsScreen />);
    expect(store.getState().settings).toMatchObject({
      language: 'eu',
      largeText: true,
      pushEnabled: false,
      pushCategories: ['incident', 'special', 'alert'],
      favouriteAlertsOnly: true,
    });
  });
});

describe('with a PushService', () => {
  const Both = () => (
    <>
      <SettingsScreen />
      <AlertListener />
    </>
  );

  const start = async (settings = {}, register = async () => undefined) => {
    const push = {
      register: jest.fn(register),
      setCategories: jest.fn(async () => undefined),
      onMessage: jest.fn(() => () => undefined),
    };
    const app = await renderApp(<Both />, {
      push,
      state: { settings, favourites: favouritesOf({ lines: [aLine('A1')] }) },
    });
    const deliver = (...notices) =>
      act(() => notices.forEach(push.onMessage.mock.lastCall[0]));
    return { ...app, push, deliver };
  };

  it('tells it of each change of choice', async () => {
    const { push } = await start();
    expect(screen.queryByText(NO_DELIVERY)).toBeNull();
    expect(push.register).toHaveBeenCalled();
    expect(push.setCategories).toHaveBeenLastCalledWith(CATEGORIES);

    await press('switch', /Incidents/);
    expect(push.setCategories).toHaveBeenLastCalledWith([
      'special',
      'fare',
      'alert',
    ]);

    await press('switch', /Favourite lines only/);
    expect(push.setCategories).toHaveBeenLastCalledWith(CATEGORIES, [
      'line-A1',
    ]);

    await press('switch', /Tell me about new notices/);
    expect(push.setCategories).toHaveBeenLastCalledWith([]);
  });

  it('does not register a rider who wants no notifications', async () => {
    const { push } = await start({ pushEnabled: false });
    expect(push.register).not.toHaveBeenCalled();
  });

  it('registers on reconnecting when it could not before', async () => {
    const { push, setOnline } = await start({}, () =>
      Promise.reject(new Error('unreachable')),
    );
    await setOnline(false);
    expect(push.setCategories).not.toHaveBeenCalled();

    push.register.mockResolvedValue();
    await setOnline(true);
    expect(push.setCategories).toHaveBeenCalledWith(CATEGORIES);
  });

  it('shows its messages one after another, and opens the one tapped', async () => {
    const { deliver, currentRoute } = await start();
    deliver(aNotice('Landslide'), aNotice('Strike'));
    expect(screen.getByText('Landslide')).toBeOnTheScreen();
    expect(screen.queryByText('Strike')).toBeNull();

    await press('button', 'Close');
    fireEvent.press(screen.getByText('Strike'));

    expect(currentRoute()).toEqual({
      name: 'NoticeDetail',
      params: { noticeId: 'notice-Strike' },
    });
    expect(screen.queryByText(/Landslide|Strike/)).toBeNull();
  });
});
