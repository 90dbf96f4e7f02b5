import type { Artwork } from '@parish/contract';
import { daysBetween } from '@parish/liturgy/dates';
import type { CalendarDay } from '@parish/liturgy/vocabulary';

/** By celebration, the subject under which a library files its painting. */
const subjectOfFeast: Partial<Record<string, string>> = {
  immaculate_conception_of_the_blessed_virgin_mary: 'Immaculate Conception',
  nativity_of_the_lord: 'Nativity',
  holy_family_of_jesus_mary_and_joseph: 'Holy Family',
  mary_mother_of_god: 'Mary, Mother of God',
  epiphany_of_the_lord: 'Epiphany',
  baptism_of_the_lord: 'Baptism of the Lord',
  ash_wednesday: 'Ash Wednesday',
  lent_1_sunday: 'Temptation',
  lent_2_sunday: 'Transfiguration',
  joseph_spouse_of_mary: 'St Joseph',
  annunciation_of_the_lord: 'Annunciation',
  palm_sunday_of_the_passion_of_the_lord: 'Passion Sunday',
  thursday_of_the_lords_supper: 'Holy Thursday',
  friday_of_the_passion_of_the_lord: 'Good Friday',
  easter_sunday: 'Easter Sunday',
  divine_mercy_sunday: 'Second Sunday of Easter',
  easter_time_4_sunday: 'Good Shepherd Sunday',
  joseph_the_worker: 'St Joseph',
  ascension_of_the_lord: 'Ascension',
  pentecost_sunday: 'Pentecost',
  most_holy_trinity: 'Trinity Sunday',
  most_holy_body_and_blood_of_christ: 'Corpus Christi',
  most_sacred_heart_of_jesus: 'Sacred Heart',
  visitation_of_mary: 'Visitation',
  transfiguration_of_the_lord: 'Transfiguration',
  assumption_of_the_blessed_virgin_mary: 'Assumption',
  queenship_of_the_blessed_virgin_mary: 'Queenship of Mary',
  exaltation_of_the_holy_cross: 'Sign of the Cross',
  michael_gabriel_and_raphael_archangels: 'St Michael',
  holy_guardian_angels: 'Guardian Angels',
  our_lady_of_the_rosary: 'Rosary',
  all_saints: 'All Saints',
  commemoration_of_all_the_faithful_departed: 'All Souls',
  our_lord_jesus_christ_king_of_the_universe: 'Christ the King',
};

/** These would be out of place on the other days of their seasons. */
const keptForTheirDay = [
  'Epiphany',
  'Baptism of the Lord',
  'Holy Thursday',
  'Ascension',
  'Pentecost',
  'All Souls',
];

/**
 * The painting of one of the day's celebrations, or else the season's paintings in daily rotation.
 * A subject may also be a celebration's whole title, so `day` must be in English.
 */
export function paintingOfDay(paintings: Artwork[], day: CalendarDay): Artwork | null {
  const subjects = day.celebrations.flatMap(({ id, title }) => [
    title,
    subjectOfFeast[id] ?? title,
  ]);

  for (const subject of subjects) {
    const own = paintings.find((painting) => hasSubject(painting, subject));
    if (own) return own;
  }

  const seasonal = paintings
    .filter(({ season }) => season === day.season)
    .filter((painting) => !keptForTheirDay.some((subject) => hasSubject(painting, subject)));
  if (seasonal.length === 0) return null;

  return seasonal.at(daysBetween('1970-01-01', day.date) % seasonal.length) ?? null;
}

function hasSubject(painting: Artwork, wanted: string) {
  const subjects = painting.subject?.split(';') ?? [];

  return subjects.some((subject) => subject.trim().toLowerCase() === wanted.toLowerCase());
}
