import type { Catalogue } from '../en';

export const messages: Catalogue['messages'] = {
  title: 'Mensajes',
  detailTitle: 'Mensaje',
  pushChannel: 'Mensajes de la parroquia',
  signIn: 'Inicie sesión para recibir los mensajes de sus parroquias y grupos.',
  none: 'Aún no hay mensajes. Aquí se guardará lo que envíen sus parroquias y grupos.',
  noneFrom: 'Aún no hay mensajes de {{name}}.',
  browseGroups: 'Ver los grupos',
  reply: 'Responder por correo',
  replySubject: 'Re: {{title}}',
  noMailApp: 'No hay una aplicación de correo',
  writeFromElsewhere: 'Escriba a {{addresses}} desde donde lea su correo.',
  shareAddress: 'Copiar o compartir',
  all: 'Todos',
  withUnread: '{{name}} ({{unread}})',
  unread: 'Sin leer',
  unreadCount_one: '{{count}} mensaje sin leer',
  unreadCount_other: '{{count}} mensajes sin leer',
  tabWithUnread: 'Mensajes, {{unread}} sin leer',
};
