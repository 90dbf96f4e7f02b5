import type { Catalogue } from '../en';

export const channels: Catalogue['channels'] = {
  push: 'Notificación',
  email: 'Correo',
  sms: 'SMS',
  notOffered: 'No se ofrece por ahora',
  pushDenied: 'Las notificaciones de esta aplicación están desactivadas.',
  openSettings: 'Abrir Ajustes',
  noEmail: 'Aún no tiene un correo electrónico',
  addEmail: 'Agregar un correo',
  verifyPhone: 'Verifique su teléfono',
  addPhone: 'Agregar un teléfono',
  smsStopped:
    'Usted respondió STOP. Para volver a recibir mensajes de texto, envíe START al número del que llegaban.',
  smsWithoutApp: 'Para quien no tiene la aplicación',
  costlyCharacters: 'Un SMS cuesta más si lleva alguno de estos caracteres: {{characters}}',
  offer: {
    title: 'Mensajes de texto',
    question_one: '¿Quiere mensajes de texto de su parroquia?',
    question_other: '¿Quiere mensajes de texto de sus parroquias?',
    why: 'Entérese de una cancelación o un cambio sin abrir la aplicación. Puede cambiarlo en Perfil.',
    accept: 'Sí, quiero recibirlos',
    decline: 'No, gracias',
    accepted: 'Se lo confirmaremos por texto',
  },
};
