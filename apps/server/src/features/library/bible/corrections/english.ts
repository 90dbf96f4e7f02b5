import type { Correction } from './correction';

const church = { assembly: 'Church', assemblies: 'churches' };

export const englishCorrections: Correction[] = [
  {
    reason: 'A lector could not say this at the ambo.',
    changes: {
      '1KI 21:21': { 'everyone who urinates against a wall': 'every male' },
      'MAT 1:25': { 'know her sexually': 'know her' },
    },
  },
  {
    reason: 'This Bible says "assembly" wherever the New Testament speaks of the Church.',
    changes: {
      MAT: church,
      'ACT 2': church,
      'ACT 8': church,
      'ACT 9': church,
      'ACT 11': church,
      'ACT 12': church,
      'ACT 13': church,
      'ACT 14': church,
      'ACT 15': church,
      'ACT 16': church,
      'ACT 20': church,
      ROM: church,
      '1CO': church,
      '2CO': church,
      GAL: church,
      EPH: church,
      PHP: church,
      COL: church,
      '1TH': church,
      '2TH': church,
      '1TI': church,
      JAS: church,
      '3JN': church,
      REV: church,
    },
  },
  {
    reason: 'The Church prays and teaches with other words here.',
    changes: {
      'LUK 1:28': { 'Rejoice, you highly favored one': 'Hail, full of grace' },
      JHN: { Counselor: 'Advocate' },
      '1PE 3:15': { 'sanctify the Lord God': 'sanctify Christ as Lord' },
      '1JN 2:1': { 'a Counselor': 'an Advocate' },
    },
  },
  {
    reason: 'Paul names an act, not an inclination.',
    changes: { '1CO 6:9': { 'nor homosexuals': 'nor men who lie with men' } },
  },
  {
    reason: 'The "Amen" that copyists added to a book is not read.',
    changes: {
      'MAT 28:20': { ' Amen.': '' },
      'MRK 16:20': { ' Amen.': '' },
      'LUK 24:53': { ' Amen.': '' },
      '2CO 13:14': { ' Amen.': '' },
    },
  },
  {
    reason: 'The marks do not show where a speech starts and ends.',
    changes: {
      'ISA 35:4': { 'and save you.': 'and save you.”' },
      'JER 26:18': { '“‘Zion': 'Zion' },
      'EZK 36:24': { '“‘“For': 'For' },
      'EZK 37:24': { '“‘“My': 'My' },
      'DAG 6:26': { '“for he is': 'for he is' },
      'DAG 13:40': { 'testify these things.': 'testify these things.”' },
      'MAT 6:9': { '“‘Our Father': '‘Our Father' },
    },
  },
  {
    reason: 'A lector would stumble over this word.',
    changes: {
      'WIS 2:23': { everlastingness: 'eternity' },
      'DAG 13:54': { 'companying together': 'together', mastick: 'mastic' },
      'MAT 27:46': { 'lima sabachthani': 'lema sabachthani' },
    },
  },
];
