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
  soonest: 'Lo más pronto',
  occasion: { sunday: 'Este domingo', 'holy-day': 'Día de precepto' },
  anyLanguage: 'Cualquier idioma',
  within: 'Hasta {{miles}} mi',
  hint: 'Escriba una ciudad o un código postal para ver sus horarios.',
  near: 'Cerca de {{place}}',
  whichPlace: '¿Cuál de estos lugares?',
  unknownPlace: 'No se encontró ese lugar. Pruebe con un código postal o una ciudad más grande.',
  nothingFound: 'No se encontraron horarios. Pruebe con más distancia o con otras opciones.',
  triduum:
    'Durante el Triduo no se celebran las Misas habituales. El Viernes Santo no hay Misa, y en su lugar aparece la celebración de la Pasión del Señor.',
  usualTimesOnly: 'Horario habitual, sin confirmar para esta celebración',
  vigil: 'Vigilia',
};
