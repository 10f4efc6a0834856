import type { Translated } from '@badator/contract';
import bindings, { type transit_realtime } from 'gtfs-realtime-bindings';

import { ZONE } from './gtfs.js';
import { lineCalled } from './network.js';
import type { FeedEntity } from './trip-updates.js';

const { Effect } = bindings.transit_realtime.Alert;

export const ALERTS = {
  incident: {
    effect: Effect.SIGNIFICANT_DELAYS,
    line: lineCalled('B40'),
    title: {
      es: 'Obras entre Gernika y Mundaka',
      eu: 'Obrak Gernika eta Mundaka artean',
      en: 'Roadworks between Gernika and Mundaka',
    },
    body: {
      es: 'Solo hay un carril abierto. Los autobuses pueden retrasarse hasta 10 minutos.',
      eu: 'Errei bakarra dago irekita. Autobusak 10 minutura arte atzera daitezke.',
      en: 'Only one lane is open. Buses may run up to 10 minutes late.',
    },
  },
  special: {
    effect: Effect.ADDITIONAL_SERVICE,
    line: lineCalled('B20'),
    title: {
      es: 'Más autobuses por las fiestas de Getxo',
      eu: 'Autobus gehiago Getxoko jaietarako',
      en: 'More buses for the Getxo festival',
    },
    body: {
      es: 'Un segundo autobús sigue a cada salida que se llene.',
      eu: 'Betetzen den irteera bakoitzaren atzetik bigarren autobus bat doa.',
      en: 'A second bus follows each departure that fills up.',
    },
  },
};

const translated = (texts: Translated): transit_realtime.ITranslatedString => ({
  translation: Object.entries(texts).map(([language, text]) => ({
    language,
    text,
  })),
});

/** Each began the day before `today` and lasts three weeks. */
export const alertsOn = (today: number): FeedEntity[] =>
  Object.entries(ALERTS).map(([id, { effect, line, title, body }]) => ({
    id,
    alert: {
      effect,
      activePeriod: [
        { start: ZONE.originOf(today - 1), end: ZONE.originOf(today + 20) },
      ],
      informedEntity: [{ routeId: line.id }],
      headerText: translated(title),
      descriptionText: translated(body),
    },
  }));
