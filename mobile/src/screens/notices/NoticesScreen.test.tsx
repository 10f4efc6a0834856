import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { NoticesBanner } from '@/components/notices/NoticesBanner';
import { StopNotices } from '@/components/notices/StopNotices';
import { RequestFailure } from '@/services/backend/failure';
import { lightPalette } from '@/theme/tokens';

import { aLine, aNotice, inMinutes } from '../../../jest/records';
import { renderApp, settle } from '../../../jest/renderApp';
import { NoticeDetailScreen } from './NoticeDetailScreen';
import { NoticesScreen } from './NoticesScreen';

const A1 = aLine('A1');

const show = (element, notices, options = {}) =>
  renderApp(element, {
    backend: { notices: () => notices, lines: () => [A1] },
    ...options,
  });

const wait = (minutes) =>
  act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-03-10T12:00:00+01:00') }),
);
afterEach(() => jest.useRealTimers());

describe('Notices', () => {
  it('shows the title, category, lines, dates and text, and opens the notice', async () => {
    const notice = aNotice('Roadworks', {
      body: { es: 'Desvío', eu: '', en: 'Diversion' },
      lineIds: [A1.id, 'unknown'],
      validTo: '2027-03-12T18:30:00+01:00',
    });
    const { currentRoute } = await show(<NoticesScreen />, [notice]);
    await settle();

    const card = screen.getByTestId('notice-card');
    for (const text of [
      'Roadworks',
      'Incident',
      'A1',
      'Diversion',
      '10 Mar 2027, 11:00 – 12 Mar 2027, 18:30',
    ]) {
      expect(within(card).getByText(text)).toBeOnTheScreen();
    }
    fireEvent.press(card);
    expect(currentRoute()).toEqual({
      name: 'NoticeDetail',
      params: { noticeId: notice.id },
    });
  });

  it.each([
    ['2027-03-13T00:00:00+01:00', '10 Mar 2027 – 12 Mar 2027'],
    ['2027-03-12T23:59:59+01:00', '10 Mar 2027 – 12 Mar 2027'],
    ['2027-03-11T00:00:00+01:00', '10 Mar 2027'],
    [undefined, 'From 10 Mar 2027'],
  ])('reads whole days up to %s as %s', async (validTo, dates) => {
    await show(<NoticesScreen />, [
      aNotice('Fair', { validFrom: '2027-03-10T00:00:00+01:00', validTo }),
    ]);
    expect(screen.getByText(dates)).toBeOnTheScreen();
  });

  it('filters by category, and leads back from an empty one', async () => {
    await show(<NoticesScreen />, [
      aNotice('Roadworks'),
      aNotice('New prices', { category: 'fare' }),
    ]);

    fireEvent.press(screen.getByRole('radio', { name: 'Fares' }));
    expect(screen.getByTestId('notice-card')).toHaveTextContent(/New prices/);

    fireEvent.press(screen.getByRole('radio', { name: 'Alerts' }));
    fireEvent.press(screen.getByRole('button', { name: 'Show all notices' }));
    expect(screen.getAllByTestId('notice-card')).toHaveLength(2);
  });

  it('falls back to Spanish for a missing translation', async () => {
    const notice = aNotice('', {
      title: { es: 'Obras', eu: 'Lanak', en: 'Works' },
      body: { es: 'Desvío', eu: '', en: 'Diversion' },
    });
    await show(<NoticesScreen />, [notice], {
      state: { settings: { language: 'eu' } },
    });

    expect(screen.getByText('Lanak')).toBeOnTheScreen();
    expect(screen.getByText('Desvío')).toBeOnTheScreen();
  });

  it('lists one that has yet to start last, with its next period', async () => {
    const periods = [
      { validFrom: inMinutes(-120), validTo: inMinutes(-60) },
      { validFrom: inMinutes(60), validTo: inMinutes(120) },
    ];
    await show(<NoticesScreen />, [
      aNotice('Later', { periods }),
      aNotice('Now'),
    ]);

    const [first, second] = screen.getAllByTestId('notice-card');
    expect(first).not.toHaveTextContent(/Upcoming/);
    expect(second).toHaveTextContent(
      /Upcoming.*Later.*10 Mar 2027, 13:00 – 14:00/,
    );
  });

  it('offline after a restart, greys the saved notices and still drops one that expires', async () => {
    const notices = [
      aNotice('Roadworks'),
      aNotice('Jam', { validTo: inMinutes(10) }),
    ];
    (await show(<NoticesScreen />, notices)).unmount();
    await wait(5);
    await show(<NoticesScreen />, [], { online: false });

    expect(
      screen.getByText('Offline – showing last update 12:00'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Updated 5 minutes ago')).toBeOnTheScreen();
    expect(screen.getByText('Jam')).toHaveStyle({ color: lightPalette.muted });

    await wait(6);
    expect(screen.getByTestId('notice-card')).toHaveTextContent(/Roadworks/);
  });

  it('keeps the notices and offers a retry when a refresh is refused', async () => {
    const { services } = await show(<NoticesScreen />, [aNotice('Roadworks')]);
    services.backend.notices.mockRejectedValueOnce(new RequestFailure('busy'));
    await wait(1.1);

    expect(
      screen.getByText('Service busy, try again shortly.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Roadworks')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await settle();
    expect(screen.queryByText('Service busy, try again shortly.')).toBeNull();
  });
});

describe('a notice in full', () => {
  const notice = aNotice('Roadworks', {
    lineIds: [A1.id],
    validFrom: '2027-03-01T00:00:00+01:00',
  });

  it('leads to its lines', async () => {
    const { currentRoute } = await show(<NoticeDetailScreen />, [notice], {
      params: { noticeId: notice.id },
    });
    fireEvent.press(await screen.findByText(A1.name));
    expect(currentRoute()).toEqual({
      name: 'LineDetail',
      params: { lineId: A1.id },
    });
  });

  it('says so when it has been withdrawn', async () => {
    await show(<NoticeDetailScreen />, [], { params: { noticeId: notice.id } });
    expect(screen.getByText('This notice has ended')).toBeOnTheScreen();
  });
});

describe('notices elsewhere', () => {
  it('Home counts only the active ones, and opens Notices', async () => {
    const { currentRoute } = await show(<NoticesBanner />, [
      aNotice('Now'),
      aNotice('Soon', { validFrom: inMinutes(5) }),
      aNotice('Over', { validTo: inMinutes(-1) }),
    ]);

    fireEvent.press(screen.getByText('1 active notice'));
    expect(currentRoute()).toEqual({
      name: 'Tabs',
      params: { screen: 'Notices' },
    });

    await wait(6);
    expect(screen.getByText('2 active notices')).toBeOnTheScreen();
  });

  it("a stop leaves out what happens at its line's other stops", async () => {
    await show(<StopNotices stopId="here" lineIds={[A1.id]} />, [
      aNotice('This stop', { stopIds: ['here'] }),
      aNotice('Whole line', { lineIds: [A1.id] }),
      aNotice('Other stop', { lineIds: [A1.id], stopIds: ['there'] }),
    ]);

    expect(screen.getByText('This stop')).toBeOnTheScreen();
    expect(screen.getByText('Whole line')).toBeOnTheScreen();
    expect(screen.queryByText('Other stop')).toBeNull();
  });
});
