import type { Readings } from '../table-types';

/** Readings that tell of the saint or mystery itself, and so replace those of the weekday. */
export const properOnMemorials: Record<string, Partial<Readings>> = {
  timothy_of_ephesus_and_titus_of_crete_bishops: {
    first: ['2 Tm 1:1-8', 'Ti 1:1-5'],
    psalm: { citation: 'Ps 96:1-2a, 2b-3, 7-8a, 10', response: 'Ps 96:3' },
  },
  joseph_the_worker: {
    first: ['Gn 1:26-2:3', 'Col 3:14-15, 17, 23-24'],
    psalm: { citation: 'Ps 90:2, 3-4, 12-13, 14, 16', response: 'cf. Ps 90:17b' },
    acclamation: 'Ps 68:20',
    gospel: 'Mt 13:54-58',
  },
  mary_mother_of_the_church: {
    first: ['Gn 3:9-15, 20', 'Acts 1:12-14'],
    psalm: { citation: 'Ps 87:1-2, 3, 5, 6-7', response: 'Ps 87:3' },
    gospel: 'Jn 19:25-34',
  },
  immaculate_heart_of_mary: { acclamation: 'cf. Lk 2:19', gospel: 'Lk 2:41-51' },
  barnabas_apostle: {
    first: 'Acts 11:21b-26; 13:1-3',
    psalm: { citation: 'Ps 98:1, 2-3ab, 3cd-4, 5-6', response: 'cf. Ps 98:2b' },
  },
  martha_of_bethany_mary_of_bethany_and_lazarus_of_bethany: {
    acclamation: 'Jn 8:12',
    gospel: ['Jn 11:19-27', 'Lk 10:38-42'],
  },
  passion_of_saint_john_the_baptist: { acclamation: 'Mt 5:10', gospel: 'Mk 6:17-29' },
  our_lady_of_sorrows: {
    gospel: ['Jn 19:25-27', 'Lk 2:33-35'],
  },
  holy_guardian_angels: { acclamation: 'Ps 103:21', gospel: 'Mt 18:1-5, 10' },
  dedication_of_the_basilicas_of_saints_peter_and_paul_apostles: {
    first: 'Acts 28:11-16, 30-31',
    psalm: { citation: 'Ps 98:1, 2-3ab, 3cd-4, 5-6', response: 'cf. Ps 98:2b' },
    gospel: 'Mt 14:22-33',
  },
};
