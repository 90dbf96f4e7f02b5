import type { SundayCycle } from '../cycles';
import type { LongVigil } from '../table-types';

const inEveryYear: Omit<LongVigil, 'gospel'> = {
  lessons: [
    {
      first: ['Gn 1:1-2:2', { citation: 'Gn 1:1, 26-31a', shorterForm: true }],
      psalm: [
        { citation: 'Ps 104:1-2, 5-6, 10, 12, 13-14, 24, 35', response: 'Ps 104:30' },
        { citation: 'Ps 33:4-5, 6-7, 12-13, 20, 22', response: 'Ps 33:5b' },
      ],
    },
    {
      first: ['Gn 22:1-18', { citation: 'Gn 22:1-2, 9a, 10-13, 15-18', shorterForm: true }],
      psalm: { citation: 'Ps 16:5, 8, 9-10, 11', response: 'Ps 16:1' },
    },
    {
      first: 'Ex 14:15-15:1',
      psalm: { citation: 'Ex 15:1-2, 3-4, 5-6, 17-18', response: 'Ex 15:1b' },
    },
    {
      first: 'Is 54:5-14',
      psalm: { citation: 'Ps 30:2, 4, 5-6, 11-12, 13', response: 'Ps 30:2a' },
    },
    {
      first: 'Is 55:1-11',
      psalm: { citation: 'Is 12:2-3, 4, 5-6', response: 'Is 12:3' },
    },
    {
      first: 'Bar 3:9-15, 32-4:4',
      psalm: { citation: 'Ps 19:8, 9, 10, 11', response: 'Jn 6:68c' },
    },
    {
      first: 'Ez 36:16-17a, 18-28',
      // The first when there are baptisms, and either of the others when there are none.
      psalm: [
        { citation: 'Ps 42:3, 5; 43:3, 4', response: 'Ps 42:2' },
        { citation: 'Is 12:2-3, 4bcd, 5-6', response: 'Is 12:3' },
        { citation: 'Ps 51:12-13, 14-15, 18-19', response: 'Ps 51:12a' },
      ],
    },
  ],
  second: 'Rom 6:3-11',
  alleluiaPsalm: { citation: 'Ps 118:1-2, 16-17, 22-23', response: 'Alleluia, alleluia, alleluia' },
};

export const easterVigil: Record<SundayCycle, LongVigil> = {
  A: { ...inEveryYear, gospel: 'Mt 28:1-10' },
  B: { ...inEveryYear, gospel: 'Mk 16:1-7' },
  C: { ...inEveryYear, gospel: 'Lk 24:1-12' },
};
