import type { CalendarDay, Celebration } from '@parish/liturgy/vocabulary';

const namesByRank = {
  solemnity: 'solemnity',
  sunday: 'sunday',
  feast: 'feast',
  memorial: 'memorial',
  'optional memorial': 'optionalMemorial',
  commemoration: 'commemoration',
  ferial: 'weekday',
} as const;

const rankNames = new Map(Object.entries(namesByRank));

const solemnitiesAmongPrincipalDays = [
  'nativity_of_the_lord',
  'epiphany_of_the_lord',
  'easter_sunday',
  'ascension_of_the_lord',
  'pentecost_sunday',
];

const nationalHolidays = ['independence_day', 'thanksgiving_day'];

/**
 * The rank as a missal prints it. The calendar's ranks settle precedence, so its highest ones mix
 * solemnities, Sundays and weekdays, and All Souls stands among the solemnities without being one.
 */
export function rankName(celebration: Celebration, day: CalendarDay) {
  if (celebration.id === 'commemoration_of_all_the_faithful_departed') return 'commemoration';
  if (solemnitiesAmongPrincipalDays.includes(celebration.id)) return 'solemnity';
  if (nationalHolidays.includes(celebration.id)) return 'optionalMass';

  const name = rankNames.get(celebration.rank);
  if (name) return name;
  if (day.weekday === 'sunday') return 'sunday';

  // The days of Easter's octave are kept as solemnities (Universal Norms, 24).
  return day.season === 'easter' ? 'solemnity' : 'principalDay';
}
