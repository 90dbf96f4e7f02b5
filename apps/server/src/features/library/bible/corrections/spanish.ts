import type { Correction } from './correction';

const capernaum = { Capernaum: 'Cafarnaúm', Capernaúm: 'Cafarnaúm' };
const church = { asambleas: 'iglesias', asamblea: 'Iglesia' };
const capitalChurch = { iglesia: 'Iglesia' };
const sabbath = { 'día de reposo': 'sábado' };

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
      'EXO 17:3': { 'estaba muerta de sed': 'tenía sed' },
      'EXO 17:4': { 'me agarren a pedradas': 'me apedreen' },
      '2SA 11:4': { 'purificarse de su regla': 'purificarse de su impureza' },
      '1KI 19:4': { 'sintiéndose muy deprimido': 'abatido' },
      '1KI 21:5': { deprimido: 'abatido' },
      '2CH 36:14': { asquerosas: 'abominables' },
      '2CH 36:15': { 'le daba lástima su pueblo y su': 'se compadecía de su pueblo y de su' },
      'PSA 106:40': { coraje: 'ira' },
      'ISA 1:13': { asqueroso: 'abominable' },
      'ISA 62:12': { Codiciada: 'Buscada' },
      'EZK 36:17': { 'en su menstruación': 'en su período' },
      'MAT 1:25': { 'conoció sexualmente': 'conoció' },
      'MAT 3:4': { chapulines: 'saltamontes' },
      'MAT 4:10': { 'Quítate de encima': 'Apártate' },
      'MAT 7:26': { 'hombre tonto': 'hombre necio' },
      'MAT 21:35': { 'lo agarraron a pedradas': 'lo apedrearon' },
      'MAT 26:67': { cacheteaban: 'abofeteaban' },
      'MRK 6': { charola: 'bandeja' },
      'MRK 6:9': { huaraches: 'sandalias' },
      'MRK 14:36': { 'Por favor, aparta': 'Aparta' },
      'LUK 4:8': { 'Quítate de encima': 'Apártate' },
      'LUK 11:27': { 'que mamaste': 'que te amamantaron' },
      'LUK 13:32': { 'esa zorra': 'ese zorro' },
      '1CO 3:18': { 'se haga tonto': 'se haga necio' },
      '1CO 4:10': { 'somos tontos': 'somos necios' },
      'GAL 1:14': { fanático: 'celoso' },
    },
  },
  {
    reason: 'The Church prays and teaches with other words here.',
    changes: {
      DEU: sabbath,
      MAT: { ...capitalChurch, ...sabbath },
      'MAT 26:28': { 'del nuevo pacto': 'de la nueva alianza' },
      'MAT 28:19': { 'Padre, del Hijo': 'Padre y del Hijo' },
      MRK: sabbath,
      'MRK 14:24': { 'del nuevo pacto': 'de la nueva alianza' },
      LUK: sabbath,
      'LUK 1:28': { 'muy favorecida': 'llena de gracia' },
      'LUK 2:14': {
        'en la tierra la paz, la buena voluntad hacia los hombres':
          'y en la tierra paz a los hombres de buena voluntad',
      },
      'LUK 11:4': { 'no nos metas en': 'no nos dejes caer en' },
      'LUK 22:20': { 'el nuevo pacto': 'la nueva alianza' },
      JHN: { ...sabbath, Consejero: 'Paráclito' },
      'JHN 19:30': { '¡Se acabó!': '¡Todo está cumplido!' },
      ACT: capitalChurch,
      ROM: church,
      '1CO': church,
      '1CO 5:7': { ' en nuestro lugar': '' },
      '1CO 11:24': { 'es partido por': 'se entrega por' },
      '2CO': capitalChurch,
      GAL: capitalChurch,
      EPH: capitalChurch,
      PHP: capitalChurch,
      'COL 1': capitalChurch,
      '1TI': capitalChurch,
      JAS: capitalChurch,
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
  {
    reason: 'The sentence runs on into a verse that is not read.',
    changes: {
      'MRK 9:43': { 'inextinguible,': 'inextinguible.' },
      'MRK 9:45': { 'apagará,': 'apagará.' },
    },
  },
];
