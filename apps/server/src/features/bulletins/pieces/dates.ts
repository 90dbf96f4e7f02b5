import { NewBulletin } from '@parish/contract';
import * as english from 'chrono-node/en';
import * as spanish from 'chrono-node/es';

export function datesIn(phrase: string): string[] {
  return findDates(phrase).map(({ date }) => date);
}

/** Whether the phrase gives this one day, with no time and no other word. */
export function isOnlyDate(phrase: string, wanted: string | null): boolean {
  return findDates(phrase).some(
    ({ date, text, isOneDay }) => date === wanted && isOneDay && text === forChrono(phrase),
  );
}

/** Only a date with its year and the month's name is unambiguous: 3/4/2027 has two readings. */
function findDates(phrase: string) {
  return [english, spanish]
    .flatMap((language) => language.strict.parse(forChrono(phrase)))
    .filter(({ text }) => /\p{L}{3}/u.test(text) && /\d{4}/.test(text) && !text.includes('/'))
    .filter(({ start }) => start.isCertain('day'))
    .map(({ text, start, end }) => {
      const parts = [start.get('year'), start.get('month'), start.get('day')];
      const date = parts.map((part) => String(part).padStart(2, '0')).join('-');

      return { date, text, isOneDay: !end && !start.isCertain('hour') };
    })
    .filter(({ date }) => NewBulletin.shape.editionDate.safeParse(date).success);
}

// chrono reads "de 2027", but not "del 2027".
function forChrono(phrase: string): string {
  return phrase.replace(/\bdel(?= \d{4})/i, 'de');
}
