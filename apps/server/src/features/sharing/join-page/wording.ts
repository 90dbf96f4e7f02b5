import type { RefusalCode } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Invitation } from './invitation';

const en = {
  languageName: 'English',
  join: 'Join',
  invitation: 'Get the parish’s news, and hear when a Mass is cancelled. You need no app.',
  labels: {
    name: 'Your name',
    phone: 'Mobile number',
    email: 'Email address',
    agreesToTexts: 'Yes, send me texts from this parish',
  },
  mistakes: {
    name: 'Enter your name.',
    phone: 'Enter your mobile number, with its area code.',
    email: 'Enter an email address, like name@example.com.',
    agreesToTexts: 'Check this box to agree to texts.',
  },
  howToReach: 'How should the parish reach you?',
  by: { phone: 'By text', email: 'By email' },
  groups: 'Groups to join, if you like',
  moreGroups: (count: number) => `${count} more`,
  parishSees: 'The parish’s staff will see your name and the number or email that you give.',
  privacy: 'Privacy',
  sendCode: 'Send me a code',

  codeSentTo: 'We sent a code to',
  code: 'Six-digit code',
  noCode: 'No code yet?',
  codeAdvice: {
    phone: 'A text needs a signal, which can be weak inside a church.',
    email: 'It can take a minute. Look in your junk mail too.',
  },
  emailInstead: 'You can join by email instead.',
  resend: 'Send another code',
  resent: 'A code is on its way. It can take a minute.',
  alreadyJoined: 'You have joined already. There is nothing more to do.',
  changeDetails: 'Use another number or email',

  joined: 'You have joined',
  welcome: (name: string) => `Welcome, ${name}`,
  newsGoesTo: 'You have joined. The parish’s messages will go to',
  yourGroups: 'Your groups:',
  askedFor: (group: string) => `${group} (waiting for approval)`,
  stopped: (number = 'the number that you stopped') =>
    `This phone once replied STOP. To get texts again, text START to ${number}.`,
  getApp: 'Get the app',
  appOffers: 'Parish Community has the Mass times, the bulletin and each day’s readings.',
  signInWith: { phone: 'Sign in with the same number.', email: 'Sign in with the same email.' },
  appStore: 'App Store, for iPhone',
  googlePlay: 'Google Play, for Android',
  choices: 'Your choices',
  choicesDetail: 'Change your groups, or stop the messages',
  parishPage: 'See the parish’s page',

  obstacles: {
    closed: 'This parish has closed, and sends no more messages.',
    noStaff: 'This parish does not send messages here yet, so there is no list to join.',
    noCodes: 'Joining from this page is not available. Please ask at the parish office.',
  },
  unknownAddress: {
    title: 'We can’t find that parish',
    advice: 'Check the address against the card or the bulletin, and try again.',
  },
  expired: {
    title: 'This page has expired',
    advice: 'If you entered your code, you have joined. If not, open the parish’s address again.',
  },
};

const es: typeof en = {
  languageName: 'Español',
  join: 'Unirme',
  invitation: 'Reciba los avisos de la parroquia y sepa si se cancela una Misa, sin instalar nada.',
  labels: {
    name: 'Su nombre',
    phone: 'Número de celular',
    email: 'Correo electrónico',
    agreesToTexts: 'Sí, quiero mensajes de texto de esta parroquia',
  },
  mistakes: {
    name: 'Escriba su nombre.',
    phone: 'Escriba su número de celular, con el código de área.',
    email: 'Escriba un correo electrónico, como nombre@example.com.',
    agreesToTexts: 'Marque esta casilla para aceptar los mensajes de texto.',
  },
  howToReach: '¿Cómo quiere recibir los avisos?',
  by: { phone: 'Por texto', email: 'Por correo' },
  groups: 'Grupos a los que unirse, si lo desea',
  moreGroups: (count) => `${count} más`,
  parishSees: 'El personal de la parroquia verá su nombre y el número o correo que indique.',
  privacy: 'Privacidad',
  sendCode: 'Enviarme un código',

  codeSentTo: 'Enviamos un código a',
  code: 'Código de seis dígitos',
  noCode: '¿No llega el código?',
  codeAdvice: {
    phone: 'Un texto necesita señal, que puede ser débil en la iglesia.',
    email: 'Puede tardar un minuto. Revise también el correo no deseado.',
  },
  emailInstead: 'También puede unirse por correo.',
  resend: 'Enviar otro código',
  resent: 'Hay un código en camino. Puede tardar un minuto.',
  alreadyJoined: 'Ya se ha unido. No tiene que hacer nada más.',
  changeDetails: 'Usar otro número o correo',

  joined: 'Ya se ha unido',
  welcome: (name) => `Le damos la bienvenida, ${name}`,
  newsGoesTo: 'Ya se ha unido. Los mensajes de la parroquia llegarán a',
  yourGroups: 'Sus grupos:',
  askedFor: (group) => `${group} (pendiente de aprobación)`,
  stopped: (number = 'número que detuvo') =>
    `Este teléfono respondió STOP. Para volver a recibir textos, envíe START al ${number}.`,
  getApp: 'Descargue la aplicación',
  appOffers: 'Parish Community tiene los horarios de Misa, el boletín y las lecturas de cada día.',
  signInWith: {
    phone: 'Inicie sesión con el mismo número.',
    email: 'Inicie sesión con el mismo correo.',
  },
  appStore: 'App Store, para iPhone',
  googlePlay: 'Google Play, para Android',
  choices: 'Sus preferencias',
  choicesDetail: 'Cambie sus grupos o deje de recibir mensajes',
  parishPage: 'Ver la página de la parroquia',

  obstacles: {
    closed: 'Esta parroquia ha cerrado y ya no envía mensajes.',
    noStaff: 'Esta parroquia aún no envía mensajes por aquí, así que no hay lista a la que unirse.',
    noCodes: 'No es posible unirse desde esta página. Pregunte en la oficina parroquial.',
  },
  unknownAddress: {
    title: 'No encontramos esa parroquia',
    advice: 'Compare la dirección con la de la tarjeta o el boletín, e inténtelo de nuevo.',
  },
  expired: {
    title: 'Esta página ha caducado',
    advice:
      'Si escribió su código, ya se ha unido. Si no, abra de nuevo la dirección de la parroquia.',
  },
};

export const wording = { en, es };

const faults: Record<Language, Partial<Record<RefusalCode, string>> & { other: string }> = {
  en: {
    wrong_code: 'That code is not right. Check it and try again.',
    code_expired: 'That code no longer works. Send yourself another, below.',
    bad_phone: en.mistakes.phone,
    country_not_served: 'We cannot text numbers in that country.',
    address_refused: 'A code cannot be delivered there. Check the number or email.',
    too_often: 'Too many codes were asked for. Try again in ten minutes.',
    too_many_wrong_codes: 'Too many wrong codes were tried. Try again tomorrow.',
    too_many_codes_on_network: 'This network has asked for too many codes. Try with Wi-Fi off.',
    no_more_texts_today: 'We can text no more codes today.',
    too_large: 'The parish’s list is full. Please tell the parish office.',
    memberships_full: 'You are in too many groups. Go back and choose fewer.',
    other: 'That did not work just now. Try again in a moment.',
  },
  es: {
    wrong_code: 'Ese código no es correcto. Revíselo e inténtelo de nuevo.',
    code_expired: 'Ese código ya no sirve. Pida otro más abajo.',
    bad_phone: es.mistakes.phone,
    country_not_served: 'No podemos enviar textos a ese país.',
    address_refused: 'No se puede entregar un código ahí. Revise el número o el correo.',
    too_often: 'Se han pedido demasiados códigos. Inténtelo en diez minutos.',
    too_many_wrong_codes: 'Se han probado demasiados códigos incorrectos. Inténtelo mañana.',
    too_many_codes_on_network: 'Esta red ha pedido demasiados códigos. Inténtelo sin wifi.',
    no_more_texts_today: 'Hoy no podemos enviar más códigos por texto.',
    too_large: 'La lista de la parroquia está llena. Avise a la oficina parroquial.',
    memberships_full: 'Está en demasiados grupos. Vuelva atrás y elija menos.',
    other: 'No se pudo completar. Inténtelo de nuevo en un momento.',
  },
};

const faultsOfTextsOnly: RefusalCode[] = ['country_not_served', 'no_more_texts_today'];

export function describeFault(
  code: RefusalCode,
  invitation: Invitation,
  language: Language,
): string {
  const fault = faults[language][code] ?? faults[language].other;

  return faultsOfTextsOnly.includes(code) ? suggestingEmail(fault, invitation, language) : fault;
}

/** A server may be set up to send no mail, and then the advice stands alone. */
export function suggestingEmail(advice: string, { kinds }: Invitation, language: Language): string {
  return kinds.includes('email') ? `${advice} ${wording[language].emailInstead}` : advice;
}
