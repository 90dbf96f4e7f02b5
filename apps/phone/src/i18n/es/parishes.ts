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
  miles: '{{miles}} mi',
  detailTitle: 'Parroquia',
  weekAhead: 'Horarios de los próximos siete días',
  weekAheadInZone: 'Horarios de los próximos siete días, en {{zone}}',
  visit: 'Dirección y contacto',
  directionsTo: 'Cómo llegar a {{church}}',
  directions: 'Cómo llegar',
  call: 'Llamar',
  website: 'Sitio web',
  give: 'Donar en línea',
};
