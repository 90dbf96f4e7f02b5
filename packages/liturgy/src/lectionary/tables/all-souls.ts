import type { Readings } from '../table-types';

/** The priest chooses freely. Each list leads with the choice that the US bishops publish. */
export const allSouls: Readings = {
  first: ['Wis 3:1-9', 'Wis 4:7-15', 'Is 25:6-9'],
  psalm: [
    { citation: 'Ps 23:1-3a, 3b-4, 5, 6', response: 'Ps 23:1' },
    { citation: 'Ps 25:6, 7b, 17-18, 20-21', response: 'Ps 25:1' },
    { citation: 'Ps 27:1, 4, 7, 8b, 9a, 13-14', response: 'Ps 27:1a' },
  ],
  second: [
    'Rom 6:3-9',
    'Rom 5:5-11',
    'Rom 5:17-21',
    'Rom 8:14-23',
    'Rom 8:31b-35, 37-39',
    'Rom 14:7-9, 10c-12',
    '1 Cor 15:20-28',
    '1 Cor 15:51-57',
    '2 Cor 4:14-5:1',
    '2 Cor 5:1, 6-10',
    'Phil 3:20-21',
    '1 Thes 4:13-18',
    '2 Tm 2:8-13',
  ],
  acclamation: ['Mt 25:34', 'cf. Jn 3:16', 'cf. Jn 6:40', 'Jn 6:51', 'Jn 11:25a, 26'],
  gospel: [
    'Jn 6:37-40',
    'Mt 5:1-12a',
    'Mt 11:25-30',
    'Mt 25:31-46',
    'Lk 7:11-17',
    'Lk 23:44-46, 50, 52-53; 24:1-6a',
    'Lk 24:13-16, 28-35',
    'Jn 5:24-29',
    'Jn 6:51-58',
    'Jn 11:17-27',
    'Jn 11:32-45',
    'Jn 14:1-6',
  ],
};
