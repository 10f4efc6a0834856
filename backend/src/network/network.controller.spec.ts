import { offsetAt, zoneOffsetsOf } from '@badator/contract';
import { expect, it, onTestFinished } from 'vitest';

import { startApi } from '../../../test/support/api-server.js';
import { FeedBuilder } from '../../../test/support/feed-builder.js';

it('gives the name, the dates served and the coming clock changes', async () => {
  const now = '2027-01-11T12:00:00+01:00';
  const api = await startApi({
    feed: new FeedBuilder({ from: '2027-01-01', to: '2027-06-30' }).trip(
      'A 08:00, B 08:10',
    ),
    owner: { network: 'Valley buses', dataCredit: 'Timetable by the valley' },
    now,
  });
  onTestFinished(() => api.close());

  const { body } = await api.agent.get('/network').expect(200);

  expect(body).toMatchObject({
    name: 'Valley buses',
    dataCredit: 'Timetable by the valley',
    timeZone: 'Europe/Madrid',
    timetable: { firstDate: '2027-01-01', lastDate: '2027-06-30' },
    clockChanges: expect.arrayContaining([
      { at: '2027-03-28T03:00:00+02:00', offsetMinutes: 120 },
      { at: '2027-10-31T02:00:00+01:00', offsetMinutes: 60 },
    ]),
  });
  expect(offsetAt(zoneOffsetsOf(body), Date.parse(now))).toBe(60);
});
