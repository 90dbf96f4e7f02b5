import type { Language } from '../../vocabulary';
import type { MysterySet } from './mysteries';

const english = [
  'First',
  'Second',
  'Third',
  'Fourth',
  'Fifth',
  'Sixth',
  'Seventh',
  'Eighth',
  'Ninth',
  'Tenth',
  'Eleventh',
  'Twelfth',
  'Thirteenth',
  'Fourteenth',
];
const masculine = ['Primer', 'Segundo', 'Tercer', 'Cuarto', 'Quinto'];
const feminine = [
  'Primera',
  'Segunda',
  'Tercera',
  'Cuarta',
  'Quinta',
  'Sexta',
  'Séptima',
  'Octava',
  'Novena',
  'Décima',
  'Undécima',
  'Duodécima',
  'Decimotercera',
  'Decimocuarta',
];

const adjectives: Record<MysterySet, Record<Language, string>> = {
  joyful: { en: 'Joyful', es: 'gozoso' },
  luminous: { en: 'Luminous', es: 'luminoso' },
  sorrowful: { en: 'Sorrowful', es: 'doloroso' },
  glorious: { en: 'Glorious', es: 'glorioso' },
};

const en = {
  chaplet: 'The Chaplet of Divine Mercy',
  stations: 'The Way of the Cross',
  opening: 'Opening Prayers',
  closing: 'Closing Prayers',
  mysteries: (set: MysterySet) => `The ${adjectives[set].en} Mysteries`,
  mystery: (set: MysterySet, index: number) => `${english[index]} ${adjectives[set].en} Mystery`,
  decade: (index: number) => `${english[index]} Decade`,
  station: (index: number) => `${english[index]} Station`,
};

const es: typeof en = {
  chaplet: 'Coronilla de la Divina Misericordia',
  stations: 'El camino de la cruz',
  opening: 'Oraciones iniciales',
  closing: 'Oraciones finales',
  mysteries: (set) => `Misterios ${adjectives[set].es}s`,
  mystery: (set, index) => `${masculine[index]} misterio ${adjectives[set].es}`,
  decade: (index) => `${feminine[index]} decena`,
  station: (index) => `${feminine[index]} estación`,
};

/** What the devotions and their parts are called. */
export const names = { en, es };
