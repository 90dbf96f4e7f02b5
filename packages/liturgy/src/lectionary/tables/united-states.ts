import type { Readings } from '../table-types';

/** The optional celebrations of the United States that have readings of their own. */
export const unitedStatesOptions: Record<string, Readings> = {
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
