import { LANGUAGES } from '@badator/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { i18n } from '@/i18n';

import { at, bus, journey, stop, town } from '../jest/journeys';
import { renderWholeApp, settle } from '../jest/renderApp';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: () => undefined,
  addEventListener: () => ({ remove: () => undefined }),
}));

const HARBOUR = stop('Harbour', { code: '7' });
const LINE = {
  id: 'L',
  code: 'L1',
  name: 'Coast',
  colour: '#00539B',
  textColour: '#FFFFFF',
};
const FARES = { es: 'Tarifas de 2031', eu: '', en: '' };

const backend = {
  stop: () => ({ ...HARBOUR, lines: [LINE] }),
  lines: () => [LINE],
  line: () => ({
    ...LINE,
    directions: [{ direction: 'Bermeo', stops: [HARBOUR] }],
  }),
  journeys: () => [journey(bus('L1', 'A 08:10, B 08:40'))],
  notices: () => [
    {
      id: 'n',
      category: 'fare',
      title: FARES,
      body: FARES,
      lineIds: [],
      stopIds: [],
      validFrom: at('06:00'),
      source: 'operator',
    },
  ],
};

const openAt = (path, state = {}) => {
  getLinkingURL.mockReturnValue(path && `badator://${path}`);
  return renderWholeApp({ backend, state });
};

/** Each address, and something that only its own screen shows. */
const SCREENS = [
  ['', 'Where to?'],
  ['app/plan', 'Leave now'],
  ['app/favourites', 'Star a stop or line to see it here.'],
  ['app/scan', /code/i],
  ['app/stop-search', 'Add the town to narrow it down.'],
  ['app/stop?stopId=Harbour', 'Harbour'],
  ['app/notices', 'Special services'],
  ['app/notice?noticeId=n', FARES.es],
  ['app/more', 'About'],
  ['app/lines', 'Coast'],
  ['app/line?lineId=L', 'Harbour'],
  ['app/feedback', 'Suggestion'],
  ['app/help', /QR/],
  ['app/settings', 'Euskara'],
  ['app/privacy', /Test Transport Authority/],
  ['app/about', /Test data/],
];

beforeEach(() => jest.useFakeTimers({ now: new Date(at('08:00')) }));
afterEach(() => jest.useRealTimers());

it.each(SCREENS)('draws /%s', async (path, text) => {
  await openAt(path, { settings: { language: 'en' } });

  expect(await screen.findAllByText(text)).not.toHaveLength(0);
  expect(screen.queryByText('Something went wrong.')).toBeNull();
});

it.each(LANGUAGES)('goes from Home to a journey in %s', async (language) => {
  const [origin, destination] = ['Bilbao', 'Bermeo'].map(town);
  const recents = [{ id: 'r', origin, destination, createdAt: at('07:00') }];
  await openAt('', { settings: { language, largeText: true }, recents });

  fireEvent.press(await screen.findByText('Bermeo'));
  fireEvent.press(await screen.findByText('08:10 – 08:40'));

  expect(
    await screen.findByText(i18n.t('journey:step.board', { lng: language })),
  ).toBeVisible();
});

it('asks for a language once, and remembers it', async () => {
  const { unmount } = await openAt('');
  fireEvent.press(await screen.findByText('Euskara'));
  expect(await screen.findByText('Nora zoaz?')).toBeVisible();
  await settle();
  unmount();

  await openAt('');

  expect(await screen.findByText('Nora zoaz?')).toBeVisible();
});

it.each([
  ['app/results', 'Leave now'],
  ['app/journey', 'Leave now'],
  ['app/stop', 'Where to?'],
  ['app/line?lineId=', 'Where to?'],
  ['app/nowhere', 'Where to?'],
])(
  'lands somewhere useful from /%s, which has nothing to show',
  async (path, text) => {
    await openAt(path, { settings: { language: 'en' } });

    expect(await screen.findByText(text)).toBeVisible();
  },
);
