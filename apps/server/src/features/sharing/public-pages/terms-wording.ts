const en = {
  title: 'Text message terms',
  introduction: 'Parish Community sends texts for the parishes and groups that you choose.',
  operator: 'Who runs it, and can help',
  readPrivacy: 'Read the privacy page',
  sections: [
    {
      heading: 'What you get',
      paragraphs: [
        'News and notices, such as a cancelled class or a change in Mass times. Each parish decides when to write, so message frequency varies.',
        'We charge nothing. Message and data rates may apply. Carriers are not liable for delayed or undelivered messages.',
      ],
    },
    {
      heading: 'How texts start',
      paragraphs: [
        'Only you can start them: by texting a parish’s keyword, or by choosing texts on its join page, on the page of your choices or in the app. We confirm it by text. You never have to agree to texts in order to use anything else.',
        'If you join by keyword or on the join page, the parish’s staff can see your number. We do not sell mobile numbers or share them for marketing.',
      ],
    },
    {
      heading: 'How to stop',
      paragraphs: [
        'Reply STOP to end the texts of every parish. You get one reply that says so, and then no more. Reply START to have them again. Sign-in codes that you ask for come from another number, and still arrive.',
        'Reply LEAVE to end the texts of just one parish and its groups.',
      ],
    },
    {
      heading: 'Help',
      paragraphs: [
        'Reply HELP at any time. Other replies are emailed to the parish that last texted you. If it is urgent, phone instead. If you give up your number, reply STOP first.',
      ],
    },
  ],
};

const es: typeof en = {
  title: 'Condiciones de los mensajes de texto',
  introduction:
    'Parish Community envía mensajes de texto de las parroquias y grupos que usted elija.',
  operator: 'Quién lo gestiona y puede ayudarle',
  readPrivacy: 'Leer la página de privacidad',
  sections: [
    {
      heading: 'Qué recibe',
      paragraphs: [
        'Noticias y avisos, como una clase cancelada o un cambio en el horario de Misas. Cada parroquia decide cuándo escribe, así que la frecuencia varía.',
        'No cobramos nada. Pueden aplicarse tarifas de mensajes y datos. Las compañías telefónicas no responden por los mensajes que se retrasen o no lleguen.',
      ],
    },
    {
      heading: 'Cómo empiezan',
      paragraphs: [
        'Solo usted puede activarlos: enviando la palabra clave de una parroquia, o eligiendo mensajes de texto en su página para unirse, en la página de sus preferencias o en la aplicación. Se lo confirmamos por texto. Nunca tiene que aceptarlos para usar lo demás.',
        'Si se une con la palabra clave o en la página para unirse, el personal de la parroquia puede ver su número. No vendemos números de celular ni los compartimos con fines publicitarios.',
      ],
    },
    {
      heading: 'Cómo cancelarlos',
      paragraphs: [
        'Responda STOP o ALTO para cancelar los mensajes de todas las parroquias. Recibirá una respuesta que lo confirma, y ninguno más. Responda START para volver a recibirlos. Los códigos de acceso que pida salen de otro número y le seguirán llegando.',
        'Responda SALIR para cancelar solo los de una parroquia y sus grupos.',
      ],
    },
    {
      heading: 'Ayuda',
      paragraphs: [
        'Responda HELP o AYUDA cuando quiera. Las demás respuestas se envían por correo a la última parroquia que le escribió. Si es urgente, llame. Si va a dejar su número, responda antes STOP.',
      ],
    },
  ],
};

export const termsWording = { en, es };
