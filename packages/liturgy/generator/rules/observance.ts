import { ranks } from '../../src/calendar/ranks';
import { dayOfWeek } from '../../src/dates';
import { weekdays } from '../../src/vocabulary';
import type { CalendarRegion } from '../../src/vocabulary';
import { isUnitedStates } from '../draft';
import type { DraftDay } from '../draft';

/** The ten holy days of canon 1246. */
const holyDays = [
  'mary_mother_of_god',
  'epiphany_of_the_lord',
  'joseph_spouse_of_mary',
  'ascension_of_the_lord',
  'most_holy_body_and_blood_of_christ',
  'peter_and_paul_apostles',
  'assumption_of_the_blessed_virgin_mary',
  'all_saints',
  'immaculate_conception_of_the_blessed_virgin_mary',
  'nativity_of_the_lord',
];

/** The holy days that a higher celebration can push off their date. */
const usualDates: Record<string, string> = {
  joseph_spouse_of_mary: '03-19',
  peter_and_paul_apostles: '06-29',
  immaculate_conception_of_the_blessed_virgin_mary: '12-08',
};

const neverBindingInUs = ['joseph_spouse_of_mary', 'peter_and_paul_apostles'];

const notBindingBesideSundayInUs = [
  'mary_mother_of_god',
  'assumption_of_the_blessed_virgin_mary',
  'all_saints',
];

/** The vigil Masses of the Epiphany and the Ascension are left out: they use the day's readings. */
const celebrationsWithVigil = [
  'nativity_of_the_lord',
  'pentecost_sunday',
  'nativity_of_john_the_baptist',
  'peter_and_paul_apostles',
  'assumption_of_the_blessed_virgin_mary',
];

export function isDayOfObligation(day: DraftDay, region: CalendarRegion): boolean {
  if (weekdays[dayOfWeek(day.date)] === 'sunday') {
    return true;
  }

  if (isUnitedStates(region) && isLiftedByUsBishops(day)) {
    return false;
  }

  // The obligation does not move with an impeded holy day (Rome's note of January 23, 2025).
  return holyDays.includes(day.own.id) && !isTransferred(day);
}

/** Canon 1251. */
export function isDayOfFast({ own }: DraftDay): boolean {
  return own.id === 'ash_wednesday' || own.id === 'friday_of_the_passion_of_the_lord';
}

/** The fast days, and each Friday of Lent that is not a solemnity (canons 1251 and 1253). */
export function isDayOfAbstinence(day: DraftDay): boolean {
  const isLentenFriday = day.season === 'lent' && weekdays[dayOfWeek(day.date)] === 'friday';

  return isDayOfFast(day) || (isLentenFriday && day.own.rank !== ranks.solemnity);
}

export function hasVigil({ own }: DraftDay): boolean {
  return celebrationsWithVigil.includes(own.id);
}

function isLiftedByUsBishops({ date, own }: DraftDay): boolean {
  const weekday = weekdays[dayOfWeek(date)];
  const isBesideSunday = weekday === 'saturday' || weekday === 'monday';

  return (
    neverBindingInUs.includes(own.id) ||
    (isBesideSunday && notBindingBesideSundayInUs.includes(own.id))
  );
}

function isTransferred({ date, own }: DraftDay): boolean {
  const usualDate = usualDates[own.id];

  return usualDate !== undefined && !date.endsWith(usualDate);
}
