import { wordFor } from './wording';
import type { DayInSeason, Wording } from './wording';

const ordinals = {
  1: 'First',
  2: 'Second',
  3: 'Third',
  4: 'Fourth',
  5: 'Fifth',
  6: 'Sixth',
  7: 'Seventh',
  8: 'Eighth',
  9: 'Ninth',
  10: 'Tenth',
  11: 'Eleventh',
  12: 'Twelfth',
  13: 'Thirteenth',
  14: 'Fourteenth',
  15: 'Fifteenth',
  16: 'Sixteenth',
  17: 'Seventeenth',
  18: 'Eighteenth',
  19: 'Nineteenth',
  20: 'Twentieth',
  21: 'Twenty-First',
  22: 'Twenty-Second',
  23: 'Twenty-Third',
  24: 'Twenty-Fourth',
  25: 'Twenty-Fifth',
  26: 'Twenty-Sixth',
  27: 'Twenty-Seventh',
  28: 'Twenty-Eighth',
  29: 'Twenty-Ninth',
  30: 'Thirtieth',
  31: 'Thirty-First',
  32: 'Thirty-Second',
  33: 'Thirty-Third',
  34: 'Thirty-Fourth',
};

const seasons = {
  advent: 'of Advent',
  lent: 'of Lent',
  easter_time: 'of Easter',
  ordinary_time: 'in Ordinary Time',
};

export const english: Wording = {
  dayInSeason,
  afterEpiphany: (weekday) => `${nameOf(weekday)} after Epiphany`,
  afterAshWednesday: (weekday) => `${nameOf(weekday)} after Ash Wednesday`,
  inEasterOctave: (weekday) => `${nameOf(weekday)} within the Octave of Easter`,
  lateAdventWeekday: (day) => `Advent Weekday, December ${day}`,
  christmasWeekday: (day) => `Christmas Weekday, January ${day}`,
  titles: {
    christmas_octave_day_5: 'Fifth Day within the Octave of Christmas',
    christmas_octave_day_6: 'Sixth Day within the Octave of Christmas',
    christmas_octave_day_7: 'Seventh Day within the Octave of Christmas',
    mary_mother_of_god: 'Mary, the Holy Mother of God',
    second_sunday_after_christmas: 'Second Sunday after the Nativity',
    sunday_of_the_word_of_god: 'Third Sunday in Ordinary Time',
    holy_monday: 'Monday of Holy Week',
    holy_tuesday: 'Tuesday of Holy Week',
    holy_wednesday: 'Wednesday of Holy Week',
    thursday_of_the_lords_supper: 'Thursday of the Lord’s Supper (Holy Thursday)',
    friday_of_the_passion_of_the_lord: 'Friday of the Passion of the Lord (Good Friday)',
    holy_saturday: 'Holy Saturday',
    easter_sunday: 'Easter Sunday of the Resurrection of the Lord',
    divine_mercy_sunday: 'Second Sunday of Easter (Sunday of Divine Mercy)',
    most_holy_body_and_blood_of_christ: 'The Most Holy Body and Blood of Christ (Corpus Christi)',
    mary_mother_of_the_church: 'The Blessed Virgin Mary, Mother of the Church',
    saturday_memorial_of_mary: 'The Blessed Virgin Mary on Saturday',

    day_of_prayer_for_the_unborn: 'Day of Prayer for the Legal Protection of Unborn Children',
    independence_day: 'Independence Day',
    alphonsus_mary_liguori_bishop: 'Saint Alphonsus Liguori, Bishop and Doctor of the Church',
    john_mary_vianney_priest: 'Saint John Vianney, Priest',
    teresa_benedicta_of_the_cross_stein_virgin:
      'Saint Teresa Benedicta of the Cross, Virgin and Martyr',
    maximilian_mary_raymund_kolbe_priest: 'Saint Maximilian Kolbe, Priest and Martyr',
    joseph_of_calasanz_priest: 'Saint Joseph Calasanz, Priest',
    hildegard_of_bingen_abbess: 'Saint Hildegard of Bingen, Virgin and Doctor of the Church',
    francis_xavier_seelos_priest: 'Blessed Francis Xavier Seelos, Priest',
    john_henry_newman_priest: 'Saint John Henry Newman, Priest and Doctor of the Church',
    commemoration_of_all_the_faithful_departed:
      'The Commemoration of All the Faithful Departed (All Souls’ Day)',
    thanksgiving_day: 'Thanksgiving Day',
    immaculate_conception_of_the_blessed_virgin_mary:
      'The Immaculate Conception of the Blessed Virgin Mary',
    our_lady_of_guadalupe: 'Our Lady of Guadalupe',
  },
};

function dayInSeason({ season, week, weekday }: DayInSeason): string {
  const ordinal = wordFor(ordinals, week);
  const ofSeason = wordFor(seasons, season);

  return weekday === 'sunday'
    ? `${ordinal} Sunday ${ofSeason}`
    : `${nameOf(weekday)} of the ${ordinal} Week ${ofSeason}`;
}

function nameOf(weekday: string): string {
  return weekday.charAt(0).toUpperCase() + weekday.slice(1);
}
