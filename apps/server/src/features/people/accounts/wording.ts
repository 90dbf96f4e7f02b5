import type { RefusalCode } from '@parish/contract';

type Faults = Partial<Record<RefusalCode, string>>;

const faultsInEnglish: Faults = {
  bad_input: 'That is not an email address or a phone number.',
  bad_phone: 'That is not an email address or a phone number.',
  country_not_served: 'We cannot send texts to that country. Use your email address.',
  address_refused: 'A code cannot be delivered there. Check what you typed.',
  channel_off: 'We cannot send a code that way. Try the other, or delete your account in the app.',
  too_often: 'There have been too many tries. Try again later.',
  too_many_wrong_codes: 'Too many wrong codes were tried, so codes are locked for up to 24 hours.',
  too_many_codes_on_network:
    'Too many codes were asked for on this network today. Switch between Wi-Fi and mobile data, or try again tomorrow.',
  no_more_texts_today: 'We can send no more codes by text today. Use email, or try again tomorrow.',
  wrong_code: 'That code is not right. Check it and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
};

const en = {
  title: 'Delete your Parish Community account',
  introduction: 'We will send you a code, to make sure that the account is yours.',
  address: 'Email address or mobile number',
  sendCode: 'Send code',
  codeSent: 'We have sent you a code. It works for ten minutes.',
  code: 'Six-digit code',
  continue: 'Continue',
  startAgain: 'Ask for a new code',
  warning:
    'This erases your name, email address, phone number, favorites, starred prayers, groups and inbox at once. It cannot be undone. Anything that you wrote as parish staff stays, under the name of the parish.',
  onlyAdmin: 'Deleting your account would leave no admin at:',
  appointAnother:
    'First appoint another admin, under Staff in the web office. Afterwards, only the app’s publisher can.',
  confirm: 'Delete my account',
  keep: 'Keep my account',
  deleted: 'Your account has been deleted.',
  noAccount: 'There is no account with that address, so there was nothing to delete.',
  faults: faultsInEnglish,
  otherFault: 'That did not work just now. Try again.',
};

const es: typeof en = {
  title: 'Elimine su cuenta de Parish Community',
  introduction: 'Le enviaremos un código para comprobar que la cuenta es suya.',
  address: 'Correo electrónico o número de celular',
  sendCode: 'Enviar código',
  codeSent: 'Le hemos enviado un código. Sirve durante diez minutos.',
  code: 'Código de seis dígitos',
  continue: 'Continuar',
  startAgain: 'Pedir otro código',
  warning:
    'Esto borra de inmediato su nombre, correo, teléfono, parroquias y oraciones favoritas, grupos y mensajes. No se puede deshacer. Lo que haya escrito como personal de una parroquia se conserva a nombre de la parroquia.',
  onlyAdmin: 'Si elimina su cuenta, no quedará ningún administrador en:',
  appointAnother:
    'Primero nombre a otro administrador, en la sección «Staff» de la oficina web. Después, solo podrá hacerlo la editorial de la aplicación.',
  confirm: 'Eliminar mi cuenta',
  keep: 'Conservar mi cuenta',
  deleted: 'Su cuenta ha sido eliminada.',
  noAccount: 'No hay ninguna cuenta con esa dirección, así que no había nada que eliminar.',
  faults: {
    bad_input: 'Eso no es un correo electrónico ni un número de teléfono.',
    bad_phone: 'Eso no es un correo electrónico ni un número de teléfono.',
    country_not_served: 'No podemos enviar mensajes de texto a ese país. Use su correo.',
    address_refused: 'No se puede entregar un código allí. Revise lo que escribió.',
    channel_off: 'No podemos enviar un código por ese medio. Use el otro, o la aplicación.',
    too_often: 'Ha habido demasiados intentos. Inténtelo más tarde.',
    too_many_wrong_codes:
      'Hubo demasiados códigos incorrectos, así que no se aceptarán más durante un máximo de 24 horas.',
    too_many_codes_on_network:
      'Hoy se han pedido demasiados códigos desde esta red. Cambie entre wifi y datos móviles, o inténtelo mañana.',
    no_more_texts_today:
      'Hoy no podemos enviar más códigos por texto. Use su correo o inténtelo mañana.',
    wrong_code: 'Ese código no es correcto. Revíselo e inténtelo de nuevo.',
    code_expired: 'Ese código ha caducado. Pida otro.',
  },
  otherFault: 'No funcionó en este momento. Inténtelo de nuevo.',
};

export const wording = { en, es };

export type Words = typeof en;
