import { fireEvent, screen } from '@testing-library/react-native';

import { aLine, aNotice, aStop, inMinutes } from '../../../jest/records';
import { renderApp, settle } from '../../../jest/renderApp';
import { LineDetailScreen } from './LineDetailScreen';
import { LinesScreen } from './LinesScreen';

const VALLEY = aLine('A0651', 'BILBAO-GÜEÑES-BALMASEDA');
const COAST = aLine('A3515', 'Bilbao - Gernika - Bermeo');

const expectRows = (testID, patterns) => {
  const rows = screen.getAllByTestId(testID);
  expect(rows).toHaveLength(patterns.length);
  rows.forEach((row, index) => expect(row).toHaveTextContent(patterns[index]));
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Lines', () => {
  const filterBy = async (text) => {
    const app = await renderApp(<LinesScreen />, {
      backend: { lines: () => [VALLEY, COAST] },
    });
    fireEvent.changeText(screen.getByLabelText('Line number or name'), text);
    return app;
  };

  it.each([
    ['', [/A0651/, /A3515/]],
    ['guenes', [/A0651/]],
    ['3515', [/A3515/]],
    [' bermeo, BILB ', [/A3515/]],
    ['bilbao-gernika', [/A3515/]],
  ])('filters by %j', async (text, rows) => {
    await filterBy(text);
    expectRows('line-row', rows);
  });

  it('opens a line', async () => {
    const { currentRoute } = await filterBy('bermeo');
    fireEvent.press(screen.getByTestId('line-row'));
    expect(currentRoute()).toEqual({
      name: 'LineDetail',
      params: { lineId: COAST.id },
    });
  });

  it('leads back from a filter that matches nothing', async () => {
    await filterBy('[*');
    fireEvent.press(screen.getByRole('button', { name: 'Show all lines' }));
    expectRows('line-row', [/A0651/, /A3515/]);
  });
});

describe('Line detail', () => {
  const [bilbao, gernika, bermeo] = ['Abando', 'Geltokia', 'Lamera'].map(
    (name) => aStop(name, { branch: false }),
  );
  const hospital = aStop('Ospitalea', { branch: true });
  const THERE_AND_BACK = [
    { direction: 'Bermeo', stops: [bilbao, gernika, hospital, bermeo] },
    { direction: 'Bilbao', stops: [bermeo, gernika, bilbao] },
  ];

  const open = async ({ directions = THERE_AND_BACK, notices = [] } = {}) => {
    const app = await renderApp(<LineDetailScreen />, {
      params: { lineId: COAST.id },
      backend: {
        line: () => ({ ...COAST, directions }),
        notices: () => notices,
      },
    });
    await settle();
    return app;
  };

  it("lists each direction's stops in order, and marks a branch", async () => {
    const { currentRoute } = await open();
    expectRows('route-stop', [
      /Abando/,
      /Geltokia/,
      /Some buses only.*Ospitalea/,
      /Lamera/,
    ]);

    fireEvent.press(screen.getByRole('radio', { name: 'To Bilbao' }));
    expectRows('route-stop', [/Lamera/, /Geltokia/, /Abando/]);

    fireEvent.press(screen.getByText('Geltokia'));
    expect(currentRoute()).toEqual({
      name: 'StopDetail',
      params: { stopId: gernika.id },
    });
  });

  it('tells a screen reader of every stop on a branch', async () => {
    const stops = [
      bilbao,
      hospital,
      aStop('Hilerria', { branch: true }),
      bermeo,
    ];
    await open({ directions: [{ direction: 'Bermeo', stops }] });
    expect(
      screen.getAllByRole('button', { name: /Some buses only/ }),
    ).toHaveLength(2);
  });

  it('shows both calls of a loop at its first stop', async () => {
    await open({
      directions: [{ direction: 'Abando', stops: [bilbao, gernika, bilbao] }],
    });
    expectRows('route-stop', [/Abando/, /Geltokia/, /Abando/]);
  });

  it("shows only the line's active incidents", async () => {
    const lineIds = [COAST.id];
    await open({
      notices: [
        aNotice('Landslide', { lineIds }),
        aNotice('Next week', { lineIds, validFrom: inMinutes(9000) }),
        aNotice('Elsewhere', { lineIds: [VALLEY.id] }),
      ],
    });

    expect(screen.getByText('Landslide')).toBeOnTheScreen();
    expect(screen.queryByText(/Next week|Elsewhere/)).toBeNull();
  });

  it('stars and unstars the line', async () => {
    const { store } = await open();

    fireEvent.press(screen.getByRole('button', { name: 'Add to favourites' }));
    expect(store.getState().favourites.lines).toMatchObject([
      { lineId: COAST.id, code: 'A3515', order: 0 },
    ]);

    fireEvent.press(
      screen.getByRole('button', { name: 'Remove from favourites' }),
    );
    expect(store.getState().favourites.lines).toEqual([]);
  });

  it('says so when the line is unknown', async () => {
    await renderApp(<LineDetailScreen />, { params: { lineId: 'gone' } });
    expect(screen.getByText('Line not found.')).toBeOnTheScreen();
  });
});
