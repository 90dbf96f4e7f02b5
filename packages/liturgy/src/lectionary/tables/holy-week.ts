import type { Celebrations } from '../table-types';

export const holyWeekCelebrations: Celebrations = {
  palm_sunday_of_the_passion_of_the_lord: {
    A: {
      procession: 'Mt 21:1-11',
      first: 'Is 50:4-7',
      psalm: { citation: 'Ps 22:8-9, 17-18, 19-20, 23-24', response: 'Ps 22:2a' },
      second: 'Phil 2:6-11',
      acclamation: 'Phil 2:8-9',
      gospel: ['Mt 26:14-27:66', { citation: 'Mt 27:11-54', shorterForm: true }],
    },
    B: {
      procession: ['Mk 11:1-10', 'Jn 12:12-16'],
      first: 'Is 50:4-7',
      psalm: { citation: 'Ps 22:8-9, 17-18, 19-20, 23-24', response: 'Ps 22:2a' },
      second: 'Phil 2:6-11',
      acclamation: 'Phil 2:8-9',
      gospel: ['Mk 14:1-15:47', { citation: 'Mk 15:1-39', shorterForm: true }],
    },
    C: {
      procession: 'Lk 19:28-40',
      first: 'Is 50:4-7',
      psalm: { citation: 'Ps 22:8-9, 17-18, 19-20, 23-24', response: 'Ps 22:2a' },
      second: 'Phil 2:6-11',
      acclamation: 'Phil 2:8-9',
      gospel: ['Lk 22:14-23:56', { citation: 'Lk 23:1-49', shorterForm: true }],
    },
  },
  thursday_of_the_lords_supper: {
    first: 'Ex 12:1-8, 11-14',
    psalm: { citation: 'Ps 116:12-13, 15-16, 17-18', response: 'cf. 1 Cor 10:16' },
    second: '1 Cor 11:23-26',
    acclamation: 'Jn 13:34',
    gospel: 'Jn 13:1-15',
  },
  friday_of_the_passion_of_the_lord: {
    first: 'Is 52:13-53:12',
    psalm: { citation: 'Ps 31:2, 6, 12-13, 15-16, 17, 25', response: 'Lk 23:46' },
    second: 'Heb 4:14-16; 5:7-9',
    acclamation: 'Phil 2:8-9',
    gospel: 'Jn 18:1-19:42',
  },
};
