import type { Terms } from './meaning';

export const namesByCode = {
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

export const languageTerms: Terms[] = [
  ...Object.entries(namesByCode).map(([code, names]): Terms => [names, { kind: 'language', code }]),
  ['bilingual, bi lingual, trilingual, multilingual, bilingue', { kind: 'language', code: null }],
];

export const placeTerms: Terms[] = [
  // How the names of churches begin.
  [
    `st, sts, ss, ste, saint, saints, our lady, our ladys, our mother, our savior, our saviour, holy,
    most holy, holy rosary church, our lady of the rosary, sacred, most sacred, immaculate, blessed,
    most blessed, christ, corpus christi, good shepherd, queen, mary, mother, divine, precious blood,
    most precious, all saints, all souls, assumption, annunciation, ascension, nativity,
    resurrection, transfiguration, epiphany, visitation, incarnation, notre dame, san, santa, santo,
    nuestra senora, sagrado, sagrada, inmaculada, inmaculado, cristo, holy rosary parish,
    holy rosary catholic, guardian, prince of peace, little flower`,
    { kind: 'patron' },
  ],
  [
    `church, parish, chapel, cathedral, basilica, shrine, oratory, mission, hall, center, centre,
    gym, auditorium, cafeteria, crypt, grotto, sanctuary, convent, monastery, abbey, friary, rectory,
    campus, cemetery, hospital, nursing home, home, manor, assisted living, senior living, iglesia,
    parroquia, templo, capilla, catedral, santuario, oratorio, mision, salon, centro, gimnasio,
    gruta, convento, asilo, daily mass chapel, daily chapel, day chapel, weekday chapel`,
    { kind: 'building' },
  ],
];
