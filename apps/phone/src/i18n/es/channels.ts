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
};
