import { act, screen } from '@testing-library/react-native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { STOP } from '../../jest/boards';
import { renderWholeApp } from '../../jest/renderApp';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const backend = { stop: ({ code }) => ({ ...STOP, id: code, code }) };
const state = { settings: { language: 'en' } };

const follow = (url) =>
  act(async () => addEventListener.mock.lastCall[1]({ url }));

it.each([
  'https://bus.example.org/?stop=1204',
  'https://bus.example.org:8443?from=poster&stop=1204#top',
  'badator://?stop=1204',
  'badator:///?stop=1204',
])(
  '%s starts a fresh install on its stop, with no language picker',
  async (url) => {
    getLinkingURL.mockReturnValue(url);
    await renderWholeApp({ backend });
    expect(await screen.findByText('Getxo · Stop 1204')).toBeOnTheScreen();
    expect(screen.queryByText('Choose your language')).toBeNull();
  },
);

it('a running app goes to each stop that a link names', async () => {
  getLinkingURL.mockReturnValue(null);
  await renderWholeApp({ backend, state });
  for (const code of ['7', '0300']) {
    await follow(`https://bus.example.org/?stop=${code}`);
    expect(await screen.findByText(`Getxo · Stop ${code}`)).toBeOnTheScreen();
  }
});

it.each(['/', '/?stop=', '/?stop=%E0%A4%A'])(
  'a link to %s names no stop, and opens Home',
  async (path) => {
    getLinkingURL.mockReturnValue(`https://bus.example.org${path}`);
    const { services } = await renderWholeApp({ backend, state });
    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
    expect(services.backend.stop).not.toHaveBeenCalled();
  },
);

it('opens a link once, and not again at the next launch', async () => {
  getLinkingURL.mockReturnValue('https://bus.example.org/?stop=7');
  clearInitialURL.mockImplementationOnce(() =>
    getLinkingURL.mockReturnValue(null),
  );
  await renderWholeApp({ backend, state });
  await screen.findByText('Getxo · Stop 7');
  screen.unmount();

  await renderWholeApp({ backend, state });
  expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  expect(screen.queryByText('Getxo · Stop 7')).toBeNull();
});
