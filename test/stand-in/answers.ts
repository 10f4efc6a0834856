import type {
  Boards,
  Departure,
  Journey,
  Line,
  LineDetail,
  Network,
  Notice,
  Place,
  PrivacyStatement,
} from '@badator/contract';

/** The stand-in's clock starts here, so that its answers never age. */
export const NOW = '2030-03-04T08:00:00+01:00';

const at = (time: string) => NOW.replace('08:00', time);

const stop = (code: string, label: string, lat: number): Place => ({
  id: code,
  code,
  label,
  kind: 'stop',
  town: 'Testville',
  lat,
  lon: -2.9,
});

const harbour = stop('101', 'Harbour', 43.3);
const market = stop('202', 'Market', 43.4);

const colours = { colour: '#1565C0', textColour: '#FFFFFF' };
const line: Line = {
  id: 'T1',
  code: 'T1',
  name: 'Harbour - Market',
  ...colours,
};

const bus = {
  lineId: line.id,
  lineCode: line.code,
  direction: market.label,
  tripId: 'T1-1',
  realtime: false,
  ...colours,
};

const times = { departure: at('08:05'), arrival: at('08:41') };

const departures: Departure[] = [
  {
    ...bus,
    time: times.departure,
    scheduledTime: times.departure,
    cancelled: false,
  },
];

const journey: Journey = {
  ...times,
  durationSec: 2160,
  transfers: 0,
  walkSec: 0,
  longWait: false,
  sections: [
    {
      type: 'bus',
      fromStop: harbour,
      toStop: market,
      stops: [],
      ...times,
      ...bus,
    },
  ],
};

const lineDetail: LineDetail = {
  ...line,
  directions: [
    {
      direction: market.label,
      stops: [harbour, market].map((place) => ({ ...place, branch: false })),
    },
  ],
};

const boards: Boards = {
  stops: [
    { stopId: harbour.id, stop: harbour, lineIds: [line.id], departures },
  ],
  lines: [],
};

const notice: Notice = {
  id: 'fares',
  category: 'fare',
  title: { es: 'Nuevas tarifas', eu: 'Tarifa berriak', en: 'New fares' },
  body: { es: 'Desde marzo.', eu: 'Martxotik aurrera.', en: 'From March.' },
  lineIds: [],
  stopIds: [],
  validFrom: at('00:00'),
  source: 'operator',
};

const network: Network = {
  name: 'Stand-in buses',
  timeZone: 'Europe/Madrid',
  offsetMinutes: 60,
  clockChanges: [],
  timetable: { firstDate: '2030-01-01', lastDate: '2030-12-31' },
  dataCredit: 'Invented for tests.',
};

const privacy: PrivacyStatement = {
  controller: 'Stand-in Transport Authority',
  contact: 'privacy@example.org',
  retentionDays: 30,
  recipients: [],
};

export const STAND_IN = { from: harbour, to: market, line, journey, notice };

export const ANSWERS = {
  get: {
    '/health': { status: 'ok' },
    '/network': network,
    '/privacy': privacy,
    '/places': [harbour, market],
    '/stops/:code': { ...harbour, lines: [line] },
    '/stops/:code/departures': departures,
    '/lines': [line],
    '/lines/:id': lineDetail,
    '/notices': [notice],
  },
  post: {
    '/journeys': [journey],
    '/boards': boards,
    '/feedback': { id: 'stand-in', createdAt: NOW, status: 'new' },
    '/feedback/erasure': { erased: 0 },
  },
};
