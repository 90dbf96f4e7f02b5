import type { Readings, Sundays, Weekdays } from '../table-types';

export const adventSundays: Sundays = {
  1: {
    A: {
      first: 'Is 2:1-5',
      psalm: { citation: 'Ps 122:1-2, 3-4a, 4b-5, 6-7, 8-9', response: 'cf. Ps 122:1' },
      second: 'Rom 13:11-14',
      acclamation: 'Ps 85:8',
      gospel: 'Mt 24:37-44',
    },
    B: {
      first: 'Is 63:16b-17, 19b; 64:2-7',
      psalm: { citation: 'Ps 80:2-3, 15-16, 18-19', response: 'Ps 80:4' },
      second: '1 Cor 1:3-9',
      acclamation: 'Ps 85:8',
      gospel: 'Mk 13:33-37',
    },
    C: {
      first: 'Jer 33:14-16',
      psalm: { citation: 'Ps 25:4-5, 8-9, 10, 14', response: 'Ps 25:1b' },
      second: '1 Thes 3:12-4:2',
      acclamation: 'Ps 85:8',
      gospel: 'Lk 21:25-28, 34-36',
    },
  },
  2: {
    A: {
      first: 'Is 11:1-10',
      psalm: { citation: 'Ps 72:1-2, 7-8, 12-13, 17', response: 'cf. Ps 72:7' },
      second: 'Rom 15:4-9',
      acclamation: 'Lk 3:4, 6',
      gospel: 'Mt 3:1-12',
    },
    B: {
      first: 'Is 40:1-5, 9-11',
      psalm: { citation: 'Ps 85:9ab, 10, 11-12, 13-14', response: 'Ps 85:8' },
      second: '2 Pt 3:8-14',
      acclamation: 'Lk 3:4, 6',
      gospel: 'Mk 1:1-8',
    },
    C: {
      first: 'Bar 5:1-9',
      psalm: { citation: 'Ps 126:1-2a, 2b-3, 4-5, 6', response: 'Ps 126:3' },
      second: 'Phil 1:4-6, 8-11',
      acclamation: 'Lk 3:4, 6',
      gospel: 'Lk 3:1-6',
    },
  },
  3: {
    A: {
      first: 'Is 35:1-6a, 10',
      psalm: { citation: 'Ps 146:6c-7, 8-9a, 9b-10', response: 'cf. Is 35:4' },
      second: 'Jas 5:7-10',
      acclamation: 'Is 61:1',
      gospel: 'Mt 11:2-11',
    },
    B: {
      first: 'Is 61:1-2a, 10-11',
      psalm: { citation: 'Lk 1:46-48, 49-50, 53-54', response: 'Is 61:10b' },
      second: '1 Thes 5:16-24',
      acclamation: 'Is 61:1',
      gospel: 'Jn 1:6-8, 19-28',
    },
    C: {
      first: 'Zep 3:14-18a',
      psalm: { citation: 'Is 12:2-3, 4bcd, 5-6', response: 'Is 12:6' },
      second: 'Phil 4:4-7',
      acclamation: 'Is 61:1',
      gospel: 'Lk 3:10-18',
    },
  },
  4: {
    A: {
      first: 'Is 7:10-14',
      psalm: { citation: 'Ps 24:1-2, 3-4, 5-6', response: 'Ps 24:7c, 10b' },
      second: 'Rom 1:1-7',
      acclamation: 'Mt 1:23',
      gospel: 'Mt 1:18-24',
    },
    B: {
      first: '2 Sm 7:1-5, 8b-12, 14a, 16',
      psalm: { citation: 'Ps 89:2-3, 4-5, 27, 29', response: 'Ps 89:2a' },
      second: 'Rom 16:25-27',
      acclamation: 'Lk 1:38',
      gospel: 'Lk 1:26-38',
    },
    C: {
      first: 'Mi 5:1-4a',
      psalm: { citation: 'Ps 80:2-3, 15-16, 18-19', response: 'Ps 80:4' },
      second: 'Heb 10:5-10',
      acclamation: 'Lk 1:38',
      gospel: 'Lk 1:39-45',
    },
  },
};

/** Until December 16. */
export const adventWeekdays: Weekdays<Readings> = {
  1: {
    monday: {
      first: 'Is 2:1-5',
      psalm: { citation: 'Ps 122:1-2, 3-4b, 4cd-5, 6-7, 8-9', response: 'cf. Ps 122:1' },
      acclamation: 'Ps 80:4',
      gospel: 'Mt 8:5-11',
    },
    tuesday: {
      first: 'Is 11:1-10',
      psalm: { citation: 'Ps 72:1-2, 7-8, 12-13, 17', response: 'cf. Ps 72:7' },
      gospel: 'Lk 10:21-24',
    },
    wednesday: {
      first: 'Is 25:6-10a',
      psalm: { citation: 'Ps 23:1-3a, 3b-4, 5, 6', response: 'Ps 23:6cd' },
      gospel: 'Mt 15:29-37',
    },
    thursday: {
      first: 'Is 26:1-6',
      psalm: { citation: 'Ps 118:1, 8-9, 19-21, 25-27a', response: 'Ps 118:26a' },
      acclamation: 'Is 55:6',
      gospel: 'Mt 7:21, 24-27',
    },
    friday: {
      first: 'Is 29:17-24',
      psalm: { citation: 'Ps 27:1, 4, 13-14', response: 'Ps 27:1a' },
      gospel: 'Mt 9:27-31',
    },
    saturday: {
      first: 'Is 30:19-21, 23-26',
      psalm: { citation: 'Ps 147:1-2, 3-4, 5-6', response: 'cf. Is 30:18d' },
      acclamation: 'Is 33:22',
      gospel: 'Mt 9:35-10:1, 5a, 6-8',
    },
  },
  2: {
    monday: {
      first: 'Is 35:1-10',
      psalm: { citation: 'Ps 85:9ab, 10, 11-12, 13-14', response: 'Is 35:4f' },
      gospel: 'Lk 5:17-26',
    },
    tuesday: {
      first: 'Is 40:1-11',
      psalm: { citation: 'Ps 96:1-2, 3, 10ac, 11-12, 13', response: 'cf. Is 40:10ab' },
      gospel: 'Mt 18:12-14',
    },
    wednesday: {
      first: 'Is 40:25-31',
      psalm: { citation: 'Ps 103:1-2, 3-4, 8, 10', response: 'Ps 103:1' },
      gospel: 'Mt 11:28-30',
    },
    thursday: {
      first: 'Is 41:13-20',
      psalm: { citation: 'Ps 145:1, 9, 10-11, 12-13ab', response: 'Ps 145:8' },
      acclamation: 'Is 45:8',
      gospel: 'Mt 11:11-15',
    },
    friday: {
      first: 'Is 48:17-19',
      psalm: { citation: 'Ps 1:1-2, 3, 4, 6', response: 'cf. Jn 8:12' },
      gospel: 'Mt 11:16-19',
    },
    saturday: {
      first: 'Sir 48:1-4, 9-11',
      psalm: { citation: 'Ps 80:2ac, 3b, 15-16, 18-19', response: 'Ps 80:4' },
      acclamation: 'Lk 3:4, 6',
      gospel: 'Mt 17:9a, 10-13',
    },
  },
  3: {
    monday: {
      first: 'Nm 24:2-7, 15-17a',
      psalm: { citation: 'Ps 25:4-5ab, 6, 7bc, 8-9', response: 'Ps 25:4' },
      acclamation: 'Ps 85:8',
      gospel: 'Mt 21:23-27',
    },
    tuesday: {
      first: 'Zep 3:1-2, 9-13',
      psalm: { citation: 'Ps 34:2-3, 6-7, 17-18, 19, 23', response: 'Ps 34:7a' },
      gospel: 'Mt 21:28-32',
    },
    wednesday: {
      first: 'Is 45:6c-8, 18, 21c-25',
      psalm: { citation: 'Ps 85:9ab, 10, 11-12, 13-14', response: 'Is 45:8' },
      acclamation: 'Is 40:9-10',
      gospel: 'Lk 7:18b-23',
    },
    thursday: {
      first: 'Is 54:1-10',
      psalm: { citation: 'Ps 30:2, 4, 5-6, 11-12a, 13b', response: 'Ps 30:2a' },
      acclamation: 'Lk 3:4, 6',
      gospel: 'Lk 7:24-30',
    },
    friday: {
      first: 'Is 56:1-3a, 6-8',
      psalm: { citation: 'Ps 67:2-3, 5, 7-8', response: 'Ps 67:4' },
      gospel: 'Jn 5:33-36',
    },
  },
};

/** By month and day. */
export const lateAdventWeekdays: Record<string, Readings> = {
  '12-17': {
    first: 'Gn 49:2, 8-10',
    psalm: { citation: 'Ps 72:1-2, 3-4ab, 7-8, 17', response: 'cf. Ps 72:7' },
    gospel: 'Mt 1:1-17',
  },
  '12-18': {
    first: 'Jer 23:5-8',
    psalm: { citation: 'Ps 72:1-2, 12-13, 18-19', response: 'cf. Ps 72:7' },
    gospel: 'Mt 1:18-25',
  },
  '12-19': {
    first: 'Jgs 13:2-7, 24-25a',
    psalm: { citation: 'Ps 71:3-4a, 5-6ab, 16-17', response: 'cf. Ps 71:8' },
    gospel: 'Lk 1:5-25',
  },
  '12-20': {
    first: 'Is 7:10-14',
    psalm: { citation: 'Ps 24:1-2, 3-4ab, 5-6', response: 'cf. Ps 24:7c, 10b' },
    gospel: 'Lk 1:26-38',
  },
  '12-21': {
    first: ['Sg 2:8-14', 'Zep 3:14-18a'],
    psalm: { citation: 'Ps 33:2-3, 11-12, 20-21', response: 'Ps 33:1a, 3a' },
    gospel: 'Lk 1:39-45',
  },
  '12-22': {
    first: '1 Sm 1:24-28',
    psalm: { citation: '1 Sm 2:1, 4-5, 6-7, 8abcd', response: 'cf. 1 Sm 2:1a' },
    gospel: 'Lk 1:46-56',
  },
  '12-23': {
    first: 'Mal 3:1-4, 23-24',
    psalm: { citation: 'Ps 25:4-5ab, 8-9, 10, 14', response: 'cf. Lk 21:28' },
    gospel: 'Lk 1:57-66',
  },
  '12-24': {
    first: '2 Sm 7:1-5, 8b-12, 14a, 16',
    psalm: { citation: 'Ps 89:2-3, 4-5, 27, 29', response: 'Ps 89:2' },
    gospel: 'Lk 1:67-79',
  },
};
