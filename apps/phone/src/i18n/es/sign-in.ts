import type { Catalogue } from '../en';

export const signIn: Catalogue['signIn'] = {
  title: 'Iniciar sesión',
  why: 'Inicie sesión para unirse a grupos y recibir noticias de su parroquia. No hay contraseña: le enviamos un código.',
  email: {
    label: 'Correo electrónico',
    invalid: 'Escriba un correo, como nombre@example.org.',
    send: 'Recibir código por correo',
    off: 'Los códigos por correo no están disponibles.',
    instead: 'Usar mi correo',
    check: 'Revise su correo',
    change: 'Cambiar el correo',
  },
  phone: {
    label: 'Número de celular',
    invalid: 'Escriba un número de celular con su código de área.',
    send: 'Recibir código por texto',
    off: 'Los códigos por mensaje de texto no están disponibles.',
    instead: 'Usar mi teléfono',
    check: 'Revise sus mensajes de texto',
    change: 'Cambiar el número',
  },
  textRates: 'Pueden aplicarse tarifas de mensajes y datos.',
  codeSent: 'Enviamos un código de seis dígitos a {{address}}. Sirve por diez minutos.',
  name: {
    label: 'Su nombre (opcional)',
    why: '¿Es su primera vez? El personal de la parroquia conoce a los miembros de un grupo solo por su nombre.',
    notSaved: 'Su nombre no se guardó. Agréguelo en Perfil.',
  },
  code: 'Código de seis dígitos',
  codeInvalid: 'Escriba los seis dígitos.',
  confirm: 'Continuar',
  resend: 'Enviar otro código',
  resent: 'Código nuevo enviado',
  done: 'Sesión iniciada',
  link: {
    spent: 'Este enlace venció o ya se usó.',
    askAgain: 'Pedir otro código',
    switchQuestion: 'Ya inició sesión como {{address}}. ¿Cerrarla y usar este enlace?',
    switch: 'Cambiar de cuenta',
    stay: 'Seguir en esta cuenta',
  },
};
