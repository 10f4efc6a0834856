import { defineTexts } from '../defineTexts';

export const settings = defineTexts({
  en: {
    language: 'Language',
    textSize: 'Text size',
    systemText: 'Same as the system',
    largerText: 'Larger',
    notifications: 'Notifications',
    pushEnabled: 'Tell me about new notices',
    favouritesOnly: 'Favourite lines only',
    favouritesOnlyHint:
      'Every notice about your favourite lines, instead of the kinds above.',
    noFavouriteLines: 'You have no favourite lines yet. Star one to get these.',
    noDelivery: 'This build of the app delivers no notifications.',
    noDeliveryHint:
      'Your choices are saved, and every notice is in the Notices tab.',
  },
  es: {
    language: 'Idioma',
    textSize: 'Tamaño del texto',
    systemText: 'Igual que el sistema',
    largerText: 'Más grande',
    notifications: 'Notificaciones',
    pushEnabled: 'Notificarme los avisos nuevos',
    favouritesOnly: 'Solo líneas favoritas',
    favouritesOnlyHint:
      'Todos los avisos de tus líneas favoritas, en lugar de los tipos de arriba.',
    noFavouriteLines:
      'Aún no tienes líneas favoritas. Marca una con la estrella para recibir sus avisos.',
    noDelivery: 'Esta versión de la aplicación no envía notificaciones.',
    noDeliveryHint:
      'Tus preferencias se guardan y todos los avisos están en la pestaña Avisos.',
  },
  eu: {
    language: 'Hizkuntza',
    textSize: 'Testuaren tamaina',
    systemText: 'Sistemarena',
    largerText: 'Handiagoa',
    notifications: 'Jakinarazpenak',
    pushEnabled: 'Jakinarazi ohar berriak',
    favouritesOnly: 'Gogoko lineak soilik',
    favouritesOnlyHint:
      'Zure gogoko lineetako ohar guztiak, goiko moten ordez.',
    noFavouriteLines:
      'Oraindik ez duzu gogoko linearik. Markatu bat izarrarekin, haren oharrak jasotzeko.',
    noDelivery: 'Aplikazioaren bertsio honek ez du jakinarazpenik bidaltzen.',
    noDeliveryHint:
      'Zure aukerak gorde egiten dira, eta ohar guztiak Oharrak fitxan daude.',
  },
});
