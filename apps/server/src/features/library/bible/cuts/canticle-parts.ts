import type { Cuts } from './cut';

/** The part verses of canticles, which are sung without the story around them ("Mary said"). */
export const canticleParts: Cuts = {
  'Ex 15:1': { en: 'I will sing to …', es: 'Le cantaré al Señor …' },
  'Ex 15:1bc': { en: 'I will sing to …', es: 'Le cantaré al Señor …' },
  'Dt 32:4ab': { en: '… ways are just', es: '… caminos son justos' },
  'Dt 32:27ab': { en: '… should judge wrongly', es: '… no juzgasen mal' },
  'Dt 32:27cd': {
    en: '[They would say, “]Our hand … all this.[”]',
    es: '[Ellos dirían: “]Nuestra mano … todo esto[”.]',
  },
  'Dt 32:35cd': {
    en: 'the day of their … rushes at them.',
    es: 'se acerca el día … sobre ellos[.]',
  },
  'Dt 32:36ab': { en: '… on his servants', es: '… de sus siervos' },
  'Dt 32:39abcd': { en: '… and I heal', es: '… Hiero y curo' },
  '1 Sm 2:1': { en: 'My heart exults …', es: '¡Mi corazón se alegra …' },
  '1 Sm 2:8abcd': { en: '… throne of glory', es: '… trono de honor' },
  '1 Chr 29:10bcd': { en: 'You are blessed …', es: '¡Bendito seas para …' },
  '1 Chr 29:11ab': { en: '… earth is yours', es: '… tierra te pertenece' },
  '1 Chr 29:11abc': { en: '… earth is yours', es: '… tierra te pertenece' },
  '1 Chr 29:11d': { en: 'Yours is the kingdom …', es: 'Tuyo es el reino …' },
  '1 Chr 29:12a': { en: '… come from you', es: 'Las riquezas … vienen de ti' },
  '1 Chr 29:12bcd': { en: 'you rule over all …', es: '[¡Tú] eres el rey de todo …' },
  'Tb 13:4a': { en: '… his greatness, there', es: '[Proclamen allí] su grandeza' },
  'Tb 13:6': {
    en: 'See what he will … everlasting King',
    es: '[Miren] lo que va a hacer … Rey eterno',
  },
  'Tb 13:7': { en: 'I give him thanks in …', es: 'Yo le doy gracias …' },
  'Jdt 13:18': { en: 'Blessed are you … and the earth', es: 'Hija, que el Dios … y la tierra' },
  'Jdt 13:18bcde': { en: 'Blessed are you … and the earth', es: 'Hija, que el Dios … y la tierra' },
  'Is 12:2': { en: '… become my salvation.', es: '… él es mi salvación[.]' },
  'Is 12:4': { en: 'Give thanks to …', es: '¡Den gracias al Señor …' },
  'Is 12:4bcd': { en: 'Give thanks to …', es: '¡Den gracias al Señor …' },
  'Is 38:12abcd': { en: '… from the loom', es: '… hilo del telar' },
  'Jer 31:12ab': { en: '… goodness of the LORD', es: '… bienes del Señor' },
  'Jer 31:12abcd': { en: '… of the herd', es: '… de las vacas' },
  'Jon 2:3': { en: 'I called because …', es: 'En mi angustia …' },
  'Lk 1:46': { en: 'My soul magnifies …', es: 'Mi alma engrandece …' },
  'Lk 1:70': { en: 'as he spoke … from of old', es: 'como habló por … la antigüedad' },
};
