import type { Celebrations } from '../table-types';

export const ordinarySolemnities: Celebrations = {
  most_holy_trinity: {
    A: {
      first: 'Ex 34:4b-6, 8-9',
      psalm: { citation: 'Dn 3:52, 53, 54, 55, 56', response: 'Dn 3:52b' },
      second: '2 Cor 13:11-13',
      acclamation: 'Rv 1:8',
      gospel: 'Jn 3:16-18',
    },
    B: {
      first: 'Dt 4:32-34, 39-40',
      psalm: { citation: 'Ps 33:4-5, 6, 9, 18-19, 20, 22', response: 'Ps 33:12b' },
      second: 'Rom 8:14-17',
      acclamation: 'Rv 1:8',
      gospel: 'Mt 28:16-20',
    },
    C: {
      first: 'Prv 8:22-31',
      psalm: { citation: 'Ps 8:4-5, 6-7, 8-9', response: 'Ps 8:2a' },
      second: 'Rom 5:1-5',
      acclamation: 'Rv 1:8',
      gospel: 'Jn 16:12-15',
    },
  },
  most_holy_body_and_blood_of_christ: {
    A: {
      first: 'Dt 8:2-3, 14b-16a',
      psalm: { citation: 'Ps 147:12-13, 14-15, 19-20', response: 'Ps 147:12' },
      second: '1 Cor 10:16-17',
      acclamation: 'Jn 6:51',
      gospel: 'Jn 6:51-58',
    },
    B: {
      first: 'Ex 24:3-8',
      psalm: { citation: 'Ps 116:12-13, 15-16, 17-18', response: 'Ps 116:13' },
      second: 'Heb 9:11-15',
      acclamation: 'Jn 6:51',
      gospel: 'Mk 14:12-16, 22-26',
    },
    C: {
      first: 'Gn 14:18-20',
      psalm: { citation: 'Ps 110:1, 2, 3, 4', response: 'Ps 110:4b' },
      second: '1 Cor 11:23-26',
      acclamation: 'Jn 6:51',
      gospel: 'Lk 9:11b-17',
    },
  },
  most_sacred_heart_of_jesus: {
    A: {
      first: 'Dt 7:6-11',
      psalm: { citation: 'Ps 103:1-2, 3-4, 6-7, 8, 10', response: 'cf. Ps 103:17' },
      second: '1 Jn 4:7-16',
      acclamation: 'Mt 11:29ab',
      gospel: 'Mt 11:25-30',
    },
    B: {
      first: 'Hos 11:1, 3-4, 8c-9',
      psalm: { citation: 'Is 12:2-3, 4bcd, 5-6', response: 'Is 12:3' },
      second: 'Eph 3:8-12, 14-19',
      acclamation: ['Mt 11:29ab', '1 Jn 4:10b'],
      gospel: 'Jn 19:31-37',
    },
    C: {
      first: 'Ez 34:11-16',
      psalm: { citation: 'Ps 23:1-3a, 3b-4, 5, 6', response: 'Ps 23:1' },
      second: 'Rom 5:5b-11',
      acclamation: ['Mt 11:29ab', 'Jn 10:14'],
      gospel: 'Lk 15:3-7',
    },
  },
};
