import { languageWords } from '@parish/contract';
import type { Terms } from './meaning';

export const languageTerms: Terms[] = [
  ...Object.entries(languageWords).map(([code, names]): Terms => [
    names,
    { kind: 'language', code },
  ]),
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
