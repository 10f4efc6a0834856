import { defineTexts } from '../defineTexts';

/** `$t(…)` quotes a control by its own text, so that the two cannot drift apart. */
export const help = defineTexts({
  en: {
    planning: {
      title: 'Planning a journey',
      ends: 'Tap “$t(plan:whereTo)” and pick an origin and a destination from the suggestions. Each can be a stop, a town or an address. “$t(plan:location.name)” starts from where you are, and asks for permission only when you tap it.',
      when: 'Choose “$t(plan:mode.now)”, “$t(plan:mode.departAt)” or “$t(plan:mode.arriveBy)”, up to {{days}} days ahead, then tap “$t(plan:search)”. Times are always the network’s local time.',
      results:
        'You get up to {{journeys}} journeys, and “$t(journey:earlier)” and “$t(journey:later)” find more. Tap one to see each walk, bus and wait. Walking times are estimates, so allow a little extra.',
      offline:
        'Searching needs a connection. The journey you opened last stays on the first screen until it ends, even offline.',
    },
    favourites: {
      title: 'Favourites',
      add: 'Tap the star on a stop or a line to save it. You can keep {{favourites}} stops and {{favourites}} lines. They are stored only on this device.',
      stops:
        'A favourite stop shows its next two buses, in $t(common:screens.Favourites) and on the first screen.',
      lines:
        'A favourite line shows its next bus in each direction: from one of your favourite stops if it calls there, and otherwise from its first stop.',
      arrange:
        'Swipe a favourite to the left to delete it; “$t(favourites:undo)” brings it back. Drag its handle to change the order. “$t(favourites:edit)” gives you buttons for both.',
    },
    scan: {
      title: 'Scanning a stop’s QR code',
      camera:
        'Open $t(common:screens.Scan) and point the camera at the QR code on the stop. Its waiting times open at once. Without a camera, type the stop’s code or find it by name on the same screen.',
      board:
        'You see the buses of the next {{minutes}} minutes, refreshed every 30 seconds. If there are none, you see when the next one is.',
      live: '“$t(journey:source.realtime)” is a live prediction for that bus. “$t(journey:source.scheduled)” is the time in the timetable. A cancelled bus stays on the list, and says so.',
      offline:
        'Offline, a stop that you have opened before shows its saved times in grey, with the time of the last update. They may have changed since.',
    },
    notices: {
      title: 'Notices',
      list: '$t(common:screens.Notices) lists incidents, special services, fare changes and other alerts. Filter them at the top, and tap one to read it in full.',
      dates:
        'A notice that has yet to start is marked “$t(notices:upcoming)”. One that has ended disappears.',
      mark: 'While a line has an incident, it carries a warning triangle and the word “$t(notices:category.incident)”. Open the line to read what is happening.',
      alerts:
        'In $t(common:screens.More) › $t(common:screens.Settings), choose which kinds of new notice to be told about, or only those about your favourite lines. If this build delivers no notifications, it says so there.',
    },
    languages: {
      title: 'Languages',
      change:
        'Badator speaks Spanish, Basque and English. Change the language in $t(common:screens.More) › $t(common:screens.Settings). It applies at once and is remembered.',
      fallback:
        'A notice that has not been translated into your language appears in Spanish. Stops and lines keep the names that the network gives them.',
      size: 'Text follows your device’s text size. To enlarge it further, choose “$t(settings:largerText)” on the same screen.',
    },
  },
  es: {
    planning: {
      title: 'Planificar un viaje',
      ends: 'Toca «$t(plan:whereTo)» y elige el origen y el destino entre las sugerencias. Pueden ser paradas, municipios o direcciones. Con «$t(plan:location.name)» sales de donde estás; el permiso solo se pide cuando tocas esa opción.',
      when: 'Elige «$t(plan:mode.now)», «$t(plan:mode.departAt)» o «$t(plan:mode.arriveBy)», con hasta {{days}} días de antelación, y toca «$t(plan:search)». Las horas son siempre las locales de la red.',
      results:
        'Verás hasta {{journeys}} viajes; con «$t(journey:earlier)» y «$t(journey:later)» encontrarás más. Toca uno para ver cada tramo a pie, autobús y espera. Los tiempos a pie son aproximados, así que sal con algo de margen.',
      offline:
        'Para buscar hace falta conexión. El último viaje que abras queda en la pantalla de inicio hasta que termine, incluso sin conexión.',
    },
    favourites: {
      title: 'Favoritos',
      add: 'Toca la estrella de una parada o de una línea para guardarla. Puedes tener {{favourites}} paradas y {{favourites}} líneas. Solo se guardan en este dispositivo.',
      stops:
        'Cada parada favorita muestra sus dos próximos autobuses, en $t(common:screens.Favourites) y en la pantalla de inicio.',
      lines:
        'Cada línea favorita muestra su próximo autobús en cada sentido: desde una de tus paradas favoritas, si pasa por ella, y si no, desde la cabecera.',
      arrange:
        'Desliza un favorito a la izquierda para eliminarlo; con «$t(favourites:undo)» lo recuperas. Arrastra su tirador para cambiar el orden. Con «$t(favourites:edit)» puedes hacer ambas cosas con botones.',
    },
    scan: {
      title: 'Escanear el código QR de una parada',
      camera:
        'Abre $t(common:screens.Scan) y apunta con la cámara al código QR de la parada. Sus tiempos de espera se abren al instante. Sin cámara, escribe el código de la parada o búscala por su nombre en esa misma pantalla.',
      board:
        'Verás los autobuses de los próximos {{minutes}} minutos, actualizados cada 30 segundos. Si no hay ninguno, verás cuándo pasa el siguiente.',
      live: '«$t(journey:source.realtime)» es una previsión en directo para ese autobús. «$t(journey:source.scheduled)» es la hora que figura en el horario. Un autobús cancelado sigue en la lista, con esa indicación.',
      offline:
        'Sin conexión, las paradas que ya hayas abierto muestran en gris los horarios guardados y la hora de la última actualización. Pueden haber cambiado desde entonces.',
    },
    notices: {
      title: 'Avisos',
      list: 'En $t(common:screens.Notices) están las incidencias, los servicios especiales, los cambios de tarifas y otras alertas. Fíltralos en la parte superior y toca uno para leerlo entero.',
      dates:
        'Los avisos que aún no han empezado llevan la etiqueta «$t(notices:upcoming)». Los que han terminado desaparecen.',
      mark: 'Mientras una línea tiene una incidencia, lleva un triángulo de advertencia y la palabra «$t(notices:category.incident)». Abre la línea para saber qué ocurre.',
      alerts:
        'En $t(common:screens.More) › $t(common:screens.Settings) puedes elegir qué tipos de aviso se te notifican, o recibir solo los de tus líneas favoritas. Si esta versión no envía notificaciones, allí se indica.',
    },
    languages: {
      title: 'Idiomas',
      change:
        'Badator está en español, euskera e inglés. Cambia el idioma en $t(common:screens.More) › $t(common:screens.Settings). Se aplica al momento y queda guardado.',
      fallback:
        'Si un aviso no está traducido a tu idioma, aparece en español. Las paradas y las líneas conservan el nombre que les da la red.',
      size: 'El texto sigue el tamaño de letra de tu dispositivo. Para agrandarlo más, elige «$t(settings:largerText)» en esa misma pantalla.',
    },
  },
  eu: {
    planning: {
      title: 'Bidaia bat planifikatzea',
      ends: 'Sakatu «$t(plan:whereTo)» eta aukeratu abiapuntua eta helmuga iradokizunen artean. Geltokiak, udalerriak edo helbideak izan daitezke. «$t(plan:location.name)» aukerarekin zauden lekutik abiatuko zara; hori sakatzean bakarrik eskatzen da baimena.',
      when: 'Aukeratu «$t(plan:mode.now)», «$t(plan:mode.departAt)» edo «$t(plan:mode.arriveBy)», gehienez {{days}} egun lehenago, eta sakatu «$t(plan:search)». Orduak sarearen tokiko orduak dira beti.',
      results:
        'Gehienez {{journeys}} bidaia ikusiko dituzu; gehiago aurkitzeko, sakatu «$t(journey:earlier)» edo «$t(journey:later)». Sakatu bidaia bat oinezko tarteak, autobusak eta itxaronaldiak ikusteko. Oinezko denborak gutxi gorabeherakoak dira; beraz, irten apur bat lehenago.',
      offline:
        'Bilatzeko konexioa behar da. Ireki duzun azken bidaia hasierako pantailan geratzen da amaitu arte, baita konexiorik gabe ere.',
    },
    favourites: {
      title: 'Gogokoak',
      add: 'Geltoki edo linea bat gordetzeko, sakatu haren izarra. {{favourites}} geltoki eta {{favourites}} linea izan ditzakezu. Gailu honetan bakarrik gordetzen dira.',
      stops:
        'Gogoko geltoki bakoitzak hurrengo bi autobusak erakusten ditu, $t(common:screens.Favourites) fitxan eta hasierako pantailan.',
      lines:
        'Gogoko linea bakoitzak noranzko bakoitzeko hurrengo autobusa erakusten du: zure gogoko geltoki batetik, handik igarotzen bada, eta bestela, lehen geltokitik.',
      arrange:
        'Gogoko bat ezabatzeko, irristatu ezkerrera; berreskuratzeko, sakatu «$t(favourites:undo)». Ordena aldatzeko, arrastatu heldulekua. «$t(favourites:edit)» sakatuta, botoiekin egin ditzakezu biak.',
    },
    scan: {
      title: 'Geltokiko QR kodea eskaneatzea',
      camera:
        'Ireki $t(common:screens.Scan) fitxa eta zuzendu kamera geltokiko QR kodera. Itxaronaldiak berehala irekiko dira. Kamerarik ez baduzu, idatzi geltokiaren kodea edo bilatu izenaren arabera, pantaila horretan bertan.',
      board:
        'Hurrengo {{minutes}} minutuetako autobusak ikusiko dituzu, 30 segundoan behin eguneratuta. Bat ere ez badago, hurrengoa noiz datorren ikusiko duzu.',
      live: '«$t(journey:source.realtime)» autobus horren zuzeneko aurreikuspena da. «$t(journey:source.scheduled)», berriz, ordutegian ageri den ordua. Bertan behera utzitako autobusak zerrendan geratzen dira, hala adierazita.',
      offline:
        'Konexiorik gabe, lehenago ireki dituzun geltokiek grisez erakusten dituzte gordetako orduak, azken eguneratzearen orduarekin. Baliteke harrezkero aldatu izana.',
    },
    notices: {
      title: 'Oharrak',
      list: '$t(common:screens.Notices) fitxan daude gorabeherak, zerbitzu bereziak, tarifa-aldaketak eta bestelako alertak. Iragazi goiko aldean, eta sakatu bat osorik irakurtzeko.',
      dates:
        'Oraindik hasi ez diren oharrek «$t(notices:upcoming)» etiketa dute. Amaitutakoak desagertu egiten dira.',
      mark: 'Linea batek gorabeheraren bat duen bitartean, arrisku-triangelua eta «$t(notices:category.incident)» hitza ageri dira haren ondoan. Ireki linea, zer gertatzen den jakiteko.',
      alerts:
        '$t(common:screens.More) › $t(common:screens.Settings) atalean aukeratu zer ohar motaren berri jaso nahi duzun, edo zure gogoko lineetakoak soilik. Bertsio honek jakinarazpenik bidaltzen ez badu, han bertan adierazten da.',
    },
    languages: {
      title: 'Hizkuntzak',
      change:
        'Badator gaztelaniaz, euskaraz eta ingelesez dago. Aldatu hizkuntza $t(common:screens.More) › $t(common:screens.Settings) atalean. Berehala aplikatzen da, eta gordeta geratzen da.',
      fallback:
        'Ohar bat zure hizkuntzara itzulita ez badago, gaztelaniaz agertzen da. Geltokiek eta lineek sareak emandako izenak dituzte.',
      size: 'Testuak zure gailuaren letra-tamainari jarraitzen dio. Gehiago handitzeko, aukeratu «$t(settings:largerText)» pantaila horretan bertan.',
    },
  },
});
