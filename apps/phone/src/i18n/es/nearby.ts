import type { Catalogue } from '../en';

export const nearby: Catalogue['nearby'] = {
  title: {
    mass: 'Misas cerca de mí',
    confession: 'Confesión cerca de mí',
    adoration: 'Adoración cerca de mí',
  },
  linkDetail: 'También confesión y adoración',
  placeLabel: 'Ciudad o código postal',
  myPosition: 'Mi ubicación',
  useMyPosition: 'Usar mi ubicación',
  filters: 'Filtros',
  filtersInUse: 'Filtros ({{inUse}})',
  soonest: 'Lo más pronto',
  occasion: { sunday: 'Este domingo', 'holy-day': 'Día de precepto' },
  anyLanguage: 'Cualquier idioma',
  within: 'Hasta {{miles}} mi',
  hint: 'Escriba una ciudad o un código postal para ver sus horarios.',
  near: 'Cerca de {{place}}',
  whichPlace: '¿Cuál de estos lugares?',
  unknownPlace: 'No se encontró ese lugar. Pruebe con un código postal o una ciudad más grande.',
  nothingFound: 'No se encontraron horarios. Pruebe con más distancia o con otras opciones.',
  whyEmpty: {
    'no-churches': 'No conocemos ninguna iglesia a menos de {{miles}} millas.',
    'no-times':
      'Hay iglesias a menos de {{miles}} millas, pero no tenemos estos horarios de ninguna.',
    language: 'A menos de {{miles}} millas solo conocemos horarios en otros idiomas.',
    days: 'A menos de {{miles}} millas solo conocemos horarios de otros días.',
    triduum:
      'Durante el Triduo no se celebran las Misas habituales, y ninguna iglesia a menos de {{miles}} millas ha publicado otras.',
    cancelled: 'A menos de {{miles}} millas se cancelaron todos los horarios de estos días.',
  },
  showAnyLanguage: 'Ver todos los idiomas',
  showSoonest: 'Ver lo más pronto',
  searchWithin: 'Buscar hasta {{miles}} millas',
  askAParish: 'Buscar una parroquia para preguntar',
  triduum:
    'Durante el Triduo no se celebran las Misas habituales. El Viernes Santo no hay Misa, y en su lugar aparece la celebración de la Pasión del Señor.',
  vigil: 'Vigilia',
};
