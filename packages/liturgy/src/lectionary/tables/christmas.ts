import type { Celebrations, Readings } from '../table-types';

export const christmasCelebrations: Celebrations = {
  nativity_of_the_lord: {
    first: 'Is 52:7-10',
    psalm: { citation: 'Ps 98:1, 2-3a, 3b-4, 5-6', response: 'Ps 98:3c' },
    second: 'Heb 1:1-6',
    gospel: ['Jn 1:1-18', { citation: 'Jn 1:1-5, 9-14', shorterForm: true }],
  },
  holy_family_of_jesus_mary_and_joseph: {
    A: {
      first: 'Sir 3:2-6, 12-14',
      psalm: { citation: 'Ps 128:1-2, 3, 4-5', response: 'cf. Ps 128:1' },
      second: ['Col 3:12-21', { citation: 'Col 3:12-17', shorterForm: true }],
      acclamation: 'Col 3:15a, 16a',
      gospel: 'Mt 2:13-15, 19-23',
    },
    B: {
      first: ['Sir 3:2-6, 12-14', 'Gn 15:1-6; 21:1-3'],
      psalm: [
        { citation: 'Ps 128:1-2, 3, 4-5', response: 'cf. Ps 128:1' },
        { citation: 'Ps 105:1-2, 3-4, 5-6, 8-9', response: 'Ps 105:7a, 8a' },
      ],
      second: [
        'Col 3:12-21',
        { citation: 'Col 3:12-17', shorterForm: true },
        'Heb 11:8, 11-12, 17-19',
      ],
      acclamation: ['Col 3:15a, 16a', 'Heb 1:1-2'],
      gospel: ['Lk 2:22-40', { citation: 'Lk 2:22, 39-40', shorterForm: true }],
    },
    C: {
      first: ['Sir 3:2-6, 12-14', '1 Sm 1:20-22, 24-28'],
      psalm: [
        { citation: 'Ps 128:1-2, 3, 4-5', response: 'cf. Ps 128:1' },
        { citation: 'Ps 84:2-3, 5-6, 9-10', response: 'cf. Ps 84:5a' },
      ],
      second: ['Col 3:12-21', { citation: 'Col 3:12-17', shorterForm: true }, '1 Jn 3:1-2, 21-24'],
      acclamation: ['Col 3:15a, 16a', 'Acts 16:14b'],
      gospel: 'Lk 2:41-52',
    },
  },
  mary_mother_of_god: {
    first: 'Nm 6:22-27',
    psalm: { citation: 'Ps 67:2-3, 5, 6, 8', response: 'Ps 67:2a' },
    second: 'Gal 4:4-7',
    acclamation: 'Heb 1:1-2',
    gospel: 'Lk 2:16-21',
  },
  second_sunday_after_christmas: {
    first: 'Sir 24:1-2, 8-12',
    psalm: { citation: 'Ps 147:12-13, 14-15, 19-20', response: 'Jn 1:14' },
    second: 'Eph 1:3-6, 15-18',
    acclamation: 'cf. 1 Tm 3:16',
    gospel: ['Jn 1:1-18', { citation: 'Jn 1:1-5, 9-14', shorterForm: true }],
  },
  epiphany_of_the_lord: {
    first: 'Is 60:1-6',
    psalm: { citation: 'Ps 72:1-2, 7-8, 10-11, 12-13', response: 'cf. Ps 72:11' },
    second: 'Eph 3:2-3a, 5-6',
    acclamation: 'Mt 2:2',
    gospel: 'Mt 2:1-12',
  },
  baptism_of_the_lord: {
    A: {
      first: 'Is 42:1-4, 6-7',
      psalm: { citation: 'Ps 29:1-2, 3ac, 4, 3b, 9b-10', response: 'Ps 29:11b' },
      second: 'Acts 10:34-38',
      acclamation: 'Mk 9:7',
      gospel: 'Mt 3:13-17',
    },
    B: {
      first: ['Is 42:1-4, 6-7', 'Is 55:1-11'],
      psalm: [
        { citation: 'Ps 29:1-2, 3ac, 4, 3b, 9b-10', response: 'Ps 29:11b' },
        { citation: 'Is 12:2-3, 4bcd, 5-6', response: 'Is 12:3' },
      ],
      second: ['Acts 10:34-38', '1 Jn 5:1-9'],
      acclamation: ['Mk 9:7', 'Jn 1:29'],
      gospel: 'Mk 1:7-11',
    },
    C: {
      first: ['Is 42:1-4, 6-7', 'Is 40:1-5, 9-11'],
      psalm: [
        { citation: 'Ps 29:1-2, 3ac, 4, 3b, 9b-10', response: 'Ps 29:11b' },
        { citation: 'Ps 104:1b-2, 3-4, 24-25, 27-28, 29b-30', response: 'Ps 104:1' },
      ],
      second: ['Acts 10:34-38', 'Ti 2:11-14; 3:4-7'],
      acclamation: ['Mk 9:7', 'Lk 3:16'],
      gospel: 'Lk 3:15-16, 21-22',
    },
  },
};

/** By month and day. */
export const weekdaysBeforeEpiphany: Record<string, Readings> = {
  '12-29': {
    first: '1 Jn 2:3-11',
    psalm: { citation: 'Ps 96:1-2a, 2b-3, 5b-6', response: 'Ps 96:11a' },
    acclamation: 'Lk 2:32',
    gospel: 'Lk 2:22-35',
  },
  '12-30': {
    first: '1 Jn 2:12-17',
    psalm: { citation: 'Ps 96:7-8a, 8b-9, 10', response: 'Ps 96:11a' },
    gospel: 'Lk 2:36-40',
  },
  '12-31': {
    first: '1 Jn 2:18-21',
    psalm: { citation: 'Ps 96:1-2, 11-12, 13', response: 'Ps 96:11a' },
    acclamation: 'Jn 1:14a, 12a',
    gospel: 'Jn 1:1-18',
  },
  '01-02': {
    first: '1 Jn 2:22-28',
    psalm: { citation: 'Ps 98:1, 2-3ab, 3cd-4', response: 'Ps 98:3cd' },
    acclamation: 'Heb 1:1-2',
    gospel: 'Jn 1:19-28',
  },
  '01-03': {
    first: '1 Jn 2:29-3:6',
    psalm: { citation: 'Ps 98:1, 3cd-4, 5-6', response: 'Ps 98:3cd' },
    acclamation: 'Jn 1:14a, 12a',
    gospel: 'Jn 1:29-34',
  },
  '01-04': {
    first: '1 Jn 3:7-10',
    psalm: { citation: 'Ps 98:1, 7-8, 9', response: 'Ps 98:3cd' },
    acclamation: 'Heb 1:1-2',
    gospel: 'Jn 1:35-42',
  },
  '01-05': {
    first: '1 Jn 3:11-21',
    psalm: { citation: 'Ps 100:1b-2, 3, 4, 5', response: 'Ps 100:2a' },
    gospel: 'Jn 1:43-51',
  },
  '01-06': {
    first: '1 Jn 5:5-13',
    psalm: { citation: 'Ps 147:12-13, 14-15, 19-20', response: 'Ps 147:12a' },
    acclamation: 'Mk 9:6',
    gospel: ['Mk 1:7-11', 'Lk 3:23-38', { citation: 'Lk 3:23, 31-34, 36, 38', shorterForm: true }],
  },
  '01-07': {
    first: '1 Jn 5:14-21',
    psalm: { citation: 'Ps 149:1-2, 3-4, 5, 6a, 9b', response: 'cf. Ps 149:4a' },
    acclamation: 'Lk 7:16',
    gospel: 'Jn 2:1-11',
  },
};

/** By the number of days since the Epiphany. */
export const weekdaysAfterEpiphany: Record<number, Readings> = {
  1: {
    first: '1 Jn 3:22-4:6',
    psalm: { citation: 'Ps 2:7bc-8, 10-12a', response: 'Ps 2:8ab' },
    acclamation: 'Mt 4:23',
    gospel: 'Mt 4:12-17, 23-25',
  },
  2: {
    first: '1 Jn 4:7-10',
    psalm: { citation: 'Ps 72:1-2, 3-4, 7-8', response: 'cf. Ps 72:11' },
    acclamation: 'Lk 4:18',
    gospel: 'Mk 6:34-44',
  },
  3: {
    first: '1 Jn 4:11-18',
    psalm: { citation: 'Ps 72:1-2, 10, 12-13', response: 'cf. Ps 72:11' },
    acclamation: '1 Tm 3:16',
    gospel: 'Mk 6:45-52',
  },
  4: {
    first: '1 Jn 4:19-5:4',
    psalm: { citation: 'Ps 72:1-2, 14, 15bc, 17', response: 'cf. Ps 72:11' },
    acclamation: 'Lk 4:18',
    gospel: 'Lk 4:14-22a',
  },
  5: {
    first: '1 Jn 5:5-13',
    psalm: { citation: 'Ps 147:12-13, 14-15, 19-20', response: 'Ps 147:12a' },
    acclamation: 'Mt 4:23',
    gospel: 'Lk 5:12-16',
  },
  6: {
    first: '1 Jn 5:14-21',
    psalm: { citation: 'Ps 149:1-2, 3-4, 5, 6a, 9b', response: 'cf. Ps 149:4a' },
    acclamation: 'Mt 4:16',
    gospel: 'Jn 3:22-30',
  },
};
