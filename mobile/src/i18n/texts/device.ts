import { defineTexts } from '../defineTexts';

/** About the device's connection, storage and location, on whichever screen. */
export const device = defineTexts({
  en: {
    offline: 'Offline',
    offlineSince: 'Offline – showing last update {{time}}',
    updated: 'Updated {{age}}',
    saveFailed:
      'That could not be saved on this device, and will be lost when the app closes.',
    feedbackUndelivered:
      'Your message could not be sent. It is kept under More › Feedback, where you can retry.',
    location: {
      denied: 'Location is not allowed. Type where you start from.',
      switchedOff:
        'Location is switched off on this device. Turn it on, or type where you start from.',
      noFix:
        'Your location could not be found. Try again, or type where you start from.',
      coarse:
        'Your location is only approximate, so the walk to the stop may differ. Type an address for exact times.',
    },
  },
  es: {
    offline: 'Sin conexión',
    offlineSince: 'Sin conexión – última actualización: {{time}}',
    updated: 'Actualizado {{age}}',
    saveFailed:
      'No se ha podido guardar en este dispositivo y se perderá al cerrar la aplicación.',
    feedbackUndelivered:
      'No se ha podido enviar tu mensaje. Sigue en Más › Comentarios, donde puedes reintentarlo.',
    location: {
      denied: 'No hay permiso de ubicación. Escribe desde dónde sales.',
      switchedOff:
        'La ubicación está desactivada en este dispositivo. Actívala o escribe desde dónde sales.',
      noFix:
        'No se ha encontrado tu ubicación. Inténtalo de nuevo o escribe desde dónde sales.',
      coarse:
        'Tu ubicación es solo aproximada y el camino a la parada puede variar. Escribe una dirección para ver horas exactas.',
    },
  },
  eu: {
    offline: 'Konexiorik gabe',
    offlineSince: 'Konexiorik gabe – azken eguneratzea: {{time}}',
    updated: 'Eguneratua: {{age}}',
    saveFailed:
      'Ezin izan da gailu honetan gorde, eta aplikazioa ixtean galduko da.',
    feedbackUndelivered:
      'Ezin izan da zure mezua bidali. Gehiago › Iritziak atalean dago, berriro saiatzeko.',
    location: {
      denied: 'Ez dago kokapen-baimenik. Idatzi nondik abiatzen zaren.',
      switchedOff:
        'Kokapena desaktibatuta dago gailu honetan. Aktibatu, edo idatzi nondik abiatzen zaren.',
      noFix:
        'Ezin izan da zure kokapena aurkitu. Saiatu berriro, edo idatzi nondik abiatzen zaren.',
      coarse:
        'Zure kokapena gutxi gorabeherakoa da, eta geltokirako bidea bestelakoa izan daiteke. Idatzi helbide bat ordu zehatzak ikusteko.',
    },
  },
});
