import { guessCategory, plainTitle } from './guess-category';

/** What parishes call each language in a schedule, in lower case and without accents. */
export const languageWords = {
  en: 'english, eng, engl, ingles',
  es: 'spanish, span, spa, sp, espanol, esp, castellano, hispanic, hispana',
  la: 'latin, tlm, traditional latin, tridentine, extraordinary form, usus antiquior',
  vi: 'vietnamese, viet, vietnamita, tieng viet',
  pl: 'polish, pol, pl, polaco, polski, po polsku',
  ko: 'korean, coreano',
  tl: 'tagalog, filipino, tagalo',
  pt: 'portuguese, portugues, brazilian',
  fr: 'french, frances, francais',
  it: 'italian, italiano',
  zh: 'chinese, mandarin, cantonese, chino',
  ht: 'creole, haitian, haitian creole, french creole, kreyol, criollo',
  de: 'german, aleman, deutsch',
  ar: 'arabic, arabe',
  uk: 'ukrainian, ucraniano',
  ru: 'russian',
  hr: 'croatian',
  cs: 'czech',
  sk: 'slovak',
  sl: 'slovenian',
  sq: 'albanian',
  hu: 'hungarian',
  lt: 'lithuanian',
  id: 'indonesian',
  ja: 'japanese',
  my: 'burmese',
  km: 'khmer',
  lo: 'lao, laotian',
  ml: 'malayalam',
  ta: 'tamil',
  ig: 'igbo',
  sw: 'swahili',
  sm: 'samoan',
  to: 'tongan',
  hmn: 'hmong',
};

// Short abbreviations are left out, since in a title they may be anything.
const languages = Object.entries(languageWords).map(([code, names]) => {
  const inFull = names.split(', ').filter((name) => name.length > 3);

  return { code, sign: new RegExp(`\\b(${inFull.join('|')})\\b(?! american)`) };
});

const whomItIsFor = /\b(for|por|with|con|followed by)\b.*/;

/** The one language that a title gives its worship. A Mass that is called a Misa is in Spanish. */
export function guessLanguage(title: string): string | null {
  const plain = plainTitle(title).replace(whomItIsFor, '');
  if (guessCategory(title) === 'event' || /\bbilingu/.test(plain)) return null;

  const [named, another] = languages.filter(({ sign }) => sign.test(plain));
  if (another) return null;

  return named?.code ?? (/\bmisas?\b/.test(plain) ? 'es' : null);
}
