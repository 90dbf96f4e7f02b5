import type { NamedMass } from '../table-types';
import { forTheGiftOfHumanLife } from './united-states';

/** The Masses that a celebration has beside its usual one, in the order they are held. */
export const otherMasses: Record<string, NamedMass[]> = {
  nativity_of_the_lord: [
    {
      mass: 'vigil',
      readings: {
        first: 'Is 62:1-5',
        psalm: { citation: 'Ps 89:4-5, 16-17, 27, 29', response: 'Ps 89:2a' },
        second: 'Acts 13:16-17, 22-25',
        gospel: ['Mt 1:1-25', { citation: 'Mt 1:18-25', shorterForm: true }],
      },
    },
    {
      mass: 'night',
      readings: {
        first: 'Is 9:1-6',
        psalm: { citation: 'Ps 96:1-2a, 2b-3, 11-12, 13', response: 'Lk 2:11' },
        second: 'Ti 2:11-14',
        acclamation: 'Lk 2:10-11',
        gospel: 'Lk 2:1-14',
      },
    },
    {
      mass: 'dawn',
      readings: {
        first: 'Is 62:11-12',
        psalm: { citation: 'Ps 97:1, 6, 11-12', response: 'Lux fulgebit hodie' },
        second: 'Ti 3:4-7',
        acclamation: 'Lk 2:14',
        gospel: 'Lk 2:15-20',
      },
    },
  ],
  day_of_prayer_for_the_unborn: [{ mass: 'optional', readings: forTheGiftOfHumanLife }],
  thursday_of_the_lords_supper: [
    {
      mass: 'chrism',
      readings: {
        first: 'Is 61:1-3a, 6a, 8b-9',
        psalm: { citation: 'Ps 89:21-22, 25, 27', response: 'Ps 89:2' },
        second: 'Rv 1:5-8',
        acclamation: 'Is 61:1',
        gospel: 'Lk 4:16-21',
      },
    },
  ],
  pentecost_sunday: [
    {
      mass: 'vigil',
      readings: {
        first: ['Gn 11:1-9', 'Ex 19:3-8a, 16-20b', 'Ez 37:1-14', 'Jl 3:1-5'],
        psalm: { citation: 'Ps 104:1-2, 24, 35, 27-28, 29, 30', response: 'cf. Ps 104:30' },
        second: 'Rom 8:22-27',
        gospel: 'Jn 7:37-39',
      },
    },
    {
      mass: 'extended-vigil',
      readings: {
        lessons: [
          {
            first: 'Gn 11:1-9',
            psalm: { citation: 'Ps 33:10-11, 12-13, 14-15', response: 'Ps 33:12' },
          },
          {
            first: 'Ex 19:3-8a, 16-20b',
            psalm: [
              { citation: 'Dn 3:52, 53, 54, 55, 56', response: 'Dn 3:52b' },
              { citation: 'Ps 19:8, 9, 10, 11', response: 'Jn 6:68c' },
            ],
          },
          {
            first: 'Ez 37:1-14',
            psalm: { citation: 'Ps 107:2-3, 4-5, 6-7, 8-9', response: 'Ps 107:1' },
          },
          {
            first: 'Jl 3:1-5',
            psalm: { citation: 'Ps 104:1-2, 24, 35, 27-28, 29-30', response: 'cf. Ps 104:30' },
          },
        ],
        second: 'Rom 8:22-27',
        gospel: 'Jn 7:37-39',
      },
    },
  ],
  nativity_of_john_the_baptist: [
    {
      mass: 'vigil',
      readings: {
        first: 'Jer 1:4-10',
        psalm: { citation: 'Ps 71:1-2, 3-4a, 5-6ab, 15ab, 17', response: 'Ps 71:6' },
        second: '1 Pt 1:8-12',
        acclamation: 'cf. Jn 1:7; Lk 1:17',
        gospel: 'Lk 1:5-17',
      },
    },
  ],
  peter_and_paul_apostles: [
    {
      mass: 'vigil',
      readings: {
        first: 'Acts 3:1-10',
        psalm: { citation: 'Ps 19:2-3, 4-5', response: 'Ps 19:5' },
        second: 'Gal 1:11-20',
        acclamation: 'Jn 21:17',
        gospel: 'Jn 21:15-19',
      },
    },
  ],
  assumption_of_the_blessed_virgin_mary: [
    {
      mass: 'vigil',
      readings: {
        first: '1 Chr 15:3-4, 15-16; 16:1-2',
        psalm: { citation: 'Ps 132:6-7, 9-10, 13-14', response: 'Ps 132:8' },
        second: '1 Cor 15:54b-57',
        acclamation: 'Lk 11:28',
        gospel: 'Lk 11:27-28',
      },
    },
  ],
};
