// When a migration stores something new about a person, describe it here in both languages.
const en = {
  introduction: 'There is no advertising here, and nothing that follows you across apps or sites.',
  operator: 'Who is responsible',
  deleteAccount: 'Delete your account',
  sections: [
    {
      heading: 'Without an account',
      paragraphs: [
        'You can read times, readings, prayers and bulletins without signing in. Your parishes, starred prayers and reminders are then kept on your phone alone. These public pages set no cookie.',
        'Even when you are signed in, your novenas are kept on your phone alone, and what you check in an examination of conscience is never saved or sent.',
        'Your position, or the place that you type, is sent to the server to answer that one search. The server does not store or log it. It holds your network address briefly in memory, to limit floods of requests, and does not log that either.',
        'A report of wrong times is stored with its time, and with nothing about who sent it. Only the parish’s staff and the publisher can read it. It is erased 90 days after they have dealt with it.',
      ],
    },
    {
      heading: 'With an account',
      paragraphs: [
        'The server stores your email address, your phone number or both, your language, your name if you give one, and when the account was made. It stores your parishes, groups and starred prayers, when you added each, and how you want messages to arrive.',
        'It stores your sign-ins, when you last proved your email address, and the notification token and system of each phone on which you allow notifications. For each message sent to you, it stores whether it arrived and when you read it in the app.',
        'It records each time that you turn texts on or off, with your number, and that you texted STOP, unsubscribed or left a parish. A sign-in code is stored scrambled, with the address that it went to until it is used or cleared away. A scrambled fingerprint of the network that asked for it is kept for a day, to limit floods.',
        'An address that you change or remove is kept until it has been told so, even if you delete your account meanwhile. That takes moments, or up to four days if the notice cannot be sent. A scrambled fingerprint of it stays, so that no parish’s list brings it mail.',
      ],
    },
    {
      heading: 'If a parish has you on its list',
      paragraphs: [
        'A parish can enter or import its own contacts. Your name, email address, mobile number and groups are then stored, with how and when you came on to its list, so that it can write to you. A birth date in the list is used to leave children out, and is not stored. Each email has links to choose your groups and to unsubscribe.',
        'If you join on a parish’s page, its staff see the name and the email address or number that you give. The form itself is erased within two hours, finished or not. If you text its keyword, they see your number.',
        'Your choices are kept with your address even after you leave the list, so that no later list undoes them. So is the fact that you left a group or were removed from it, that mail cannot reach your address or was reported by you as spam, or that the parish’s records marked you as unsubscribed or deceased.',
      ],
    },
    {
      heading: 'If a Mass is offered for you',
      paragraphs: [
        'A Mass intention is stored as the parish typed it, until the parish clears it. Anyone can read it in the app and in the bulletin. It is left out of the parish’s web page and calendar feed, and search engines are asked not to list bulletins. To have a name removed, ask the parish.',
      ],
    },
    {
      heading: 'If you use texts',
      paragraphs: [
        'Mobile numbers and your consent to texts are not sold, and are not shared with third parties or affiliates for marketing or promotional purposes.',
        'If you answer a text, your words and your name are emailed to the parish, and to the group, that last texted you. Your number goes only to a parish that has it on its list. The server keeps that email until it is sent, for up to four days.',
        'The server keeps scrambled fingerprints of your number and your answers for a day, to limit automatic replies. A reply or confirmation is kept with your number until it is sent, for a day at most. The link in a long text is tied to your number, and works for 30 days.',
      ],
    },
    {
      heading: 'If you are on a parish’s staff',
      paragraphs: [
        'Your role, whether you have used or lost it, what you write and upload, and a log of your changes are stored for the parish. The office keeps your sign-in and unsaved drafts in your browser. Times, published bulletins and their photographs are public.',
        'If you say that you work at a parish, the publisher sees the name, position and phone number that you give, and your account’s addresses, and checks them with the parish. Your request is erased 90 days after it is answered. The parish’s admins see the email address under which you joined its staff, or your number if you had none. If you change it, they see the new one.',
      ],
    },
    {
      heading: 'Who else sees it',
      paragraphs: [
        'A parish’s staff see its list of contacts, which of them unsubscribed, cannot be emailed and why, or get its texts, who is in their groups or asks to join, and how their messages were delivered and read. A group’s leaders see the same of their group, by name only, and can add you to it. Staff see who leads a group and all that a leader sends.',
        'An email goes through a mail provider, a text through Twilio, and a notification through Expo and then Apple or Google. Each gets the message and where to deliver it. Reports of faults may go to Sentry, with the model and system of the phone but not your account. Whoever hosts the server may keep network logs and backups.',
      ],
    },
    {
      heading: 'Deleting it',
      paragraphs: [
        'Your account is kept until you delete it, in Profile or with the link below. That erases it at once, with your entries in parishes’ lists. A scrambled fingerprint of each address stays, so that you get no mail if a parish lists it again. One of each sign-in stays for up to 400 days, so that your other phones learn of the deletion and clear their reminders. What you wrote for a parish stays with the parish, no longer tied to you.',
        'Each message that was sent to you keeps its counts: that it had one more recipient, by which ways it went, whether it arrived and whether it was read. Who you were, when you read it and why it failed are erased.',
        'A backup made earlier still holds your account, for as long as that backup is kept. A fingerprint of the account’s random number also stays, so that the account can be erased again if a backup is restored.',
      ],
    },
  ],
};

const es: typeof en = {
  introduction: 'Aquí no hay publicidad, ni nada que le siga por otras aplicaciones o sitios.',
  operator: 'Quién es el responsable',
  deleteAccount: 'Eliminar su cuenta',
  sections: [
    {
      heading: 'Sin cuenta',
      paragraphs: [
        'Puede leer horarios, lecturas, oraciones y boletines sin iniciar sesión. Sus parroquias, oraciones favoritas y recordatorios se guardan entonces solo en su teléfono. Estas páginas públicas no usan cookies.',
        'Aunque inicie sesión, sus novenas se guardan solo en su teléfono, y lo que marca en un examen de conciencia nunca se guarda ni se envía.',
        'Su ubicación, o el lugar que escriba, se envía al servidor para responder a esa búsqueda. El servidor no la guarda ni la registra. Retiene brevemente en memoria su dirección de red, para limitar el exceso de solicitudes, y tampoco la registra.',
        'Un aviso de horarios incorrectos se guarda con su hora, y sin ningún dato de quien lo envió. Solo pueden leerlo el personal de la parroquia y la editorial. Se borra 90 días después de que lo atiendan.',
      ],
    },
    {
      heading: 'Con cuenta',
      paragraphs: [
        'El servidor guarda su correo electrónico, su teléfono o ambos, su idioma, su nombre si lo da y cuándo se creó la cuenta. Guarda sus parroquias, grupos y oraciones favoritas, cuándo los añadió y cómo desea recibir los mensajes.',
        'Guarda sus sesiones, cuándo confirmó su correo por última vez, y el identificador de notificaciones y el sistema de cada teléfono en el que las permita. De cada mensaje que se le envía, guarda si llegó y cuándo lo leyó en la aplicación.',
        'Registra cada vez que activa o desactiva los mensajes de texto, con su número, y si envió STOP, se dio de baja o dejó una parroquia. El código de acceso se guarda de forma ilegible, con la dirección a la que se envió hasta que se usa o se borra. Una huella ilegible de la red desde la que se pidió se guarda un día, para limitar el exceso de solicitudes.',
        'Una dirección que cambie o quite se conserva hasta que se le avisa, aunque entretanto elimine su cuenta. Son unos instantes, o hasta cuatro días si el aviso no se puede enviar. Queda una huella ilegible, para que ninguna lista parroquial le envíe correos.',
      ],
    },
    {
      heading: 'Si figura en la lista de una parroquia',
      paragraphs: [
        'Una parroquia puede anotar o importar sus contactos. Se guardan entonces su nombre, su correo, su celular y sus grupos, y cómo y cuándo llegó a la lista, para que la parroquia pueda escribirle. La fecha de nacimiento sirve para excluir a los menores y no se guarda. Cada correo lleva enlaces para elegir sus grupos y para darse de baja.',
        'Si se une desde la página de una parroquia, su personal ve el nombre y el correo o número que indique. El formulario se borra en un máximo de dos horas, lo haya terminado o no. Si envía su palabra clave por mensaje de texto, el personal ve su número.',
        'Sus preferencias se conservan con su dirección aunque deje la lista, para que ninguna lista posterior las deshaga. También se conserva que salió de un grupo o le quitaron de él, que el correo no llega a su dirección o usted lo marcó como spam, o que los registros de la parroquia indicaban una baja o un fallecimiento.',
      ],
    },
    {
      heading: 'Si se ofrece una Misa por usted',
      paragraphs: [
        'Una intención de Misa se guarda tal como la escribió la parroquia, hasta que esta la borre. Cualquiera puede leerla en la aplicación y en el boletín. No figura en la página web de la parroquia ni en su calendario de suscripción, y se pide a los buscadores que no muestren los boletines. Para retirar un nombre, pídalo a la parroquia.',
      ],
    },
    {
      heading: 'Si usa mensajes de texto',
      paragraphs: [
        'Los números de celular y su consentimiento para recibir mensajes de texto no se venden ni se comparten con terceros o afiliados con fines publicitarios o promocionales.',
        'Si responde a un mensaje de texto, sus palabras y su nombre se envían por correo a la parroquia, y al grupo, que le escribió por última vez. Su número solo llega a una parroquia que ya lo tiene en su lista. El servidor guarda ese correo hasta enviarlo, cuatro días como máximo.',
        'El servidor conserva un día huellas ilegibles de su número y de sus respuestas, para limitar las respuestas automáticas. Una respuesta o confirmación se guarda con su número hasta que se envía, un día como máximo. El enlace de un mensaje largo va ligado a su número y sirve durante 30 días.',
      ],
    },
    {
      heading: 'Si es del personal de una parroquia',
      paragraphs: [
        'Se guardan para la parroquia su función, si la ha usado o perdido, lo que escribe y sube, y un registro de sus cambios. La oficina guarda su sesión y sus borradores en su navegador. Los horarios, los boletines publicados y sus fotografías son públicos.',
        'Si indica que trabaja en una parroquia, la editorial ve el nombre, el cargo y el teléfono que usted da, y las direcciones de su cuenta, y los comprueba con la parroquia. Su solicitud se borra 90 días después de la respuesta. Los administradores de la parroquia ven el correo con el que usted se unió al personal, o su número si no tenía correo. Si lo cambia, ven el nuevo.',
      ],
    },
    {
      heading: 'Quién más lo ve',
      paragraphs: [
        'El personal de una parroquia ve su lista de contactos, cuáles se dieron de baja, no pueden recibir correo y por qué, o reciben sus mensajes de texto, quién está en sus grupos o pide unirse, y cómo se entregaron y leyeron sus mensajes. Los coordinadores de un grupo ven lo mismo de su grupo, solo por nombre, y pueden añadirle a él. El personal ve quién coordina un grupo y todo lo que envía.',
        'Un correo pasa por un proveedor de correo, un mensaje de texto por Twilio, y una notificación por Expo y luego por Apple o Google. Cada uno recibe el mensaje y su destino. Los informes de fallos pueden ir a Sentry, con el modelo y el sistema del teléfono, pero sin su cuenta. Quien aloja el servidor puede conservar registros de red y copias de seguridad.',
      ],
    },
    {
      heading: 'Cómo eliminarlo',
      paragraphs: [
        'Su cuenta se conserva hasta que la elimine, en Perfil o con el enlace de abajo. Se borra al instante, junto con sus datos en las listas de las parroquias. Queda una huella ilegible de cada dirección, para que no reciba correos si una parroquia vuelve a anotarla. Queda otra de cada sesión, hasta 400 días, para que sus otros teléfonos sepan de la eliminación y borren sus recordatorios. Lo que escribió para una parroquia se queda en ella, ya sin vínculo con usted.',
        'Cada mensaje que se le envió conserva sus cifras: que tuvo un destinatario más, por qué medios salió, si llegó y si se leyó. Se borra quién era usted, cuándo lo leyó y por qué falló.',
        'Una copia de seguridad anterior sigue conteniendo su cuenta mientras se conserve esa copia. Queda también una huella del número aleatorio de la cuenta, para poder borrarla de nuevo si se restaura una copia.',
      ],
    },
  ],
};

export const privacyWording = { en, es };
