import { defineTexts } from '../defineTexts';

/** What each entry of the More tab leads to. */
export const more = defineTexts({
  en: {
    Lines: 'Every line and its stops',
    Feedback: 'Questions, opinions and suggestions',
    Help: 'How the app works',
    Settings: 'Language, text size and notifications',
    Privacy: 'Your data and who receives it',
    About: 'Version and credits',
  },
  es: {
    Lines: 'Todas las líneas y sus paradas',
    Feedback: 'Preguntas, opiniones y sugerencias',
    Help: 'Cómo funciona la aplicación',
    Settings: 'Idioma, tamaño del texto y notificaciones',
    Privacy: 'Tus datos y quién los recibe',
    About: 'Versión y créditos',
  },
  eu: {
    Lines: 'Linea guztiak eta haien geltokiak',
    Feedback: 'Galderak, iritziak eta iradokizunak',
    Help: 'Nola dabilen aplikazioa',
    Settings: 'Hizkuntza, testuaren tamaina eta jakinarazpenak',
    Privacy: 'Zure datuak eta nork jasotzen dituen',
    About: 'Bertsioa eta kredituak',
  },
});
