import { calendarDay } from '@parish/liturgy/calendar';
import { dayOfWeek } from '@parish/liturgy/dates';
import {
  appointedReadings,
  type AppointedReading,
  type AppointedSet,
} from '@parish/liturgy/lectionary';
import { parseCitation } from '@parish/liturgy/scripture';
import {
  readingKinds,
  weekdays,
  type CalendarRegion,
  type ReadingKind,
} from '@parish/liturgy/vocabulary';
import { expect, test } from 'vitest';
import { referenceTable } from './reference-table';

type Row = Record<string, string>;

const rows = referenceTable('reference/liturgy/readings-by-date.csv');

const tobitNumbering = "Editions number Tobit 13 differently. We keep Felix Just's numbers.";
const malformedJonah = 'The site prints "Jon 1:1-2:1-2, 11" for Jon 1:1-2:2, 11.';
const missedYearA = "The site repeats Sunday's Gospel, which Year A replaces on this Monday.";
const easterVerse = 'The site prints 1 Cor 5:7 for the verse that it gives as 5:7b-8a in 2024.';

const knownDifferences = {
  '2023-04-09 acclamation': easterVerse,
  '2023-06-10 psalm': tobitNumbering,
  '2023-08-07 acclamation': missedYearA,
  '2023-08-07 gospel': missedYearA,
  '2023-09-27 psalm': tobitNumbering,
  '2023-10-09 first': malformedJonah,
  '2024-01-08 acclamation':
    "The site prints only Year B's verse, which we give as the alternative.",
  '2024-01-08 second':
    'A Monday Baptism has one reading, as on the site in 2023. Acts 10 is our alternative.',
  '2024-01-15 acclamation': 'The site prints Hb (Habakkuk, which has no chapter 4) for Heb.',
  '2024-09-15 first': "The site prints Is 50:5-9a. The bishops' calendar has Is 50:4c-9a.",
  '2025-01-24 acclamation':
    'The site prints 2 Cor 5:19-21 for the verse that is 5:19 on other days.',
  '2025-04-20 acclamation': easterVerse,
  '2025-09-24 psalm': tobitNumbering,
  '2025-10-06 first': malformedJonah,
  '2026-02-22 psalm': 'The site leaves out verse 14, which it prints for the same Sunday in 2023.',
  '2026-04-05 acclamation': easterVerse,
  '2026-08-04 gospel':
    "The site prints only the Gospel read the day before. The bishops' calendar has both.",
};

/** A Thursday Ascension (no. 58) and the Seventh Sunday of Easter (59) are not kept everywhere. */
function regionOf({ date, lectionary_number: number }: Row): CalendarRegion {
  const isThursdayAscension = number === '58' && weekdays[dayOfWeek(date)] === 'thursday';

  return isThursdayAscension || number === '59' ? 'us-ascension-thursday' : 'us';
}

function setsOn(date: string, region: CalendarRegion): AppointedSet[] {
  const day = calendarDay(date, region, 'en');

  return day ? appointedReadings(day, region) : [];
}

function setFor(row: Row): AppointedSet | undefined {
  const [usual, ...others] = setsOn(row.date, regionOf(row));

  switch (row.mass) {
    case 'vigil':
    case 'extended-vigil':
    case 'night':
    case 'dawn':
    case 'chrism':
      return others.find((set) => set.mass === row.mass);
    case 'thanksgiving':
      return others.find((set) => set.celebration.id === 'thanksgiving_day');
    case 'optional-memorial':
      // The record does not say which memorial it means.
      return others.find((set) => set.readings.at(-1)?.citation === row.gospel);
    default:
      return usual;
  }
}

function readingsFor(row: Row, kind: ReadingKind): AppointedReading[] {
  const inProcession = row.mass === 'procession';
  const readings = setFor(row)?.readings ?? [];

  return readings.filter(
    (reading) => reading.kind === kind && Boolean(reading.procession) === inProcession,
  );
}

/** Equal for two citations that touch the same verses. One that cannot be read equals only itself. */
function wholeVerses(citation: string): string {
  const parsed = parseCitation(citation);
  if (!parsed) return citation;

  const verses = new Set<string>();
  for (const { book, from, to } of parsed.ranges) {
    for (let place = placeOf(from); place <= placeOf(to); place++) verses.add(`${book} ${place}`);
  }

  return [...verses].sort().join();
}

/** No chapter has 1,000 verses. Base 36 gives Esther's lettered chapters a number too. */
function placeOf({ chapter, verse }: { chapter: number | string; verse: number }): number {
  return parseInt(String(chapter), 36) * 1000 + verse;
}

function offeredBy(reading: AppointedReading): string[] {
  return [reading, ...reading.alternatives].map((passage) => wholeVerses(passage.citation));
}

/** We lead with a passage that the record prints, and offer every other that it prints. */
function choiceAgrees(printed: string, reading: AppointedReading): boolean {
  const theirs = printed.split(' or ').map(wholeVerses);
  const ours = offeredBy(reading);

  return theirs.includes(ours[0]) && theirs.every((passage) => ours.includes(passage));
}

function agrees(row: Row, kind: ReadingKind): boolean {
  const ours = readingsFor(row, kind);

  // The record often leaves out a psalm or acclamation, but never the second reading of a Mass.
  if (!row[kind]) return kind !== 'second' || !row.first || ours.length === 0;

  const theirs = row[kind].split(' | ');

  return (
    theirs.length === ours.length &&
    theirs.every((printed, index) => choiceAgrees(printed, ours[index]))
  );
}

test('every recorded reading agrees by whole verses, or differs for a known reason', () => {
  const differences = rows
    .filter((row) => row.mass !== 'day-year-option')
    .flatMap((row) =>
      readingKinds.filter((kind) => !agrees(row, kind)).map((kind) => `${row.date} ${kind}`),
    );

  expect(differences.sort()).toEqual(Object.keys(knownDifferences));
});

test.each(rows.filter((row) => row.mass === 'day-year-option'))(
  "the year's optional readings on $date are among our alternatives",
  (row) => {
    expect(readingsFor(row, 'first').flatMap(offeredBy)).toContain(wholeVerses(row.first));
    expect(readingsFor(row, 'second').flatMap(offeredBy)).toContain(wholeVerses(row.second));
  },
);

test('each day recorded only as a menu of Masses has more than one Gospel in the United States', () => {
  const withOneGospel = rows
    .filter((row) => row.mass === 'several')
    .filter(({ date }) => {
      const sets = [...setsOn(date, 'us'), ...setsOn(date, 'us-ascension-thursday')];

      return new Set(sets.map((set) => set.readings.at(-1)?.citation)).size < 2;
    });

  expect(withOneGospel).toEqual([]);
});
