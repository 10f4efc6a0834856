import { defineTexts } from '../defineTexts';

export const scan = defineTexts({
  en: {
    hint: 'Point at the stop’s QR code',
    looking: 'Finding the stop…',
    found: 'Stop found: {{name}}',
    torch: 'Torch',
    notACode: {
      title: 'This is not a stop code.',
      body: 'A stop’s code has 1 to 6 digits.',
    },
    showSaved: 'Show saved times',
    showAgain: 'Show its times again',
    code: {
      label: 'Stop code',
      hint: 'The number on the stop’s sign.',
      submit: 'Show waiting times',
    },
    byName: {
      action: 'Find a stop by name',
      label: 'Stop name',
      hint: 'Add the town to narrow it down.',
    },
    camera: {
      unasked: {
        title: 'Allow the camera',
        body: 'It only reads the stop’s QR code. No picture is kept or sent.',
      },
      denied: {
        title: 'Camera access is off',
        body: 'Scanning needs permission to use the camera. Allow it, or type the code below.',
      },
      missing: {
        title: 'No camera found',
        body: 'Type the code below to see the same waiting times.',
      },
      failed: {
        title: 'The camera is not working',
        body: 'Another app may be using it. Try again, or type the code below.',
      },
    },
    openSettings: 'Open settings',
    browserSettings: {
      title: 'Allow the camera in your browser',
      body: 'Tap the icon beside this page’s address, open its permissions, and allow the camera.',
    },
  },
  es: {
    hint: 'Apunta al código QR de la parada',
    looking: 'Buscando la parada…',
    found: 'Parada encontrada: {{name}}',
    torch: 'Linterna',
    notACode: {
      title: 'Esto no es un código de parada.',
      body: 'El código de una parada tiene de 1 a 6 cifras.',
    },
    showSaved: 'Ver los horarios guardados',
    showAgain: 'Volver a ver sus tiempos',
    code: {
      label: 'Código de parada',
      hint: 'El número que figura en el poste.',
      submit: 'Ver los tiempos de espera',
    },
    byName: {
      action: 'Buscar parada por nombre',
      label: 'Nombre de la parada',
      hint: 'Añade el municipio para afinar.',
    },
    camera: {
      unasked: {
        title: 'Permite usar la cámara',
        body: 'Solo lee el código QR de la parada. No se guarda ni se envía ninguna imagen.',
      },
      denied: {
        title: 'Sin acceso a la cámara',
        body: 'Para escanear hace falta el permiso de la cámara. Actívalo o escribe el código abajo.',
      },
      missing: {
        title: 'No se encuentra la cámara',
        body: 'Escribe el código abajo para ver los mismos tiempos de espera.',
      },
      failed: {
        title: 'La cámara no funciona',
        body: 'Puede que otra aplicación la esté usando. Reinténtalo o escribe el código abajo.',
      },
    },
    openSettings: 'Abrir ajustes',
    browserSettings: {
      title: 'Permite la cámara en el navegador',
      body: 'Toca el icono junto a la dirección de esta página, abre sus permisos y permite la cámara.',
    },
  },
  eu: {
    hint: 'Zuzendu geltokiko QR kodera',
    looking: 'Geltokia bilatzen…',
    found: 'Geltokia aurkitu da: {{name}}',
    torch: 'Linterna',
    notACode: {
      title: 'Hau ez da geltoki-kode bat.',
      body: 'Geltokien kodeek 1 eta 6 zifra artean dituzte.',
    },
    showSaved: 'Ikusi gordetako orduak',
    showAgain: 'Ikusi berriro bere denborak',
    code: {
      label: 'Geltokiaren kodea',
      hint: 'Geltokiko seinalean ageri den zenbakia.',
      submit: 'Ikusi itxaronaldiak',
    },
    byName: {
      action: 'Bilatu geltokia izenez',
      label: 'Geltokiaren izena',
      hint: 'Gehitu udalerria bilaketa zehazteko.',
    },
    camera: {
      unasked: {
        title: 'Baimendu kamera',
        body: 'Geltokiko QR kodea baino ez du irakurtzen. Ez da irudirik gordetzen, ezta bidaltzen ere.',
      },
      denied: {
        title: 'Kamerak ez du baimenik',
        body: 'Eskaneatzeko, kameraren baimena behar da. Eman baimena, edo idatzi kodea behean.',
      },
      missing: {
        title: 'Ez da kamerarik aurkitu',
        body: 'Idatzi kodea behean, itxaronaldi berak ikusteko.',
      },
      failed: {
        title: 'Kamera ez dabil',
        body: 'Baliteke beste aplikazio bat erabiltzen aritzea. Saiatu berriro, edo idatzi kodea behean.',
      },
    },
    openSettings: 'Ireki ezarpenak',
    browserSettings: {
      title: 'Baimendu kamera nabigatzailean',
      body: 'Sakatu orri honen helbidearen ondoko ikonoa, ireki baimenak eta baimendu kamera.',
    },
  },
});
