import type { Correction } from './correction';

const capernaum = { Capernaum: 'Cafarnaúm', Capernaúm: 'Cafarnaúm' };
const church = { asambleas: 'iglesias', asamblea: 'Iglesia' };
const capitalChurch = { iglesia: 'Iglesia' };

export const spanishCorrections: Correction[] = [
  {
    reason: 'A name is left in English, or is not the one that Catholics know.',
    changes: {
      MAT: capernaum,
      'MAT 1': { Jechoniah: 'Jeconías' },
      MRK: {
        Cafarnaún: 'Cafarnaúm',
        Dalmanutha: 'Dalmanuta',
        Gehenna: 'Gehena',
        Rabboni: 'Rabuní',
        Talitha: 'Talitá',
      },
      LUK: { ...capernaum, Elisabet: 'Isabel', Quirinius: 'Quirino', Jacobo: 'Santiago' },
      JHN: {
        ...capernaum,
        Gabbatha: 'Gábata',
        Rabboni: 'Rabuní',
        'mar de Tiberias': 'mar de Tiberíades',
      },
    },
  },
  {
    reason: 'A lector could not say this at the ambo.',
    changes: {
      'GEN 4:1': { 'tuvo relaciones con': 'se unió a' },
      'GEN 4:25': { 'tener relaciones con': 'unirse a' },
      'GEN 16:2': { 'ten relaciones con': 'únete a' },
      'GEN 16:4': { 'tuvo relaciones con': 'se unió a' },
      'EXO 17:4': { 'me agarren a pedradas': 'me apedreen' },
      '2SA 11:4': { 'purificarse de su regla': 'purificarse de su impureza' },
      'EZK 36:17': { 'en su menstruación': 'en su período' },
      'MAT 1:25': { 'conoció sexualmente': 'conoció' },
      'MAT 3:4': { chapulines: 'saltamontes' },
      'MAT 4:10': { 'Quítate de encima': 'Apártate' },
      'MAT 7:26': { 'hombre tonto': 'hombre necio' },
      'MAT 21:35': { 'lo agarraron a pedradas': 'lo apedrearon' },
      'MAT 26:67': { cacheteaban: 'abofeteaban' },
      'MRK 6': { charola: 'bandeja' },
      'MRK 6:9': { huaraches: 'sandalias' },
      'LUK 4:8': { 'Quítate de encima': 'Apártate' },
      'LUK 11:27': { 'que mamaste': 'que te amamantaron' },
      'LUK 13:32': { 'esa zorra': 'ese zorro' },
      '1CO 3:18': { 'se haga tonto': 'se haga necio' },
      '1CO 4:10': { 'somos tontos': 'somos necios' },
    },
  },
  {
    reason: 'The Church prays and teaches with other words here.',
    changes: {
      'MAT 16:18': capitalChurch,
      'LUK 1:28': { 'muy favorecida': 'llena de gracia' },
      'LUK 11:4': { 'no nos metas en': 'no nos dejes caer en' },
      JHN: { Consejero: 'Paráclito' },
      'JHN 19:30': { '¡Se acabó!': '¡Todo está cumplido!' },
      ROM: church,
      '1CO': church,
      EPH: capitalChurch,
      'COL 1': capitalChurch,
    },
  },
  {
    reason: 'Paul names an act, not an inclination.',
    changes: { '1CO 6:9': { 'los homosexuales': 'los hombres que se acuestan con hombres' } },
  },
  {
    reason: 'A speech lacks its opening mark.',
    changes: { 'ZEC 2:13': { '¡Que toda la': '“¡Que toda la' } },
  },
  {
    reason: 'The "Amén" that copyists added to a book is not read.',
    changes: {
      'MAT 28:20': { ' Amén.': '' },
      'MRK 16:20': { ' Amén.': '' },
      'LUK 24:53': { ' Amén.': '' },
      '2CO 13:14': { ' Amén.': '' },
    },
  },
];
