import type { Catalogue } from '../en';

export const messages: Catalogue['messages'] = {
  title: 'Mensajes',
  detailTitle: 'Mensaje',
  pushChannel: 'Mensajes de la parroquia',
  signIn: 'Inicie sesión para recibir los mensajes de sus parroquias y grupos.',
  none: 'Aún no hay mensajes. Aquí se guardará lo que envíen sus parroquias y grupos.',
  noneFrom: 'Aún no hay mensajes de {{name}}.',
  browseGroups: 'Ver los grupos',
  all: 'Todos',
  withUnread: '{{name}} ({{unread}})',
  unread: 'Sin leer',
  unreadCount_one: '{{count}} mensaje sin leer',
  unreadCount_other: '{{count}} mensajes sin leer',
  tabWithUnread: 'Mensajes, {{unread}} sin leer',
};
