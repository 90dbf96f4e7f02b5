import type { Celebrations, Readings, Sundays, Weekdays } from '../table-types';

export const easterCelebrations: Celebrations = {
  easter_sunday: {
    A: {
      first: 'Acts 10:34a, 37-43',
      psalm: { citation: 'Ps 118:1-2, 16-17, 22-23', response: 'Ps 118:24' },
      second: ['Col 3:1-4', '1 Cor 5:6b-8'],
      acclamation: 'cf. 1 Cor 5:7b-8a',
      gospel: ['Jn 20:1-9', 'Mt 28:1-10', 'Lk 24:13-35'],
    },
    B: {
      first: 'Acts 10:34a, 37-43',
      psalm: { citation: 'Ps 118:1-2, 16-17, 22-23', response: 'Ps 118:24' },
      second: ['Col 3:1-4', '1 Cor 5:6b-8'],
      acclamation: 'cf. 1 Cor 5:7b-8a',
      gospel: ['Jn 20:1-9', 'Mk 16:1-7', 'Lk 24:13-35'],
    },
    C: {
      first: 'Acts 10:34a, 37-43',
      psalm: { citation: 'Ps 118:1-2, 16-17, 22-23', response: 'Ps 118:24' },
      second: ['Col 3:1-4', '1 Cor 5:6b-8'],
      acclamation: 'cf. 1 Cor 5:7b-8a',
      gospel: ['Jn 20:1-9', 'Lk 24:1-12', 'Lk 24:13-35'],
    },
  },
  ascension_of_the_lord: {
    A: {
      first: 'Acts 1:1-11',
      psalm: { citation: 'Ps 47:2-3, 6-7, 8-9', response: 'Ps 47:6' },
      second: 'Eph 1:17-23',
      acclamation: 'Mt 28:19a, 20b',
      gospel: 'Mt 28:16-20',
    },
    B: {
      first: 'Acts 1:1-11',
      psalm: { citation: 'Ps 47:2-3, 6-7, 8-9', response: 'Ps 47:6' },
      second: ['Eph 1:17-23', 'Eph 4:1-13', { citation: 'Eph 4:1-7, 11-13', shorterForm: true }],
      acclamation: 'Mt 28:19a, 20b',
      gospel: 'Mk 16:15-20',
    },
    C: {
      first: 'Acts 1:1-11',
      psalm: { citation: 'Ps 47:2-3, 6-7, 8-9', response: 'Ps 47:6' },
      second: ['Eph 1:17-23', 'Heb 9:24-28; 10:19-23'],
      acclamation: 'Mt 28:19a, 20b',
      gospel: 'Lk 24:46-53',
    },
  },
  pentecost_sunday: {
    A: {
      first: 'Acts 2:1-11',
      psalm: { citation: 'Ps 104:1, 24, 29-30, 31, 34', response: 'cf. Ps 104:30' },
      second: '1 Cor 12:3b-7, 12-13',
      gospel: 'Jn 20:19-23',
    },
    B: {
      first: 'Acts 2:1-11',
      psalm: { citation: 'Ps 104:1, 24, 29-30, 31, 34', response: 'cf. Ps 104:30' },
      second: ['1 Cor 12:3b-7, 12-13', 'Gal 5:16-25'],
      gospel: ['Jn 20:19-23', 'Jn 15:26-27; 16:12-15'],
    },
    C: {
      first: 'Acts 2:1-11',
      psalm: { citation: 'Ps 104:1, 24, 29-30, 31, 34', response: 'cf. Ps 104:30' },
      second: ['1 Cor 12:3b-7, 12-13', 'Rom 8:8-17'],
      gospel: ['Jn 20:19-23', 'Jn 14:15-16, 23b-26'],
    },
  },
};

export const easterSundays: Sundays = {
  2: {
    A: {
      first: 'Acts 2:42-47',
      psalm: { citation: 'Ps 118:2-4, 13-15, 22-24', response: 'Ps 118:1' },
      second: '1 Pt 1:3-9',
      acclamation: 'Jn 20:29',
      gospel: 'Jn 20:19-31',
    },
    B: {
      first: 'Acts 4:32-35',
      psalm: { citation: 'Ps 118:2-4, 13-15, 22-24', response: 'Ps 118:1' },
      second: '1 Jn 5:1-6',
      acclamation: 'Jn 20:29',
      gospel: 'Jn 20:19-31',
    },
    C: {
      first: 'Acts 5:12-16',
      psalm: { citation: 'Ps 118:2-4, 13-15, 22-24', response: 'Ps 118:1' },
      second: 'Rv 1:9-11a, 12-13, 17-19',
      acclamation: 'Jn 20:29',
      gospel: 'Jn 20:19-31',
    },
  },
  3: {
    A: {
      first: 'Acts 2:14, 22-33',
      psalm: { citation: 'Ps 16:1-2a, 5, 7-8, 9-10, 11', response: 'Ps 16:11a' },
      second: '1 Pt 1:17-21',
      acclamation: 'Lk 24:32',
      gospel: 'Lk 24:13-35',
    },
    B: {
      first: 'Acts 3:13-15, 17-19',
      psalm: { citation: 'Ps 4:2, 4, 7-8, 9', response: 'Ps 4:7a' },
      second: '1 Jn 2:1-5a',
      acclamation: 'Lk 24:32',
      gospel: 'Lk 24:35-48',
    },
    C: {
      first: 'Acts 5:27-32, 40b-41',
      psalm: { citation: 'Ps 30:2, 4, 5-6, 11-12a, 13b', response: 'Ps 30:2a' },
      second: 'Rv 5:11-14',
      gospel: ['Jn 21:1-19', { citation: 'Jn 21:1-14', shorterForm: true }],
    },
  },
  4: {
    A: {
      first: 'Acts 2:14a, 36-41',
      psalm: { citation: 'Ps 23:1-3a, 3b-4, 5, 6', response: 'Ps 23:1' },
      second: '1 Pt 2:20b-25',
      acclamation: 'Jn 10:14',
      gospel: 'Jn 10:1-10',
    },
    B: {
      first: 'Acts 4:8-12',
      psalm: { citation: 'Ps 118:1, 8-9, 21-23, 26, 28, 29', response: 'Ps 118:22' },
      second: '1 Jn 3:1-2',
      acclamation: 'Jn 10:14',
      gospel: 'Jn 10:11-18',
    },
    C: {
      first: 'Acts 13:14, 43-52',
      psalm: { citation: 'Ps 100:1-2, 3, 5', response: 'Ps 100:3c' },
      second: 'Rv 7:9, 14b-17',
      acclamation: 'Jn 10:14',
      gospel: 'Jn 10:27-30',
    },
  },
  5: {
    A: {
      first: 'Acts 6:1-7',
      psalm: { citation: 'Ps 33:1-2, 4-5, 18-19', response: 'Ps 33:22' },
      second: '1 Pt 2:4-9',
      acclamation: 'Jn 14:6',
      gospel: 'Jn 14:1-12',
    },
    B: {
      first: 'Acts 9:26-31',
      psalm: { citation: 'Ps 22:26-27, 28, 30, 31-32', response: 'Ps 22:26a' },
      second: '1 Jn 3:18-24',
      acclamation: 'Jn 15:4a, 5b',
      gospel: 'Jn 15:1-8',
    },
    C: {
      first: 'Acts 14:21-27',
      psalm: { citation: 'Ps 145:8-9, 10-11, 12-13', response: 'cf. Ps 145:1' },
      second: 'Rv 21:1-5a',
      acclamation: 'Jn 13:34',
      gospel: 'Jn 13:31-33a, 34-35',
    },
  },
  6: {
    A: {
      first: 'Acts 8:5-8, 14-17',
      psalm: { citation: 'Ps 66:1-3, 4-5, 6-7, 16, 20', response: 'Ps 66:1' },
      second: '1 Pt 3:15-18',
      acclamation: 'Jn 14:23',
      gospel: 'Jn 14:15-21',
    },
    B: {
      first: 'Acts 10:25-26, 34-35, 44-48',
      psalm: { citation: 'Ps 98:1, 2-3a, 3b-4', response: 'cf. Ps 98:2b' },
      second: '1 Jn 4:7-10',
      acclamation: 'Jn 14:23',
      gospel: 'Jn 15:9-17',
    },
    C: {
      first: 'Acts 15:1-2, 22-29',
      psalm: { citation: 'Ps 67:2-3, 5, 6, 8', response: 'Ps 67:4' },
      second: 'Rv 21:10-14, 22-23',
      acclamation: 'Jn 14:23',
      gospel: 'Jn 14:23-29',
    },
  },
  7: {
    A: {
      first: 'Acts 1:12-14',
      psalm: { citation: 'Ps 27:1, 4, 7-8', response: 'Ps 27:13' },
      second: '1 Pt 4:13-16',
      acclamation: 'Jn 14:18',
      gospel: 'Jn 17:1-11a',
    },
    B: {
      first: 'Acts 1:15-17, 20a, 20c-26',
      psalm: { citation: 'Ps 103:1-2, 11-12, 19-20', response: 'Ps 103:19a' },
      second: '1 Jn 4:11-16',
      acclamation: 'Jn 14:18',
      gospel: 'Jn 17:11b-19',
    },
    C: {
      first: 'Acts 7:55-60',
      psalm: { citation: 'Ps 97:1-2, 6-7, 9', response: 'Ps 97:1a, 9a' },
      second: 'Rv 22:12-14, 16-17, 20',
      acclamation: 'Jn 14:18',
      gospel: 'Jn 17:20-26',
    },
  },
};

export const easterWeekdays: Weekdays<Readings> = {
  1: {
    monday: {
      first: 'Acts 2:14, 22-33',
      psalm: { citation: 'Ps 16:1-2a, 5, 7-8, 9-10, 11', response: 'Ps 16:1' },
      acclamation: 'Ps 118:24',
      gospel: 'Mt 28:8-15',
    },
    tuesday: {
      first: 'Acts 2:36-41',
      psalm: { citation: 'Ps 33:4-5, 18-19, 20, 22', response: 'Ps 33:5b' },
      acclamation: 'Ps 118:24',
      gospel: 'Jn 20:11-18',
    },
    wednesday: {
      first: 'Acts 3:1-10',
      psalm: { citation: 'Ps 105:1-2, 3-4, 6-7, 8-9', response: 'Ps 105:3b' },
      acclamation: 'Ps 118:24',
      gospel: 'Lk 24:13-35',
    },
    thursday: {
      first: 'Acts 3:11-26',
      psalm: { citation: 'Ps 8:2ab, 5, 6-7, 8-9', response: 'Ps 8:2ab' },
      acclamation: 'Ps 118:24',
      gospel: 'Lk 24:35-48',
    },
    friday: {
      first: 'Acts 4:1-12',
      psalm: { citation: 'Ps 118:1-2, 4, 22-24, 25-27a', response: 'Ps 118:22' },
      acclamation: 'Ps 118:24',
      gospel: 'Jn 21:1-14',
    },
    saturday: {
      first: 'Acts 4:13-21',
      psalm: { citation: 'Ps 118:1, 14-15ab, 16-18, 19-21', response: 'Ps 118:21a' },
      acclamation: 'Ps 118:24',
      gospel: 'Mk 16:9-15',
    },
  },
  2: {
    monday: {
      first: 'Acts 4:23-31',
      psalm: { citation: 'Ps 2:1-3, 4-7a, 7b-9', response: 'cf. Ps 2:11d' },
      acclamation: 'Col 3:1',
      gospel: 'Jn 3:1-8',
    },
    tuesday: {
      first: 'Acts 4:32-37',
      psalm: { citation: 'Ps 93:1ab, 1cd-2, 5', response: 'Ps 93:1a' },
      acclamation: 'Jn 3:14-15',
      gospel: 'Jn 3:7b-15',
    },
    wednesday: {
      first: 'Acts 5:17-26',
      psalm: { citation: 'Ps 34:2-3, 4-5, 6-7, 8-9', response: 'Ps 34:7a' },
      acclamation: 'Jn 3:16',
      gospel: 'Jn 3:16-21',
    },
    thursday: {
      first: 'Acts 5:27-33',
      psalm: { citation: 'Ps 34:2, 9, 17-18, 19-20', response: 'Ps 34:7a' },
      acclamation: 'Jn 20:29',
      gospel: 'Jn 3:31-36',
    },
    friday: {
      first: 'Acts 5:34-42',
      psalm: { citation: 'Ps 27:1, 4, 13-14', response: 'cf. Ps 27:4abc' },
      acclamation: 'Mt 4:4b',
      gospel: 'Jn 6:1-15',
    },
    saturday: {
      first: 'Acts 6:1-7',
      psalm: { citation: 'Ps 33:1-2, 4-5, 18-19', response: 'Ps 33:22' },
      gospel: 'Jn 6:16-21',
    },
  },
  3: {
    monday: {
      first: 'Acts 6:8-15',
      psalm: { citation: 'Ps 119:23-24, 26-27, 29-30', response: 'Ps 119:1ab' },
      acclamation: 'Mt 4:4b',
      gospel: 'Jn 6:22-29',
    },
    tuesday: {
      first: 'Acts 7:51-8:1a',
      psalm: { citation: 'Ps 31:3cd-4, 6, 7b, 8a, 17, 21ab', response: 'Ps 31:6a' },
      acclamation: 'Jn 6:35ab',
      gospel: 'Jn 6:30-35',
    },
    wednesday: {
      first: 'Acts 8:1b-8',
      psalm: { citation: 'Ps 66:1-3a, 4-5, 6-7a', response: 'Ps 66:1' },
      acclamation: 'Jn 6:40',
      gospel: 'Jn 6:35-40',
    },
    thursday: {
      first: 'Acts 8:26-40',
      psalm: { citation: 'Ps 66:8-9, 16-17, 20', response: 'Ps 66:1' },
      acclamation: 'Jn 6:51',
      gospel: 'Jn 6:44-51',
    },
    friday: {
      first: 'Acts 9:1-20',
      psalm: { citation: 'Ps 117:1, 2', response: 'Mk 16:15' },
      acclamation: 'Jn 6:56',
      gospel: 'Jn 6:52-59',
    },
    saturday: {
      first: 'Acts 9:31-42',
      psalm: { citation: 'Ps 116:12-13, 14-15, 16-17', response: 'Ps 116:12' },
      acclamation: 'Jn 6:63c, 68c',
      gospel: 'Jn 6:60-69',
    },
  },
  4: {
    monday: {
      first: 'Acts 11:1-18',
      psalm: { citation: 'Ps 42:2-3; 43:3, 4', response: 'cf. Ps 42:3a' },
      acclamation: 'Jn 10:14',
      gospel: 'Jn 10:1-10',
    },
    tuesday: {
      first: 'Acts 11:19-26',
      psalm: { citation: 'Ps 87:1b-3, 4-5, 6-7', response: 'Ps 117:1a' },
      acclamation: 'Jn 10:27',
      gospel: 'Jn 10:22-30',
    },
    wednesday: {
      first: 'Acts 12:24-13:5a',
      psalm: { citation: 'Ps 67:2-3, 5, 6, 8', response: 'Ps 67:4' },
      acclamation: 'Jn 8:12',
      gospel: 'Jn 12:44-50',
    },
    thursday: {
      first: 'Acts 13:13-25',
      psalm: { citation: 'Ps 89:2-3, 21-22, 25, 27', response: 'Ps 89:2' },
      acclamation: 'Rv 1:5ab',
      gospel: 'Jn 13:16-20',
    },
    friday: {
      first: 'Acts 13:26-33',
      psalm: { citation: 'Ps 2:6-7, 8-9, 10-11ab', response: 'Ps 2:7bc' },
      acclamation: 'Jn 14:6',
      gospel: 'Jn 14:1-6',
    },
    saturday: {
      first: 'Acts 13:44-52',
      psalm: { citation: 'Ps 98:1, 2-3ab, 3cd-4', response: 'Ps 98:3cd' },
      acclamation: 'Jn 8:31b-32',
      gospel: 'Jn 14:7-14',
    },
  },
  5: {
    monday: {
      first: 'Acts 14:5-18',
      psalm: { citation: 'Ps 115:1-2, 3-4, 15-16', response: 'Ps 115:1ab' },
      acclamation: 'Jn 14:26',
      gospel: 'Jn 14:21-26',
    },
    tuesday: {
      first: 'Acts 14:19-28',
      psalm: { citation: 'Ps 145:10-11, 12-13ab, 21', response: 'cf. Ps 145:12' },
      acclamation: 'Lk 24:46, 26',
      gospel: 'Jn 14:27-31a',
    },
    wednesday: {
      first: 'Acts 15:1-6',
      psalm: { citation: 'Ps 122:1-2, 3-4ab, 4cd-5', response: 'cf. Ps 122:1' },
      acclamation: 'Jn 15:4a, 5b',
      gospel: 'Jn 15:1-8',
    },
    thursday: {
      first: 'Acts 15:7-21',
      psalm: { citation: 'Ps 96:1-2a, 2b-3, 10', response: 'Ps 96:3' },
      acclamation: 'Jn 10:27',
      gospel: 'Jn 15:9-11',
    },
    friday: {
      first: 'Acts 15:22-31',
      psalm: { citation: 'Ps 57:8-9, 10, 12', response: 'Ps 57:10a' },
      acclamation: 'Jn 15:15b',
      gospel: 'Jn 15:12-17',
    },
    saturday: {
      first: 'Acts 16:1-10',
      psalm: { citation: 'Ps 100:1b-2, 3, 5', response: 'Ps 100:2a' },
      acclamation: 'Col 3:1',
      gospel: 'Jn 15:18-21',
    },
  },
  6: {
    monday: {
      first: 'Acts 16:11-15',
      psalm: { citation: 'Ps 149:1b-2, 3-4, 5-6a, 9b', response: 'cf. Ps 149:4a' },
      acclamation: 'Jn 15:26b-27a',
      gospel: 'Jn 15:26-16:4a',
    },
    tuesday: {
      first: 'Acts 16:22-34',
      psalm: { citation: 'Ps 138:1-2ab, 2cde-3, 7c-8', response: 'Ps 138:7c' },
      acclamation: 'Jn 16:7, 13',
      gospel: 'Jn 16:5-11',
    },
    wednesday: {
      first: 'Acts 17:15, 22-18:1',
      psalm: { citation: 'Ps 148:1-2, 11-12, 13, 14', response: 'Pleni sunt caeli et terra' },
      acclamation: 'Jn 14:16',
      gospel: 'Jn 16:12-15',
    },
    thursday: {
      first: 'Acts 18:1-8',
      psalm: { citation: 'Ps 98:1, 2-3ab, 3cd-4', response: 'cf. Ps 98:2b' },
      acclamation: 'Jn 14:18',
      gospel: 'Jn 16:16-20',
    },
    friday: {
      first: 'Acts 18:9-18',
      psalm: { citation: 'Ps 47:2-3, 4-5, 6-7', response: 'Ps 47:8a' },
      acclamation: 'Lk 24:46, 26',
      gospel: 'Jn 16:20-23',
    },
    saturday: {
      first: 'Acts 18:23-28',
      psalm: { citation: 'Ps 47:2-3, 8-9, 10', response: 'Ps 47:8a' },
      acclamation: 'Jn 16:28',
      gospel: 'Jn 16:23b-28',
    },
  },
  7: {
    monday: {
      first: 'Acts 19:1-8',
      psalm: { citation: 'Ps 68:2-3ab, 4-5acd, 6-7ab', response: 'Ps 68:33a' },
      acclamation: 'Col 3:1',
      gospel: 'Jn 16:29-33',
    },
    tuesday: {
      first: 'Acts 20:17-27',
      psalm: { citation: 'Ps 68:10-11, 20-21', response: 'Ps 68:33a' },
      acclamation: 'Jn 14:16',
      gospel: 'Jn 17:1-11a',
    },
    wednesday: {
      first: 'Acts 20:28-38',
      psalm: { citation: 'Ps 68:29-30, 33-35a, 35bc-36ab', response: 'Ps 68:33a' },
      acclamation: 'Jn 17:17b, 17a',
      gospel: 'Jn 17:11b-19',
    },
    thursday: {
      first: 'Acts 22:30; 23:6-11',
      psalm: { citation: 'Ps 16:1-2a, 5, 7-8, 9-10, 11', response: 'Ps 16:1' },
      acclamation: 'Jn 17:21',
      gospel: 'Jn 17:20-26',
    },
    friday: {
      first: 'Acts 25:13b-21',
      psalm: { citation: 'Ps 103:1-2, 11-12, 19-20ab', response: 'Ps 103:19a' },
      acclamation: 'Jn 14:26',
      gospel: 'Jn 21:15-19',
    },
    saturday: {
      first: 'Acts 28:16-20, 30-31',
      psalm: { citation: 'Ps 11:4, 5, 7', response: 'cf. Ps 11:7b' },
      acclamation: 'Jn 16:7, 13',
      gospel: 'Jn 21:20-25',
    },
  },
};
