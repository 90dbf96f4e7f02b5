import type { Readings, Sundays, Weekdays } from '../table-types';

export const lentSundays: Sundays = {
  1: {
    A: {
      first: 'Gn 2:7-9; 3:1-7',
      psalm: { citation: 'Ps 51:3-4, 5-6, 12-13, 14, 17', response: 'cf. Ps 51:3a' },
      second: ['Rom 5:12-19', { citation: 'Rom 5:12, 17-19', shorterForm: true }],
      acclamation: 'Mt 4:4b',
      gospel: 'Mt 4:1-11',
    },
    B: {
      first: 'Gn 9:8-15',
      psalm: { citation: 'Ps 25:4-5, 6-7, 8-9', response: 'cf. Ps 25:10' },
      second: '1 Pt 3:18-22',
      acclamation: 'Mt 4:4b',
      gospel: 'Mk 1:12-15',
    },
    C: {
      first: 'Dt 26:4-10',
      psalm: { citation: 'Ps 91:1-2, 10-11, 12-13, 14-15', response: 'cf. Ps 91:15b' },
      second: 'Rom 10:8-13',
      acclamation: 'Mt 4:4b',
      gospel: 'Lk 4:1-13',
    },
  },
  2: {
    A: {
      first: 'Gn 12:1-4a',
      psalm: { citation: 'Ps 33:4-5, 18-19, 20, 22', response: 'Ps 33:22' },
      second: '2 Tm 1:8b-10',
      acclamation: 'Mt 17:5',
      gospel: 'Mt 17:1-9',
    },
    B: {
      first: 'Gn 22:1-2, 9a, 10-13, 15-18',
      psalm: { citation: 'Ps 116:10, 15, 16-17, 18-19', response: 'Ps 116:9' },
      second: 'Rom 8:31b-34',
      acclamation: 'Mt 17:5',
      gospel: 'Mk 9:2-10',
    },
    C: {
      first: 'Gn 15:5-12, 17-18',
      psalm: { citation: 'Ps 27:1, 7-8a, 8b-9, 13-14', response: 'Ps 27:1a' },
      second: ['Phil 3:17-4:1', { citation: 'Phil 3:20-4:1', shorterForm: true }],
      acclamation: 'Mt 17:5',
      gospel: 'Lk 9:28b-36',
    },
  },
  3: {
    A: {
      first: 'Ex 17:3-7',
      psalm: { citation: 'Ps 95:1-2, 6-7b, 7c-9', response: 'Ps 95:8' },
      second: 'Rom 5:1-2, 5-8',
      acclamation: 'Jn 4:42, 15',
      gospel: ['Jn 4:5-42', { citation: 'Jn 4:5-15, 19b-26, 39a, 40-42', shorterForm: true }],
    },
    B: {
      first: ['Ex 20:1-17', { citation: 'Ex 20:1-3, 7-8, 12-17', shorterForm: true }],
      psalm: { citation: 'Ps 19:8, 9, 10, 11', response: 'Jn 6:68c' },
      second: '1 Cor 1:22-25',
      acclamation: 'Jn 3:16',
      gospel: 'Jn 2:13-25',
    },
    C: {
      first: 'Ex 3:1-8a, 13-15',
      psalm: { citation: 'Ps 103:1-2, 3-4, 6-7, 8, 11', response: 'Ps 103:8a' },
      second: '1 Cor 10:1-6, 10-12',
      acclamation: 'Mt 4:17',
      gospel: 'Lk 13:1-9',
    },
  },
  4: {
    A: {
      first: '1 Sm 16:1b, 6-7, 10-13a',
      psalm: { citation: 'Ps 23:1-3a, 3b-4, 5, 6', response: 'Ps 23:1' },
      second: 'Eph 5:8-14',
      acclamation: 'Jn 8:12',
      gospel: ['Jn 9:1-41', { citation: 'Jn 9:1, 6-9, 13-17, 34-38', shorterForm: true }],
    },
    B: {
      first: '2 Chr 36:14-16, 19-23',
      psalm: { citation: 'Ps 137:1-2, 3, 4-5, 6', response: 'Ps 137:6ab' },
      second: 'Eph 2:4-10',
      acclamation: 'Jn 3:16',
      gospel: 'Jn 3:14-21',
    },
    C: {
      first: 'Jos 5:9a, 10-12',
      psalm: { citation: 'Ps 34:2-3, 4-5, 6-7', response: 'Ps 34:9a' },
      second: '2 Cor 5:17-21',
      acclamation: 'Lk 15:18',
      gospel: 'Lk 15:1-3, 11-32',
    },
  },
  5: {
    A: {
      first: 'Ez 37:12-14',
      psalm: { citation: 'Ps 130:1-2, 3-4, 5-6, 7-8', response: 'Ps 130:7' },
      second: 'Rom 8:8-11',
      acclamation: 'Jn 11:25a, 26',
      gospel: ['Jn 11:1-45', { citation: 'Jn 11:3-7, 17, 20-27, 33b-45', shorterForm: true }],
    },
    B: {
      first: 'Jer 31:31-34',
      psalm: { citation: 'Ps 51:3-4, 12-13, 14-15', response: 'Ps 51:12a' },
      second: 'Heb 5:7-9',
      acclamation: 'Jn 12:26',
      gospel: 'Jn 12:20-33',
    },
    C: {
      first: 'Is 43:16-21',
      psalm: { citation: 'Ps 126:1-2a, 2b-3, 4-5, 6', response: 'Ps 126:3' },
      second: 'Phil 3:8-14',
      acclamation: 'Jl 2:12-13',
      gospel: 'Jn 8:1-11',
    },
  },
};

/** Week 0 begins on Ash Wednesday, and week 6 is Holy Week. */
export const lentWeekdays: Weekdays<Readings> = {
  0: {
    wednesday: {
      first: 'Jl 2:12-18',
      psalm: { citation: 'Ps 51:3-4, 5-6ab, 12-13, 14, 17', response: 'cf. Ps 51:3a' },
      second: '2 Cor 5:20-6:2',
      acclamation: 'Ps 95:8',
      gospel: 'Mt 6:1-6, 16-18',
    },
    thursday: {
      first: 'Dt 30:15-20',
      psalm: { citation: 'Ps 1:1-2, 3, 4, 6', response: 'Ps 40:5a' },
      acclamation: 'Mt 4:17',
      gospel: 'Lk 9:22-25',
    },
    friday: {
      first: 'Is 58:1-9a',
      psalm: { citation: 'Ps 51:3-4, 5-6ab, 18-19', response: 'Ps 51:19b' },
      acclamation: 'Am 5:14',
      gospel: 'Mt 9:14-15',
    },
    saturday: {
      first: 'Is 58:9b-14',
      psalm: { citation: 'Ps 86:1-2, 3-4, 5-6', response: 'Ps 86:11ab' },
      acclamation: 'Ez 33:11',
      gospel: 'Lk 5:27-32',
    },
  },
  1: {
    monday: {
      first: 'Lv 19:1-2, 11-18',
      psalm: { citation: 'Ps 19:8, 9, 10, 15', response: 'Jn 6:63b' },
      acclamation: '2 Cor 6:2b',
      gospel: 'Mt 25:31-46',
    },
    tuesday: {
      first: 'Is 55:10-11',
      psalm: { citation: 'Ps 34:4-5, 6-7, 16-17, 18-19', response: 'Ps 34:18b' },
      acclamation: 'Mt 4:4b',
      gospel: 'Mt 6:7-15',
    },
    wednesday: {
      first: 'Jon 3:1-10',
      psalm: { citation: 'Ps 51:3-4, 12-13, 18-19', response: 'Ps 51:19b' },
      acclamation: 'Jl 2:12-13',
      gospel: 'Lk 11:29-32',
    },
    thursday: {
      first: 'Est C:12, 14-16, 23-25',
      psalm: { citation: 'Ps 138:1-2ab, 2cde-3, 7c-8', response: 'Ps 138:3a' },
      acclamation: 'Ps 51:12a, 14a',
      gospel: 'Mt 7:7-12',
    },
    friday: {
      first: 'Ez 18:21-28',
      psalm: { citation: 'Ps 130:1-2, 3-4, 5-7a, 7bc-8', response: 'Ps 130:3' },
      acclamation: 'Ez 18:31',
      gospel: 'Mt 5:20-26',
    },
    saturday: {
      first: 'Dt 26:16-19',
      psalm: { citation: 'Ps 119:1-2, 4-5, 7-8', response: 'Ps 119:1b' },
      acclamation: '2 Cor 6:2b',
      gospel: 'Mt 5:43-48',
    },
  },
  2: {
    monday: {
      first: 'Dn 9:4b-10',
      psalm: { citation: 'Ps 79:8, 9, 11, 13', response: 'cf. Ps 103:10a' },
      acclamation: 'Jn 6:63c, 68c',
      gospel: 'Lk 6:36-38',
    },
    tuesday: {
      first: 'Is 1:10, 16-20',
      psalm: { citation: 'Ps 50:8-9, 16bc-17, 21, 23', response: 'Ps 50:23b' },
      acclamation: 'Ez 18:31',
      gospel: 'Mt 23:1-12',
    },
    wednesday: {
      first: 'Jer 18:18-20',
      psalm: { citation: 'Ps 31:5-6, 14, 15-16', response: 'Ps 31:17b' },
      acclamation: 'Jn 8:12',
      gospel: 'Mt 20:17-28',
    },
    thursday: {
      first: 'Jer 17:5-10',
      psalm: { citation: 'Ps 1:1-2, 3, 4, 6', response: 'Ps 40:5a' },
      acclamation: 'Lk 8:15',
      gospel: 'Lk 16:19-31',
    },
    friday: {
      first: 'Gn 37:3-4, 12-13a, 17b-28a',
      psalm: { citation: 'Ps 105:16-17, 18-19, 20-21', response: 'Ps 105:5a' },
      acclamation: 'Jn 3:16',
      gospel: 'Mt 21:33-43, 45-46',
    },
    saturday: {
      first: 'Mi 7:14-15, 18-20',
      psalm: { citation: 'Ps 103:1-2, 3-4, 9-10, 11-12', response: 'Ps 103:8a' },
      acclamation: 'Lk 15:18',
      gospel: 'Lk 15:1-3, 11-32',
    },
  },
  3: {
    monday: {
      first: '2 Kgs 5:1-15a',
      psalm: { citation: 'Ps 42:2, 3; 43:3, 4', response: 'cf. Ps 42:3' },
      acclamation: 'Ps 130:5, 7',
      gospel: 'Lk 4:24-30',
    },
    tuesday: {
      first: 'Dn 3:25, 34-43',
      psalm: { citation: 'Ps 25:4-5ab, 6, 7bc, 8-9', response: 'Ps 25:6a' },
      acclamation: 'Jl 2:12-13',
      gospel: 'Mt 18:21-35',
    },
    wednesday: {
      first: 'Dt 4:1, 5-9',
      psalm: { citation: 'Ps 147:12-13, 15-16, 19-20', response: 'Ps 147:12a' },
      acclamation: 'Jn 6:63c, 68c',
      gospel: 'Mt 5:17-19',
    },
    thursday: {
      first: 'Jer 7:23-28',
      psalm: { citation: 'Ps 95:1-2, 6-7, 8-9', response: 'Ps 95:8' },
      acclamation: 'Jl 2:12-13',
      gospel: 'Lk 11:14-23',
    },
    friday: {
      first: 'Hos 14:2-10',
      psalm: { citation: 'Ps 81:6c-8a, 8bc-9, 10-11ab, 14, 17', response: 'cf. Ps 81:11, 9a' },
      acclamation: 'Mt 4:17',
      gospel: 'Mk 12:28b-34',
    },
    saturday: {
      first: 'Hos 6:1-6',
      psalm: { citation: 'Ps 51:3-4, 18-19, 20-21ab', response: 'cf. Hos 6:6' },
      acclamation: 'Ps 95:8',
      gospel: 'Lk 18:9-14',
    },
  },
  4: {
    monday: {
      first: 'Is 65:17-21',
      psalm: { citation: 'Ps 30:2, 4, 5-6, 11-12a, 13b', response: 'Ps 30:2a' },
      acclamation: 'Am 5:14',
      gospel: 'Jn 4:43-54',
    },
    tuesday: {
      first: 'Ez 47:1-9, 12',
      psalm: { citation: 'Ps 46:2-3, 5-6, 8-9', response: 'Ps 46:8' },
      acclamation: 'Ps 51:12a, 14a',
      gospel: 'Jn 5:1-16',
    },
    wednesday: {
      first: 'Is 49:8-15',
      psalm: { citation: 'Ps 145:8-9, 13cd-14, 17-18', response: 'Ps 145:8a' },
      acclamation: 'Jn 11:25a, 26',
      gospel: 'Jn 5:17-30',
    },
    thursday: {
      first: 'Ex 32:7-14',
      psalm: { citation: 'Ps 106:19-20, 21-22, 23', response: 'Ps 106:4a' },
      acclamation: 'Jn 3:16',
      gospel: 'Jn 5:31-47',
    },
    friday: {
      first: 'Wis 2:1a, 12-22',
      psalm: { citation: 'Ps 34:17-18, 19-20, 21, 23', response: 'Ps 34:19a' },
      acclamation: 'Mt 4:4b',
      gospel: 'Jn 7:1-2, 10, 25-30',
    },
    saturday: {
      first: 'Jer 11:18-20',
      psalm: { citation: 'Ps 7:2-3, 9bc-10, 11-12', response: 'Ps 7:2a' },
      acclamation: 'Lk 8:15',
      gospel: 'Jn 7:40-53',
    },
  },
  5: {
    monday: {
      first: ['Dn 13:1-9, 15-17, 19-30, 33-62', { citation: 'Dn 13:41c-62', shorterForm: true }],
      psalm: { citation: 'Ps 23:1-3a, 3b-4, 5, 6', response: 'Ps 23:4ab' },
      acclamation: 'Ez 33:11',
      gospel: 'Jn 8:1-11',
    },
    tuesday: {
      first: 'Nm 21:4-9',
      psalm: { citation: 'Ps 102:2-3, 16-18, 19-21', response: 'Ps 102:2' },
      gospel: 'Jn 8:21-30',
    },
    wednesday: {
      first: 'Dn 3:14-20, 91-92, 95',
      psalm: { citation: 'Dn 3:52, 53, 54, 55, 56', response: 'Dn 3:52b' },
      acclamation: 'Lk 8:15',
      gospel: 'Jn 8:31-42',
    },
    thursday: {
      first: 'Gn 17:3-9',
      psalm: { citation: 'Ps 105:4-5, 6-7, 8-9', response: 'Ps 105:8a' },
      acclamation: 'Ps 95:8',
      gospel: 'Jn 8:51-59',
    },
    friday: {
      first: 'Jer 20:10-13',
      psalm: { citation: 'Ps 18:2-3a, 3bc-4, 5-6, 7', response: 'cf. Ps 18:7' },
      acclamation: 'Jn 6:63c, 68c',
      gospel: 'Jn 10:31-42',
    },
    saturday: {
      first: 'Ez 37:21-28',
      psalm: { citation: 'Jer 31:10, 11-12abcd, 13', response: 'cf. Jer 31:10d' },
      acclamation: 'Ez 18:31',
      gospel: 'Jn 11:45-56',
    },
  },
  6: {
    monday: {
      first: 'Is 42:1-7',
      psalm: { citation: 'Ps 27:1, 2, 3, 13-14', response: 'Ps 27:1a' },
      gospel: 'Jn 12:1-11',
    },
    tuesday: {
      first: 'Is 49:1-6',
      psalm: { citation: 'Ps 71:1-2, 3-4a, 5-6ab, 15, 17', response: 'cf. Ps 71:15ab' },
      gospel: 'Jn 13:21-33, 36-38',
    },
    wednesday: {
      first: 'Is 50:4-9a',
      psalm: { citation: 'Ps 69:8-10, 21-22, 31, 33-34', response: 'Ps 69:14c' },
      gospel: 'Mt 26:14-25',
    },
  },
};

/** By week: the Samaritan woman, the man born blind and Lazarus. */
export const lentOptionalMasses: Record<number, Readings> = {
  3: {
    first: 'Ex 17:1-7',
    psalm: { citation: 'Ps 95:1-2, 6-7ab, 7c-9', response: 'Ps 95:8' },
    acclamation: 'cf. Jn 4:42, 15',
    gospel: 'Jn 4:5-42',
  },
  4: {
    first: 'Mi 7:7-9',
    psalm: { citation: 'Ps 27:1, 7-8a, 8b-9abc, 13-14', response: 'Ps 27:1a' },
    acclamation: 'Jn 8:12',
    gospel: 'Jn 9:1-41',
  },
  5: {
    first: '2 Kgs 4:18b-21, 32-37',
    psalm: { citation: 'Ps 17:1, 6-7, 8b, 15', response: 'Ps 17:15b' },
    acclamation: 'Jn 11:25a, 26',
    gospel: 'Jn 11:1-45',
  },
};
