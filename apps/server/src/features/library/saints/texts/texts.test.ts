import { limits } from '@parish/contract';
import { calendarDay, calendarRange } from '@parish/liturgy/calendar';
import { datesBetween } from '@parish/liturgy/dates';
import { calendarRegions } from '@parish/liturgy/vocabulary';
import { expect, test } from 'vitest';
import { originalTexts } from '.';

/** The days that are named only by their place in a season. */
const plainDay =
  /^(advent|christmas_time|christmas_octave|lent|easter_time|ordinary_time)_|day_after_/;

const texts = [...originalTexts.values()];

function idsInCalendar() {
  const days = datesBetween(calendarRange.first, calendarRange.last).flatMap((date) =>
    calendarRegions.map((region) => calendarDay(date, region, 'en')),
  );

  return [...new Set(days.flatMap((day) => day.celebrations.map(({ id }) => id)))];
}

test('every saint and feast of every region and year has a text', () => {
  const lacking = idsInCalendar().filter((id) => !plainDay.test(id) && !originalTexts.has(id));

  expect(lacking).toEqual([]);
});

test('every text belongs to a celebration of the calendar', () => {
  expect(idsInCalendar()).toEqual(expect.arrayContaining([...originalTexts.keys()]));
});

test('every text is whole sentences in both languages', () => {
  const wholeSentences = /^\p{Lu}.+[.!?]”? .+[.!?]”?$/u;
  const ragged = texts
    .flatMap(({ en, es }) => [en, es])
    .filter((text) => !wholeSentences.test(text));

  expect(ragged).toEqual([]);
});

test('every text is short enough for the publisher to save', () => {
  const lengths = texts.flatMap(({ en, es }) => [en.length, es.length]);

  expect(Math.max(...lengths)).toBeLessThanOrEqual(limits.saintTextLength);
});

test('the two languages give the same dates', () => {
  const numbersIn = (text: string) => text.match(/\d+/g)?.sort().join();

  expect(texts.filter(({ en, es }) => numbersIn(en) !== numbersIn(es))).toEqual([]);
});
