import type { SampleParish } from './sample-parish';
import { adoration, confession, dailyMass, monthly, sundayMass, vigilMass } from './times';

const inIllinois = { region: 'IL', timezone: 'America/Chicago' };

/** Parishes with no staff: one with the directory's times, and one with none. */
export const unclaimedParishes: SampleParish[] = [
  {
    ...inIllinois,
    name: 'St. Casimir on the Sangamon',
    street: '58 Ferry Landing Road',
    city: 'Riverton',
    postalCode: '62561',
    lat: 39.8442,
    lng: -89.5395,
    phone: '(217) 555-0173',
    website: 'https://stcasimir.example.org',
    events: [
      vigilMass('16:30', { language: 'en' }),
      sundayMass('08:00', { language: 'en', notes: 'Livestream' }),
      sundayMass('10:00', { language: 'pl' }),
      dailyMass('TU,TH', '07:30', { language: 'en', location: 'Chapel' }),
      dailyMass('FR', '18:30', {
        language: 'la',
        rrule: monthly('1FR'),
      }),
      confession('SA', '15:30'),
      adoration(monthly('1FR'), '19:00', { location: 'Chapel', notes: 'With Benediction' }),
    ],
    standingNotes: [
      { category: 'mass', text: 'Holy days: 8:00 AM and 7:00 PM' },
      { category: 'confession', text: 'Or by appointment' },
    ],
  },
  {
    ...inIllinois,
    name: 'Our Lady of the Orchards',
    street: '210 Cider Mill Lane',
    city: 'Rochester',
    postalCode: '62563',
    lat: 39.7495,
    lng: -89.5318,
    phone: '(217) 555-0186',
    website: 'https://orchards.example.org',
    events: [],
  },
];
