import { isoDate, type Category, type Translated } from '@badator/contract';

import { lineCalled, stopIn } from './network.js';

interface NoticePlan {
  category: Category;
  title: Partial<Translated>;
  body: Partial<Translated>;
  lineIds?: string[];
  stopIds?: string[];
  /** The first and last days, counted from today. */
  days: readonly [first: number, last?: number];
}

export const OWNER_NOTICES = {
  fare: {
    category: 'fare',
    title: {
      es: 'Nuevo abono mensual',
      eu: 'Hileko abonu berria',
      en: 'New monthly pass',
    },
    body: {
      es: 'Un solo abono de 30 € vale para todas las líneas, también las nocturnas.',
      eu: '30 euroko abonu bakar batek linea guztietarako balio du, baita gauekoetarako ere.',
      en: 'One €30 pass covers every line, night buses included.',
    },
    days: [-5],
  },
  atStop: {
    category: 'alert',
    title: {
      es: 'Marquesina en reparación',
      eu: 'Markesina konpontzen',
      en: 'Shelter under repair',
    },
    body: {
      es: 'Espera junto al poste provisional, a 20 metros de la marquesina.',
      eu: 'Itxaron behin-behineko zutoinaren ondoan, markesinatik 20 metrora.',
      en: 'Wait by the temporary pole, 20 metres from the shelter.',
    },
    stopIds: [stopIn('Bilbao', 'Geltoki Nagusia').id],
    days: [-2, 12],
  },
  spanishOnly: {
    category: 'alert',
    title: { es: 'Objetos perdidos: nuevo horario' },
    body: { es: 'La oficina abre de lunes a viernes, de 9:00 a 14:00.' },
    days: [-3, 30],
  },
  upcoming: {
    category: 'incident',
    title: {
      es: 'Asfaltado en Durango',
      eu: 'Asfaltatze-lanak Durangon',
      en: 'Resurfacing in Durango',
    },
    body: {
      es: 'Durante las obras, el viaje puede durar 5 minutos más.',
      eu: 'Lanek iraun bitartean, bidaiak 5 minutu gehiago iraun dezake.',
      en: 'During the works, the trip may take 5 minutes longer.',
    },
    lineIds: [lineCalled('B50').id],
    days: [10, 14],
  },
  expired: {
    category: 'special',
    title: {
      es: 'Refuerzo por la regata',
      eu: 'Errefortzua estropadagatik',
      en: 'Extra buses for the regatta',
    },
    body: {
      es: 'Más autobuses a Lekeitio durante la regata.',
      eu: 'Autobus gehiago Lekeitiora estropadak iraun bitartean.',
      en: 'More buses to Lekeitio during the regatta.',
    },
    lineIds: [lineCalled('X41').id],
    days: [-6, -3],
  },
} as const satisfies Record<string, NoticePlan>;

/** The entries of the owner's notice file, dated as an owner would type them. */
export const ownerNoticesOn = (today: number): object[] =>
  Object.entries<NoticePlan>(OWNER_NOTICES).map(([id, { days, ...notice }]) => {
    const [first, last] = days;
    return {
      id,
      ...notice,
      validFrom: isoDate(today + first),
      validTo: last === undefined ? undefined : isoDate(today + last),
    };
  });
