import { defineTexts } from '../defineTexts';

export const feedback = defineTexts({
  en: {
    type: 'Type',
    types: {
      question: 'Question',
      opinion: 'Opinion',
      suggestion: 'Suggestion',
    },
    message: {
      label: 'Message',
      placeholder: 'What would you like to tell us?',
      length: '{{length}} of {{max}} characters',
      tooShort: 'Write at least {{min}} characters.',
      tooLong: 'Too long: {{length}} characters, and the limit is {{max}}.',
    },
    subject: {
      title: 'Is it about a line or a stop?',
      none: 'Neither',
      line: 'A line',
      stop: 'A stop',
      findLine: 'Line number or name',
      findStop: 'Stop name or code',
      noLine: 'No line has that number or name.',
      remove: 'Remove {{name}}',
    },
    reply: 'Would you like a reply?',
    email: {
      label: 'Reply e-mail (optional)',
      hint: 'It is sent only if you tick the box below.',
      missing: 'Enter your e-mail, or untick the box below.',
      invalid: 'Enter an address like name@example.org.',
    },
    consent: 'I consent to my e-mail being kept to answer me',
    readers: {
      title: 'Who reads what you write',
      known: '{{controller}} reads it.',
      unknown:
        'Those who run this bus network, and anyone they name under Privacy.',
      opensPrivacy: 'Opens Privacy',
    },
    passedOn: {
      feedback: 'It may be passed on to: {{names}}',
      email: 'Your address may be passed on to: {{names}}',
    },
    notPassedOn: {
      feedback: 'It is passed on to nobody else.',
      email: 'Your address is passed on to nobody.',
    },
    send: 'Send',
    failed: {
      title: 'Could not be sent or saved',
      body: 'Your text is still here. Connect or free some space, and try again.',
    },
    delivery: {
      sent: { title: 'Message sent', body: 'Thank you. We have received it.' },
      sending: { title: 'Sending…', body: 'You don’t have to wait here.' },
      offline: {
        title: 'Message queued',
        body: 'It is saved on this device, and will be sent when the app is back online.',
      },
      retrying: {
        title: 'Message queued',
        body: 'The service can’t take it just now. It is saved on this device, and the app will try again shortly.',
      },
      givenUp: {
        title: 'Message not sent',
        body: 'Several attempts failed. It stays on this device until you retry or delete it.',
      },
    },
    done: 'Done',
    writeAnother: 'Write another',
    delete: {
      action: 'Delete',
      question: 'Delete this message without sending it?',
      confirm: 'Delete message',
    },
  },
  es: {
    type: 'Tipo',
    types: {
      question: 'Pregunta',
      opinion: 'Opinión',
      suggestion: 'Sugerencia',
    },
    message: {
      label: 'Mensaje',
      placeholder: '¿Qué quieres contarnos?',
      length: '{{length}} de {{max}} caracteres',
      tooShort: 'Escribe al menos {{min}} caracteres.',
      tooLong:
        'Demasiado largo: tiene {{length}} caracteres y el límite es {{max}}.',
    },
    subject: {
      title: '¿Es sobre una línea o una parada?',
      none: 'No',
      line: 'Una línea',
      stop: 'Una parada',
      findLine: 'Número o nombre de la línea',
      findStop: 'Nombre o código de la parada',
      noLine: 'Ninguna línea tiene ese número o nombre.',
      remove: 'Quitar {{name}}',
    },
    reply: '¿Quieres una respuesta?',
    email: {
      label: 'Correo para la respuesta (opcional)',
      hint: 'Solo se envía si marcas la casilla.',
      missing: 'Escribe tu correo o desmarca la casilla.',
      invalid: 'Escribe una dirección como nombre@example.org.',
    },
    consent: 'Acepto que se guarde mi correo para responderme',
    readers: {
      title: 'Quién lee lo que escribes',
      known: '{{controller}} lo lee.',
      unknown:
        'Quien gestiona esta red de autobuses y las entidades que indique en Privacidad.',
      opensPrivacy: 'Abre Privacidad',
    },
    passedOn: {
      feedback: 'Puede comunicarse a: {{names}}',
      email: 'Tu dirección puede comunicarse a: {{names}}',
    },
    notPassedOn: {
      feedback: 'No se comunica a nadie más.',
      email: 'Tu dirección no se comunica a nadie.',
    },
    send: 'Enviar',
    failed: {
      title: 'No se ha podido enviar ni guardar',
      body: 'Tu texto sigue aquí. Conéctate o libera espacio e inténtalo de nuevo.',
    },
    delivery: {
      sent: { title: 'Mensaje enviado', body: 'Gracias. Lo hemos recibido.' },
      sending: { title: 'Enviando…', body: 'No hace falta que esperes aquí.' },
      offline: {
        title: 'Mensaje en cola',
        body: 'Está guardado en este dispositivo y se enviará cuando la aplicación recupere la conexión.',
      },
      retrying: {
        title: 'Mensaje en cola',
        body: 'El servicio no puede recibirlo ahora. Está guardado en este dispositivo y la aplicación lo reintentará en breve.',
      },
      givenUp: {
        title: 'Mensaje no enviado',
        body: 'Han fallado varios intentos. Seguirá en este dispositivo hasta que lo reintentes o lo elimines.',
      },
    },
    done: 'Hecho',
    writeAnother: 'Escribir otro',
    delete: {
      action: 'Eliminar',
      question: '¿Eliminar este mensaje sin enviarlo?',
      confirm: 'Eliminar mensaje',
    },
  },
  eu: {
    type: 'Mota',
    types: {
      question: 'Galdera',
      opinion: 'Iritzia',
      suggestion: 'Iradokizuna',
    },
    message: {
      label: 'Mezua',
      placeholder: 'Zer esan nahi diguzu?',
      length: '{{length}} / {{max}} karaktere',
      tooShort: 'Idatzi gutxienez {{min}} karaktere.',
      tooLong: 'Luzeegia: {{length}} karaktere ditu, eta muga {{max}} da.',
    },
    subject: {
      title: 'Linea edo geltoki bati buruzkoa da?',
      none: 'Ez',
      line: 'Linea bat',
      stop: 'Geltoki bat',
      findLine: 'Linearen zenbakia edo izena',
      findStop: 'Geltokiaren izena edo kodea',
      noLine: 'Ez dago zenbaki edo izen hori duen linearik.',
      remove: 'Kendu {{name}}',
    },
    reply: 'Erantzuna jaso nahi duzu?',
    email: {
      label: 'Erantzuteko e-posta (aukerakoa)',
      hint: 'Laukia markatzen baduzu soilik bidaltzen da.',
      missing: 'Idatzi zure e-posta, edo kendu laukiko marka.',
      invalid: 'Idatzi honelako helbide bat: izena@example.org.',
    },
    consent: 'Onartzen dut nire e-posta gordetzea, niri erantzuteko',
    readers: {
      title: 'Nork irakurtzen du idatzitakoa',
      known: '{{controller}} erakundeak irakurtzen du.',
      unknown:
        'Autobus-sare honen kudeatzaileak, eta Pribatutasuna atalean aipatzen dituenek.',
      opensPrivacy: 'Pribatutasuna irekitzen du',
    },
    passedOn: {
      feedback: 'Hauei helaraz dakieke: {{names}}',
      email: 'Zure helbidea hauei helaraz dakieke: {{names}}',
    },
    notPassedOn: {
      feedback: 'Ez zaio beste inori helarazten.',
      email: 'Zure helbidea ez zaio inori helarazten.',
    },
    send: 'Bidali',
    failed: {
      title: 'Ezin izan da ez bidali ez gorde',
      body: 'Zure testua hemen dago oraindik. Konektatu edo egin lekua, eta saiatu berriro.',
    },
    delivery: {
      sent: { title: 'Mezua bidali da', body: 'Eskerrik asko. Jaso dugu.' },
      sending: { title: 'Bidaltzen…', body: 'Ez duzu hemen itxaron beharrik.' },
      offline: {
        title: 'Mezua ilaran dago',
        body: 'Gailu honetan gorde da, eta aplikazioak konexioa berreskuratzean bidaliko da.',
      },
      retrying: {
        title: 'Mezua ilaran dago',
        body: 'Zerbitzuak ezin du orain jaso. Gailu honetan gorde da, eta aplikazioa laster saiatuko da berriro.',
      },
      givenUp: {
        title: 'Mezua ez da bidali',
        body: 'Hainbat saiakerak huts egin dute. Gailu honetan egongo da berriro saiatu edo ezabatu arte.',
      },
    },
    done: 'Eginda',
    writeAnother: 'Idatzi beste bat',
    delete: {
      action: 'Ezabatu',
      question: 'Mezua bidali gabe ezabatu?',
      confirm: 'Ezabatu mezua',
    },
  },
});
