import type { Catalogue } from '../en';

export const favorites: Catalogue['favorites'] = {
  all: 'Todas',
  allDetail: 'Todas sus parroquias favoritas juntas',
  star: 'Marcar como favorita: {{name}}, {{place}}',
  limit: 'Quite una para agregar otra',
  limitDetail: 'Puede tener {{limit}} parroquias favoritas.',
  switchParish: 'Elegir parroquia',
  showing: 'Cambiar de parroquia. Se muestra: {{name}}',
  findYours: 'Busque su parroquia',
  findYoursDetail: 'Marque una parroquia con la estrella para ver aquí su horario de Misas.',
  findAnother: 'Buscar otra parroquia',
  groups: {
    question: '¿Salir también de los grupos de {{name}}?',
    detail: 'Si sigue en alguno de sus grupos, seguirá recibiendo los mensajes de ese grupo.',
    stay: 'Seguir en los grupos',
    leave: 'Salir de los grupos',
  },
  choose: {
    title: 'Elegir favoritas',
    why: 'Entre este teléfono y su cuenta hay más de {{limit}} parroquias favoritas. Toque las que quiera conservar.',
    tally: 'Ha elegido {{kept}} de {{limit}}',
    keep: 'Conservar estas',
    waiting_one: 'Una de este teléfono no cupo',
    waiting_other: '{{count}} de este teléfono no cupieron',
  },
};
