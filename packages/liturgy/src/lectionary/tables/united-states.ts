import type { Readings } from '../table-types';

/** The optional celebrations of the United States that have readings of their own. */
export const unitedStatesOptions: Record<string, Readings> = {
  // The Mass For Peace and Justice.
  independence_day: {
    first: ['Is 57:15-19', 'Is 9:1-6', 'Is 32:15-18', 'Phil 4:6-9', 'Col 3:12-15', 'Jas 3:13-18'],
    psalm: [
      { citation: 'Ps 85:9ab, 10, 11-12, 13-14', response: 'cf. Ps 85:9b' },
      { citation: 'Ps 72:2, 3-4ab, 7-8, 12-13, 17', response: 'cf. Ps 72:7' },
      { citation: 'Ps 122:1-2, 3-4ab, 4cd-5, 6-7, 8-9', response: 'Da pacem, Domine' },
    ],
    acclamation: ['Jn 14:27', 'Mt 5:9'],
    gospel: ['Jn 14:23-29', 'Mt 5:1-12a', 'Mt 5:38-48', 'Jn 20:19-23'],
  },
  // The Mass In Thanksgiving to God.
  thanksgiving_day: {
    first: ['Sir 50:22-24', '1 Kgs 8:55-61', 'Is 63:7-9', 'Zep 3:14-15'],
    psalm: [
      { citation: 'Ps 145:2-3, 4-5, 6-7, 8-9, 10-11', response: 'cf. Ps 145:1' },
      { citation: '1 Chr 29:10bcd, 11abc, 11d-12a, 12bcd', response: '1 Chr 29:13b' },
      { citation: 'Ps 113:1-2, 3-4, 5-6, 7-8', response: 'Ps 113:2' },
      { citation: 'Ps 138:1-2a, 2bc-3, 4-5', response: 'Ps 138:2bc' },
    ],
    second: ['1 Cor 1:3-9', 'Eph 1:3-14', 'Col 3:12-17'],
    acclamation: '1 Thes 5:18',
    gospel: [
      'Lk 17:11-19',
      'Mt 7:7-11',
      'Mt 11:25-30',
      'Mk 5:18-20',
      'Lk 1:39-55',
      'Lk 10:17-24',
      'Jn 15:9-17',
      'Jn 16:20-22',
    ],
  },
};

/** The Mass For Giving Thanks to God for the Gift of Human Life. */
export const forTheGiftOfHumanLife: Readings = {
  first: [
    'Is 49:1-6',
    'Gn 1:1-2:2',
    '2 Mc 7:1, 20-31',
    'Rom 11:33-36',
    'Eph 1:3-14',
    'Eph 3:14-21',
    'Col 1:12-20',
    '1 Jn 3:11-21',
  ],
  psalm: [
    { citation: 'Ps 139:1b-3, 13-14ab, 14c-15', response: 'Ps 139:14' },
    { citation: 'Ps 8:4-5, 6-7, 8-9', response: 'Ps 8:2ab' },
  ],
  acclamation: ['cf. Jn 6:63c, 68c', 'Ps 119:88', 'cf. Jn 17:17b, 17a'],
  gospel: [
    'Lk 1:39-56',
    'Mt 18:1-5, 10, 12-14',
    'Mk 9:30-37',
    'Lk 17:11-19',
    'Lk 23:35-43',
    'Jn 1:1-5, 9-14, 16-18',
    'Jn 6:24-35',
  ],
};
