import { at, FeedBuilder } from '../support/feed-builder.js';
import { aMessage } from './helpers.js';

export const NOW = '2027-03-01T07:30:00+01:00';

export const smallNetwork = () =>
  new FeedBuilder()
    .stop('A', 0)
    .stop('B', 5000)
    .town('Aldea', { point: [0, 0] })
    .trip('A 08:00, B 08:10');

/** For each GET route, a URL that succeeds on the small network. */
export const GOOD_URLS = {
  '/health': '/health',
  '/network': '/network',
  '/privacy': '/privacy',
  '/notices': '/notices',
  '/places': '/places?q=aldea',
  '/lines': '/lines',
  '/lines/{id}': '/lines/L1',
  '/stops/{code}': '/stops/A?by=id',
  '/stops/{code}/departures': '/stops/A/departures?by=id&minutes=90',
};

/** For each POST route, a body that succeeds there and has every field. */
export const goodBodies = () => ({
  '/journeys': {
    from: { id: 'here', label: 'My location', kind: 'coords', ...at(100) },
    to: { id: 'B', label: 'B', kind: 'stop', ...at(5000) },
    mode: 'departAt',
    dateTime: NOW,
  },
  '/boards': { stopIds: ['A'], lineIds: ['L1'], count: 2 },
  '/feedback': aMessage({
    lineId: 'L1',
    stopId: 'A',
    consent: true,
    replyEmail: 'rider@example.org',
    consentedRecipients: ['Coaches'],
  }),
  '/feedback/erasure': { installId: aMessage().installId },
});
