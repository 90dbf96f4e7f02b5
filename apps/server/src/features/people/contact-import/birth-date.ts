import { addDays } from '@parish/liturgy/dates';
import * as english from 'chrono-node/en';
import * as spanish from 'chrono-node/es';

const adultAge = 18;
const oldestAge = 110;

/** In characters. It bounds the parsing that one cell can cause. */
const longestDate = 60;

/** Between them, they read 2/4/2009 both as February and as April. */
const parsers = [english.casual, english.GB, spanish.casual];

/** A birth date is unclear only if one way to read it makes an adult and another a child. */
export function ageGroupOf(birthDate: string, today: string): 'adult' | 'child' | 'unclear' {
  const thisYear = Number(today.slice(0, 4));

  // Parsing is slow, and the year alone settles most dates.
  const year = /^\d{4}(?=-\d\d-\d\d$)|(?<=^\d\d?\/\d\d?\/)[12]\d{3}$/.exec(birthDate)?.[0];
  if (Number(year) < thisYear - adultAge) return 'adult';

  const lastAdultBirthday = `${thisYear - adultAge}${today.slice(4)}`;
  const dates = possibleDates(birthDate, thisYear);

  if (dates.every((date) => date <= lastAdultBirthday)) return 'adult';
  return dates.every((date) => date > lastAdultBirthday) ? 'child' : 'unclear';
}

/** None for text without a year, such as "unknown" or "March 4", which says nothing of age. */
function possibleDates(text: string, thisYear: number): string[] {
  const isExcelSerial = /^\d{5}(\.\d+)?$/.test(text);
  if (isExcelSerial) return [addDays('1899-12-30', parseInt(text))];

  const written = forChrono(text);
  const dates = parsers
    .flatMap((parser) => parser.parse(written.slice(0, longestDate)))
    .filter(({ start }) => start.isCertain('year') && start.isCertain('day'))
    .flatMap(({ start }) => {
      const monthAndDay = `${twoDigits(start.get('month'))}-${twoDigits(start.get('day'))}`;
      const year = Number(start.get('year'));
      const years = written.includes(String(year)) ? [year] : inEitherCentury(year, thisYear);

      return years.map((each) => `${each}-${monthAndDay}`);
    });
  if (dates.length > 0) return dates;

  return yearsIn(written, thisYear).flatMap((year) => [`${year}-01-01`, `${year}-12-31`]);
}

/** A year alone still gives an age, and so does the year of a mistyped date such as 9/31/15. */
function yearsIn(text: string, thisYear: number): number[] {
  const fullYear = /\d{4}/.exec(text)?.[0];
  if (fullYear) return [Number(fullYear)];

  const shortYear = /(?:\d\D{1,20}\d\d?|\d ?[a-z]{3,10})\W{1,3}(\d\d?)$/i.exec(text)?.[1];
  return shortYear ? inEitherCentury(Number(shortYear), thisYear) : [];
}

/** Drops the time, and respells forms that chrono misses: 20150601, "6 1 15", 1-dic-15, Jun-1-15. */
function forChrono(text: string): string {
  return text
    .replace(/[T ]\d{1,2}:\d\d.*$/, '')
    .replace(/^((?:19|20)\d\d)([01]\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d?)(\d\d)(\d{4})$/, '$1/$2/$3')
    .replace(/^(\d+)\W+(\d+)\W+(\d+)$/, '$1/$2/$3')
    .replace(/^(\d\d?)\W+([a-z]+)\W+(\d+)$/i, '$1 $2 $3')
    .replace(/^([a-z]+)\W*(\d\d?)[a-z]*\W+(\d+)$/i, '$2 $1 $3');
}

function inEitherCentury(year: number, thisYear: number): number[] {
  const years = [1900 + (year % 100), 2000 + (year % 100)];

  return years.filter((each) => each <= thisYear && each >= thisYear - oldestAge);
}

function twoDigits(number: number | null): string {
  return String(number).padStart(2, '0');
}
