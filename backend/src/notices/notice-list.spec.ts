import { affectsStop, isActive, linesWithIncident } from '@badator/contract';
import { describe, expect, it } from 'vitest';

import { FeedBuilder } from '../../../test/support/feed-builder.js';
import {
  alert,
  liveFeed,
  seconds,
  translated,
} from '../../../test/support/live-builder.js';
import { decodeFeed } from '../realtime/feed-message.js';
import { draftOfAlert } from './alert-draft.js';
import { NoticeList } from './notice-list.js';

const { timetable } = await new FeedBuilder()
  .stop('S', 0, 0, { location_type: 1 })
  .stop('P1', 10, 0, { parent_station: 'S' })
  .stop('P2', 20, 0, { parent_station: 'S' })
  .trip('P1 08:00, B 08:10, C 08:20')
  .trip('P2 08:00, D 08:10', { line: 'L2' })
  .load();

const noticesOf = async (alerts: object[], now = '12:00') => {
  const { items } = await decodeFeed(
    liveFeed(now, alerts),
    seconds(now),
    (entity) => draftOfAlert(entity.alert, timetable),
  );
  return new NoticeList(items, timetable).at(seconds(now));
};

const period = (start: string, end: string) => ({
  start: seconds(start),
  end: seconds(end),
});

const works = (routeId: string, ...activePeriod: object[]) =>
  alert('Obras', {
    effect: 'DETOUR',
    informedEntity: [{ routeId }],
    activePeriod,
  });

describe('alerts as notices', () => {
  it('never merges a special service into an incident with the same text', async () => {
    const extra = alert('Obras', {
      effect: 'ADDITIONAL_SERVICE',
      informedEntity: [{ routeId: 'L2' }],
    });
    expect(await noticesOf([works('L1'), extra])).toMatchObject([
      { category: 'incident', lineIds: ['L1'] },
      { category: 'special', lineIds: ['L2'] },
    ]);
  });

  it('gives an incident with no text a title', async () => {
    const silent = alert('', {
      effect: 'NO_SERVICE',
      informedEntity: [{ routeId: 'L1' }],
    });
    expect(await noticesOf([silent])).toMatchObject([
      { title: { en: 'Service disruption' }, lineIds: ['L1'] },
    ]);
  });

  it.each([
    ['NO_SERVICE', 'incident'],
    ['STOP_MOVED', 'incident'],
    ['ADDITIONAL_SERVICE', 'special'],
    ['NO_EFFECT', 'alert'],
    [undefined, 'alert'],
  ])('makes the effect %s a(n) %s', async (effect, category) => {
    expect(await noticesOf([alert('Aviso', { effect })])).toMatchObject([
      { category, source: 'disruption' },
    ]);
  });

  it.each([
    [
      { 'es-ES': 'Obras', EU: 'Lanak' },
      { es: 'Obras', eu: 'Lanak', en: 'Obras' },
    ],
    [
      { 'en-html': '<b>Works</b>', en: 'Works' },
      { es: 'Works', eu: 'Works', en: 'Works' },
    ],
    [
      { en: 'Works', '': 'Obras' },
      { es: 'Obras', eu: 'Obras', en: 'Works' },
    ],
    [{ fr: 'Travaux' }, { es: 'Travaux', eu: 'Travaux', en: 'Travaux' }],
  ])('fills three languages from %j', async (texts, title) => {
    expect(
      await noticesOf([alert('', { headerText: translated(texts) })]),
    ).toMatchObject([{ title }]);
  });

  it('merges equal texts, but not equal titles alone', async () => {
    const other = alert('Obras', {
      descriptionText: translated({ es: 'En el puerto' }),
    });
    expect(await noticesOf([works('L1'), other, works('L2')])).toMatchObject([
      { lineIds: ['L1', 'L2'] },
      { lineIds: [] },
    ]);
  });

  it('keeps an id while entities, lines and dates change', async () => {
    const [{ id }] = await noticesOf([works('L1')]);
    const later = await noticesOf(
      [alert('Otro'), works('L2', period('09:00', '18:00'))],
      '13:00',
    );
    expect(later.filter((notice) => notice.id === id)).toMatchObject([
      { lineIds: ['L2'] },
    ]);
  });

  it('marks only the lines whose own period has come', async () => {
    const alerts = [
      works('L1', period('09:00', '14:00')),
      works('L2', period('15:00', '18:00')),
    ];
    const marked = async (now: string) => [
      ...linesWithIncident(await noticesOf(alerts, now), seconds(now) * 1000),
    ];
    expect(await marked('12:00')).toEqual(['L1']);
    expect(await marked('16:00')).toEqual(['L2']);
    expect(new Set((await noticesOf(alerts)).map(({ id }) => id)).size).toBe(2);
  });

  it('is not active between its periods', async () => {
    const [notice] = await noticesOf([
      works('L1', period('15:00', '18:00'), period('09:00', '13:00')),
    ]);
    const activeAt = (time: string) => isActive(notice, seconds(time) * 1000);
    expect(['12:00', '14:00', '16:00', '18:00'].map(activeAt)).toEqual([
      true,
      false,
      true,
      false,
    ]);
    expect(notice).toMatchObject({
      validFrom: '2027-01-12T09:00:00+01:00',
      validTo: '2027-01-12T18:00:00+01:00',
    });
  });

  it('leaves out what has expired, and lists what is to come last', async () => {
    const during = (title: string, start: string, end: string) =>
      alert(title, { activePeriod: [period(start, end)] });
    const notices = await noticesOf([
      during('coming', '15:00', '16:00'),
      during('over', '09:00', '12:00'),
      during('older', '09:00', '13:00'),
      during('newer', '12:00', '13:00'),
    ]);
    expect(notices.map(({ title }) => title.es)).toEqual([
      'newer',
      'older',
      'coming',
    ]);
  });

  it('takes the largest end for none, and no start for today', async () => {
    const [notice] = await noticesOf([
      works('L1', { end: '18446744073709551615' }),
    ]);
    expect([notice.validFrom, notice.validTo]).toEqual([
      '2027-01-12T00:00:00+01:00',
      undefined,
    ]);
  });

  it("keeps one line at one stop from the line's other stops", async () => {
    const informedEntity = [
      { routeId: 'L1', stopId: 'B' },
      { trip: { tripId: 'T2' } },
    ];
    const [notice] = await noticesOf([alert('Aviso', { informedEntity })]);
    expect(affectsStop(notice, 'B', ['L1'])).toBe(true);
    expect(affectsStop(notice, 'C', ['L1'])).toBe(false);
    expect(affectsStop(notice, 'D', ['L2'])).toBe(true);
  });

  it.each([
    ['S', ['S', 'P1', 'P2']],
    ['P1', ['P1', 'S']],
  ])('shows a notice for %s at %j', async (stopId, stopIds) => {
    expect(
      await noticesOf([alert('Aviso', { informedEntity: [{ stopId }] })]),
    ).toMatchObject([{ stopIds }]);
  });
});
