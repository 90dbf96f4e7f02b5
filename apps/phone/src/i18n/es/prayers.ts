import type { Catalogue } from '../en';

export const prayers: Catalogue['prayers'] = {
  detailTitle: 'Oración',
  search: 'Buscar oraciones',
  searchHint: 'Nombre, necesidad o frase',
  noneFound: 'Ninguna oración tiene esas palabras. Pruebe con su nombre o con una frase.',
  all: 'Todas las oraciones',
  ways: 'Formas de orar',
  views: { alphabet: 'De la A a la Z', occasions: 'Por ocasión' },
  occasionTitle: 'Oraciones',
  count_one: '{{count}} oración',
  count_other: '{{count}} oraciones',
  inLatin: 'En latín',
  traditional: 'Tradicional',
  starred: 'Destacadas',
  noneStarred: 'Toque la estrella de una oración para tenerla aquí, a la mano.',
  star: 'Destacar {{title}}',
  starredPrayer: '{{title}}, destacada',
  share: 'Compartir {{title}}',
  missing: 'Esta oración no está en el devocionario.',
};
