import { defineTexts } from '../defineTexts';

export const about = defineTexts({
  en: {
    version: 'Version {{version}}',
    summary:
      'Badator is Basque for “here it comes”. It plans your bus journeys and shows waiting times and service notices.',
    data: 'Data',
    network: 'Network',
    timetable: 'Timetable',
    dataCredit: 'Source',
    credits: 'Credits',
    typeface: 'Typeface',
    typefaceCredit:
      'Atkinson Hyperlegible Next, by the Braille Institute. SIL Open Font License 1.1.',
    icons: 'Icons',
    iconsCredit: 'Ionicons, by Ionic. MIT Licence.',
  },
  es: {
    version: 'Versión {{version}}',
    summary:
      'Badator significa «ya viene» en euskera. Planifica tus viajes en autobús y te muestra los tiempos de espera y los avisos del servicio.',
    data: 'Datos',
    network: 'Red',
    timetable: 'Horarios',
    dataCredit: 'Fuente',
    credits: 'Créditos',
    typeface: 'Tipografía',
    typefaceCredit:
      'Atkinson Hyperlegible Next, del Braille Institute. Licencia SIL Open Font 1.1.',
    icons: 'Iconos',
    iconsCredit: 'Ionicons, de Ionic. Licencia MIT.',
  },
  eu: {
    version: '{{version}} bertsioa',
    summary:
      'Autobusa badator! Aplikazio honek zure bidaiak planifikatzen ditu, eta itxaronaldiak eta zerbitzuko oharrak erakusten dizkizu.',
    data: 'Datuak',
    network: 'Sarea',
    timetable: 'Ordutegiak',
    dataCredit: 'Iturria',
    credits: 'Kredituak',
    typeface: 'Letra-tipoa',
    typefaceCredit:
      'Atkinson Hyperlegible Next (Braille Institute). SIL Open Font 1.1 lizentzia.',
    icons: 'Ikonoak',
    iconsCredit: 'Ionicons (Ionic). MIT lizentzia.',
  },
});
