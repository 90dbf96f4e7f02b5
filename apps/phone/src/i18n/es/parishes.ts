import type { Catalogue } from '../en';

export const parishes: Catalogue['parishes'] = {
  finderTitle: 'Buscar parroquia',
  searchLabel: 'Nombre, ciudad o código postal',
  nearMe: 'Cerca de mí',
  locationDenied: 'Busque por ciudad o código postal',
  allowLocation: 'Permitir la ubicación en Ajustes',
  locationUnavailable: 'No se encontró su ubicación. Busque por ciudad o código postal.',
  searchHint: 'Busque su parroquia y toque su estrella para tenerla en Inicio.',
  searchTooShort: 'Escriba al menos {{count}} caracteres.',
  noResults: 'No se encontró ninguna parroquia. Pruebe con su ciudad o código postal.',
  nearestTo: 'Las más cercanas a {{place}}',
  partialMatches: 'Ninguna parroquia coincide con todas las palabras. Estas son las más parecidas.',
  otherChurchFound: 'Incluye {{name}}, {{place}}',
  miles: '{{miles}}\u00A0mi',
  detailTitle: 'Parroquia',
  weekAhead: 'Horarios de los próximos siete días',
  weekAheadInZone: 'Horarios de los próximos siete días, en {{zone}}',
  visit: 'Dirección y contacto',
  directionsTo: 'Cómo llegar a {{church}}',
  directions: 'Cómo llegar',
  call: 'Llamar',
  website: 'Sitio web',
  give: 'Donar en línea',
  closedByName: '{{name}} cerró y ya no tiene Misas ni eventos.',
  closedForStaff:
    'Esta parroquia figura como cerrada, así que no aparece en las búsquedas ni se muestran sus horarios. Si es un error, pida a los responsables de la aplicación que la reabran.',
  closed: 'Esta parroquia ha cerrado y ya no tiene Misas ni eventos.',
  findAnother: 'Buscar otra parroquia',
  keepTimes: 'Guarde estos horarios',
  subscribe: 'Suscribirse',
  subscribeDetail:
    'Véalos en su propio calendario. Un cambio puede tardar un día en aparecer allí.',
  subscribeOnComputer: {
    title: 'Google Calendar requiere una computadora',
    steps:
      'Abra el enlace en una computadora y elija Agregar. Luego, en su teléfono, active la sincronización del nuevo calendario en los ajustes de Google Calendar.',
    send: 'Enviarme el enlace',
  },
  share: 'Compartir',
  shareDetail: 'Envíe un enlace que se abre con o sin la aplicación.',
  timesAt: 'Horarios de Misa de {{parish}}',
};
