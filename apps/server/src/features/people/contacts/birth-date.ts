import { addDays } from '@parish/liturgy/dates';

const adultAge = 18;
const oldestAge = 110;

const monthNames = [
  /jan|ene/i,
  /feb/i,
  /mar/i,
  /apr|abr/i,
  /may/i,
  /jun/i,
  /jul/i,
  /aug|ago/i,
  /sep/i,
  /oct/i,
  /nov/i,
  /dec|dic/i,
];

/** A birth date is unclear only if one way to read it makes an adult and another a child. */
export function ageGroupOf(birthDate: string, today: string): 'adult' | 'child' | 'unclear' {
  const thisYear = Number(today.slice(0, 4));
  const lastAdultBirthday = `${thisYear - adultAge}${today.slice(4)}`;
  const dates = possibleDates(birthDate, thisYear);

  if (dates.every((date) => date <= lastAdultBirthday)) return 'adult';
  return dates.every((date) => date > lastAdultBirthday) ? 'child' : 'unclear';
}

/** None for text without a year, such as "unknown" or "March 4", which says nothing of age. */
function possibleDates(text: string, thisYear: number): string[] {
  const isExcelSerial = /^\d{5}(\.\d+)?$/.test(text);
  if (isExcelSerial) return [addDays('1899-12-30', parseInt(text))];

  const date = text
    .replace(/[T ]\d{1,2}:\d\d.*$/, '')
    .replace(/^((?:19|20)\d\d)([01]\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d?)(\d\d)(\d{4})$/, '$1/$2/$3');
  const [first = '', second, third] = date.match(/\d+/g) ?? [];
  const namedMonth = monthNames.findIndex((name) => name.test(date)) + 1;

  const on = (year: string, month: string | number, day: string | number) =>
    Number(month) > 12
      ? []
      : fullYears(year, thisYear).map((full) => `${full}-${twoDigits(month)}-${twoDigits(day)}`);
  const startsWithYear = first.length === 4;

  if (second && third) {
    if (startsWithYear) return on(first, second, third);
    return [...on(third, first, second), ...on(third, second, first)];
  }
  if (second && namedMonth) {
    return startsWithYear ? on(first, namedMonth, second) : on(second, namedMonth, first);
  }

  const year = /\d{4}/.exec(date)?.[0];
  return year ? [...on(year, 1, 1), ...on(year, 12, 31)] : [];
}

function fullYears(year: string, thisYear: number): number[] {
  if (year.length > 2) return [Number(year)];

  const inEitherCentury = [1900 + Number(year), 2000 + Number(year)];
  return inEitherCentury.filter((full) => full <= thisYear && full >= thisYear - oldestAge);
}

function twoDigits(number: string | number): string {
  return String(number).padStart(2, '0');
}
