import { NewBulletin } from '@parish/contract';
import { addDays, dayOfWeek } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import type { ParsedResult } from 'chrono-node';
import * as english from 'chrono-node/en';
import * as spanish from 'chrono-node/es';
import { monthName, spanishMonthName, weekdayName } from './date-words';

export interface WrittenDate {
  date: string;
  /** It has its year and one reading. 3/4/2027 has two. */
  isCertain: boolean;
  /** It gives no hour, and no range longer than a weekend. */
  isOneDay: boolean;
  language: Language;
}

const mayHaveDate = new RegExp(String.raw`\b${monthName}|\d[/.-]\d+[/.-]\d`, 'iu');
const spanishMonth = new RegExp(String.raw`\b${spanishMonthName}`, 'iu');
const spanishMonthFirst = new RegExp(
  String.raw`\b(${spanishMonthName}) (\d{1,2}(?: ?[-–] ?\d{1,2})?)\b`,
  'iu',
);
const leadingWeekday = new RegExp(`^${weekdayName}`, 'iu');

/** The readings of a phrase's date, and its other words. A date with no year is taken near today. */
export function splitDate(phrase: string, today: string): { dates: WrittenDate[]; words: string } {
  const text = forChrono(phrase);
  const language = spanishMonth.test(text) ? 'es' : 'en';
  const reference = { instant: new Date(today), timezone: 0 };

  const results = (mayHaveDate.test(text) ? [english, spanish] : [])
    .flatMap(({ strict }) => strict.parse(text, reference))
    .filter(({ start }) => start.isCertain('day'))
    .filter((result) => NewBulletin.shape.editionDate.safeParse(firstDayOf(result)).success);

  const [longest] = results.toSorted((one, other) => other.text.length - one.text.length);
  if (!longest) return { dates: [], words: phrase };

  const readings = results.filter((result) => result.text === longest.text);
  const isAmbiguous = new Set(readings.map(firstDayOf)).size > 1;

  const dates = readings.map((result): WrittenDate => {
    const { start, end } = result;
    const first = firstDayOf(result);

    // A range that begins on Saturday belongs to its Sunday.
    const date = end && dayOfWeek(first) === 6 ? addDays(first, 1) : first;
    const endsThatDay = !end || end.get('day') === Number(date.slice(8));

    return {
      date,
      isCertain: (start.isCertain('year') || /\d{4}/.test(result.text)) && !isAmbiguous,
      isOneDay: endsThatDay && !start.isCertain('hour'),
      language,
    };
  });

  return { dates, words: wordsAround(longest, text) };
}

function firstDayOf({ start }: ParsedResult): string {
  const parts = [start.get('year'), start.get('month'), start.get('day')];

  return parts.map((part) => String(part).padStart(2, '0')).join('-');
}

function wordsAround({ index, text }: ParsedResult, phrase: string): string {
  // chrono takes the second word of "Palm Sunday March 21" for part of the date.
  const endsTitle = /\b(palm|easter|mercy|pentecost|trinity) $/i.test(phrase.slice(0, index));
  const date = endsTitle ? text.replace(leadingWeekday, '') : text;

  return phrase.replace(date, '').replaceAll(/^[\s,:–—-]+|[\s,:–—-]+$/g, '');
}

/** Respells what chrono misses: "del 2027", "17 th", "Enero 17", and "16 & 17" or "16/17, 2027". */
function forChrono(phrase: string): string {
  return phrase
    .replace(/\bdel(?= \d{4})/i, 'de')
    .replace(/(?<=\d) (st|nd|rd|th) ?(?=,)/i, '')
    .replace(/(?<=\b\d{1,2}(?:st|nd|rd|th)?) (&|and|y) (?=\d{1,2}(?!\d|:))/i, '-')
    .replace(/(?<=\p{L}\.? \d{1,2})\/(?=\d{1,2},? \d{4})/u, '-')
    .replace(spanishMonthFirst, '$2 de $1');
}
