import { defineTexts } from '../defineTexts';

export const privacy = defineTexts({
  en: {
    summary: {
      title: 'You are in control',
      text: 'No account, no adverts and no tracking. Whatever the app sends travels encrypted.',
    },
    recents: {
      clear: 'Clear recent searches',
      cleared: 'Recent searches cleared.',
    },
    erase: {
      action: 'Erase my data',
      question: 'Erase your data?',
      consequence:
        'The messages you sent from this app are deleted on the server. This device loses your favourites, searches, saved times, unsent messages and settings, except language and text size. It cannot be undone.',
      confirm: 'Erase',
      pending: {
        title: 'The server has yet to confirm',
        body: 'This device is wiped, but messages you sent may still be on the server. The app asks again whenever it is open and online, so keep it installed until then.',
      },
      done: {
        title: 'Your data has been erased',
        body: 'On this device and on the server. The app has a new random code.',
      },
      failed: {
        title: 'Your data could not be erased',
        body: 'This device’s storage did not respond. Reopen the app and try again.',
      },
    },
    device: {
      title: 'What stays on your device',
      text: 'Your settings, favourites and recent searches, the journey you last opened, the times and notices saved for offline use, and messages waiting to be sent.',
    },
    sent: {
      title: 'What is sent, and why',
      searches: {
        title: 'Searches, stops and lines',
        text: 'What you look up, favourites included, goes to the server so that it can give you the service you ask for. It keeps no record of that, or of your internet address.',
      },
      location: {
        title: 'Your location',
        text: 'Only with your permission, when you search from “My location”. It is rounded to about 10 metres and used to find that journey. It is never stored, here or on the server.',
      },
      feedback: {
        title: 'Messages you write',
        text: 'They are kept in the network’s legitimate interest in answering you and improving the service, with the date, any line or stop you chose, the app’s language and version, and a random code that lets you erase them.',
      },
      email: {
        title: 'Your e-mail',
        text: 'Only with your consent, to answer you. You can write without it, but you will get no reply.',
      },
    },
    camera: {
      title: 'The QR scanner',
      text: 'Codes are read on your device. No picture is kept or sent.',
      noReports: 'On this device, the scanner reports nothing to its maker.',
      mlKit:
        'On Android the scanner uses Google’s ML Kit, which sends Google metrics about the device, the app and the scanner’s use and performance, with an identifier of its own.',
    },
    owner: {
      title: 'Who runs this service',
      contact: 'It is responsible for your data. Contact: {{contact}}',
      howLong: 'For how long',
      retention_one:
        'A message and its e-mail are deleted after {{count}} day.',
      retention_other:
        'A message and its e-mail are deleted after {{count}} days.',
    },
    recipients: {
      title: 'Who may receive your data',
      none: 'The service passes your data on to nobody.',
      some: 'Only these, and always encrypted. To have a copy that they already hold deleted, write to the contact above.',
      feedback: 'Messages',
      email: 'E-mail',
      location: 'Location, in transit',
    },
    rights: {
      title: 'Your rights',
      text: 'You can ask to see, correct, erase or take away your data, to limit its use or to object to it, and you can withdraw your consent at any time. Write to the contact above and give this app’s code. No automated decision is made about you.',
      installId: 'This app’s random code',
      complain: 'Where to complain',
      namedAuthority: 'To the data protection authority: {{authority}}',
      anyAuthority: 'To the data protection authority where you live or work.',
    },
  },
  es: {
    summary: {
      title: 'Tú tienes el control',
      text: 'Sin cuenta, sin anuncios y sin rastreo. Todo lo que envía la aplicación viaja cifrado.',
    },
    recents: {
      clear: 'Borrar búsquedas recientes',
      cleared: 'Búsquedas recientes borradas.',
    },
    erase: {
      action: 'Eliminar mis datos',
      question: '¿Eliminar tus datos?',
      consequence:
        'Los mensajes que enviaste desde esta aplicación se eliminan del servidor. De este dispositivo se borran tus favoritos, búsquedas, horarios guardados, mensajes sin enviar y ajustes, salvo el idioma y el tamaño del texto. No se puede deshacer.',
      confirm: 'Eliminar',
      pending: {
        title: 'Falta la confirmación del servidor',
        body: 'Este dispositivo ya está limpio, pero los mensajes que enviaste pueden seguir en el servidor. La aplicación vuelve a pedirlo siempre que está abierta y con conexión: no la desinstales hasta entonces.',
      },
      done: {
        title: 'Tus datos se han eliminado',
        body: 'En este dispositivo y en el servidor. La aplicación tiene un nuevo código aleatorio.',
      },
      failed: {
        title: 'No se han podido eliminar tus datos',
        body: 'La memoria de este dispositivo no responde. Vuelve a abrir la aplicación e inténtalo de nuevo.',
      },
    },
    device: {
      title: 'Qué se queda en tu dispositivo',
      text: 'Tus ajustes, favoritos y búsquedas recientes, el último viaje que abriste, los horarios y avisos guardados para usarlos sin conexión y los mensajes pendientes de envío.',
    },
    sent: {
      title: 'Qué se envía y para qué',
      searches: {
        title: 'Búsquedas, paradas y líneas',
        text: 'Lo que consultas, favoritos incluidos, va al servidor para prestarte el servicio que pides. No guarda registro de ello ni de tu dirección de internet.',
      },
      location: {
        title: 'Tu ubicación',
        text: 'Solo con tu permiso, cuando buscas desde «Mi ubicación». Se redondea a unos 10 metros y se usa para encontrar ese viaje. Nunca se guarda, ni aquí ni en el servidor.',
      },
      feedback: {
        title: 'Los mensajes que escribes',
        text: 'Se conservan por el interés legítimo de la red en responderte y mejorar el servicio, con la fecha, la línea o parada que elijas, el idioma y la versión de la aplicación y un código aleatorio que te permite eliminarlos.',
      },
      email: {
        title: 'Tu correo',
        text: 'Solo con tu consentimiento, para responderte. Puedes escribir sin darlo, pero no recibirás respuesta.',
      },
    },
    camera: {
      title: 'El lector de QR',
      text: 'Los códigos se leen en tu dispositivo. No se guarda ni se envía ninguna imagen.',
      noReports:
        'En este dispositivo, el lector no envía nada a su fabricante.',
      mlKit:
        'En Android, el lector usa ML Kit de Google, que envía a Google métricas sobre el dispositivo, la aplicación y el uso y rendimiento del lector, con un identificador propio.',
    },
    owner: {
      title: 'Quién presta este servicio',
      contact: 'Es responsable de tus datos. Contacto: {{contact}}',
      howLong: 'Durante cuánto tiempo',
      retention_one:
        'Cada mensaje y su correo se eliminan al cabo de {{count}} día.',
      retention_other:
        'Cada mensaje y su correo se eliminan al cabo de {{count}} días.',
    },
    recipients: {
      title: 'Quién puede recibir tus datos',
      none: 'El servicio no comunica tus datos a nadie.',
      some: 'Solo estas entidades, y siempre cifrados. Para que se elimine una copia que ya tengan, escribe al contacto de arriba.',
      feedback: 'Mensajes',
      email: 'Correo',
      location: 'Ubicación, en tránsito',
    },
    rights: {
      title: 'Tus derechos',
      text: 'Puedes pedir ver, corregir, eliminar o llevarte tus datos, limitar su uso u oponerte a él, y puedes retirar tu consentimiento en cualquier momento. Escribe al contacto de arriba e indica el código de esta aplicación. No se toman decisiones automatizadas sobre ti.',
      installId: 'Código aleatorio de esta aplicación',
      complain: 'Dónde reclamar',
      namedAuthority: 'Ante la autoridad de protección de datos: {{authority}}',
      anyAuthority:
        'Ante la autoridad de protección de datos del lugar donde vives o trabajas.',
    },
  },
  eu: {
    summary: {
      title: 'Kontrola zurea da',
      text: 'Konturik, iragarkirik eta jarraipenik gabe. Aplikazioak bidaltzen duen guztia zifratuta doa.',
    },
    recents: {
      clear: 'Garbitu azken bilaketak',
      cleared: 'Azken bilaketak garbitu dira.',
    },
    erase: {
      action: 'Ezabatu nire datuak',
      question: 'Zure datuak ezabatu?',
      consequence:
        'Aplikazio honetatik bidali dituzun mezuak zerbitzaritik ezabatuko dira. Gailu honetatik gogokoak, bilaketak, gordetako ordutegiak, bidali gabeko mezuak eta ezarpenak kenduko dira, hizkuntza eta testuaren tamaina izan ezik. Ezin da desegin.',
      confirm: 'Ezabatu',
      pending: {
        title: 'Zerbitzariak ez du oraindik berretsi',
        body: 'Gailu hau garbi dago, baina bidalitako mezuak zerbitzarian egon daitezke oraindik. Aplikazioak berriro eskatzen du irekita eta konektatuta dagoen bakoitzean: ez desinstalatu ordura arte.',
      },
      done: {
        title: 'Zure datuak ezabatu dira',
        body: 'Gailu honetan eta zerbitzarian. Aplikazioak ausazko kode berria du.',
      },
      failed: {
        title: 'Ezin izan dira zure datuak ezabatu',
        body: 'Gailuaren memoriak ez du erantzun. Ireki aplikazioa berriro, eta saiatu beste behin.',
      },
    },
    device: {
      title: 'Zer geratzen den zure gailuan',
      text: 'Zure ezarpenak, gogokoak eta azken bilaketak, ireki duzun azken bidaia, konexiorik gabe erabiltzeko gordetako ordutegiak eta oharrak, eta bidaltzeko zain dauden mezuak.',
    },
    sent: {
      title: 'Zer bidaltzen den, eta zertarako',
      searches: {
        title: 'Bilaketak, geltokiak eta lineak',
        text: 'Kontsultatzen duzuna, gogokoak barne, zerbitzarira doa, eskatzen duzun zerbitzua emateko. Ez du horren erregistrorik gordetzen, ezta zure Interneteko helbidearena ere.',
      },
      location: {
        title: 'Zure kokapena',
        text: 'Zure baimenarekin soilik, «Nire kokapena» aukeratuta bilatzen duzunean. 10 metro ingurura biribiltzen da, eta bidaia hori aurkitzeko erabiltzen da. Ez da inoiz gordetzen, ez hemen, ez zerbitzarian.',
      },
      feedback: {
        title: 'Idazten dituzun mezuak',
        text: 'Sareak zuri erantzuteko eta zerbitzua hobetzeko duen interes legitimoagatik gordetzen dira, datu hauekin: data, aukeratutako linea edo geltokia, aplikazioaren hizkuntza eta bertsioa, eta mezuak ezabatzeko aukera ematen dizun ausazko kode bat.',
      },
      email: {
        title: 'Zure e-posta',
        text: 'Zure baimenarekin soilik, zuri erantzuteko. Eman gabe ere idatz dezakezu, baina ez duzu erantzunik jasoko.',
      },
    },
    camera: {
      title: 'QR irakurgailua',
      text: 'Kodeak zure gailuan irakurtzen dira. Ez da irudirik gordetzen, ez bidaltzen.',
      noReports:
        'Gailu honetan, irakurgailuak ez dio ezer bidaltzen bere egileari.',
      mlKit:
        'Android-en, irakurgailuak Google-ren ML Kit erabiltzen du. Horrek gailuari, aplikazioari eta irakurgailuaren erabilerari eta errendimenduari buruzko neurketak bidaltzen dizkio Google-ri, bere identifikatzaile batekin.',
    },
    owner: {
      title: 'Nork ematen duen zerbitzua',
      contact: 'Zure datuen arduraduna da. Harremanetarako: {{contact}}',
      howLong: 'Zenbat denboraz',
      retention_one:
        'Mezu bakoitza eta haren e-posta egun {{count}} igarota ezabatzen dira.',
      retention_other:
        'Mezu bakoitza eta haren e-posta {{count}} egun igarota ezabatzen dira.',
    },
    recipients: {
      title: 'Nork jaso ditzakeen zure datuak',
      none: 'Zerbitzuak ez dizkio zure datuak inori helarazten.',
      some: 'Hauek soilik, eta beti zifratuta. Dagoeneko duten kopia bat ezabatzeko, idatzi goiko helbidera.',
      feedback: 'Mezuak',
      email: 'E-posta',
      location: 'Kokapena, igarotzean',
    },
    rights: {
      title: 'Zure eskubideak',
      text: 'Zure datuak ikustea, zuzentzea, ezabatzea edo eramatea eska dezakezu, baita haien erabilera mugatu edo aurka egin ere, eta baimena edonoiz ken dezakezu. Idatzi goiko helbidera, eta eman aplikazio honen kodea. Ez da zuri buruzko erabaki automatizaturik hartzen.',
      installId: 'Aplikazio honen ausazko kodea',
      complain: 'Non erreklamatu',
      namedAuthority: 'Datuak babesteko agintaritzan: {{authority}}',
      anyAuthority:
        'Bizi zaren edo lan egiten duzun lekuko datuak babesteko agintaritzan.',
    },
  },
});
