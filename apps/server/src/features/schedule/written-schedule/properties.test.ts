import { RegularTime, StandingNote, timeCategories, weekdays } from '@parish/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readSchedule } from './read-schedule';

const settings = { seed: 2027, numRuns: 200 };

const english = {
  days: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  first: 'First ',
  spanish: ' (Spanish)',
  headings: { mass: 'Masses', confession: 'Confessions', adoration: 'Adoration' },
  clock: (hour: number, minute: string) =>
    `${hour % 12 || 12}:${minute} ${hour < 12 ? 'a.m.' : 'p.m.'}`,
};
const terse = {
  ...english,
  days: ['SUN.', 'MON.', 'TUES.', 'WED.', 'THURS.', 'FRI.', 'SAT.'],
  first: '1ST ',
  clock: (hour: number, minute: string) =>
    `${hour % 12 || 12}.${minute}${hour < 12 ? 'AM' : 'PM'}`.replace('.00', ''),
};
const spanish = {
  days: ['domingo', 'lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado'],
  first: 'primer ',
  spanish: ' en español',
  headings: { mass: 'Misas', confession: 'Confesiones', adoration: 'Hora Santa' },
  clock: (hour: number, minute: string) => `${String(hour).padStart(2, '0')}:${minute}`,
};

type Rows = [day: string, times: string[]][];
const layouts = {
  'a line for each day': (rows: Rows) =>
    rows.map(([day, times]) => `\n• ${day}: ${times.join(', ')}`),
  'a line for each time': (rows: Rows) =>
    rows.map(([day, times]) => `\r\n${day}\r\n${times.join('\r\n')}`),
  'rows with tabs': (rows: Rows) => rows.map(([day, times]) => `\n${day}\t${times.join('\t')}`),
  'one line': (rows: Rows) => rows.map(([day, times]) => ` ${day} ${times.join(' & ')}`),
  'times before days': (rows: Rows) => rows.map(([day, times]) => ` ${times.join(', ')} ${day};`),
};

const anyTime = fc.record({
  hour: fc.integer({ min: 6, max: 21 }),
  minute: fc.constantFrom('00', '15', '30'),
  isSpanish: fc.boolean(),
});
const anyDay = fc.record({
  day: fc.nat(6),
  isFirst: fc.boolean(),
  times: fc.uniqueArray(anyTime, { selector: (time) => time.hour, minLength: 1, maxLength: 4 }),
});
const anySection = fc.record({
  category: fc.constantFrom(...timeCategories),
  days: fc.uniqueArray(anyDay, { selector: ({ day }) => day, minLength: 1, maxLength: 4 }),
});
const anySchedule = fc.uniqueArray(anySection, {
  selector: ({ category }) => category,
  minLength: 1,
});

test.each(Object.entries(layouts))('a schedule written as %s is read back', (_name, layout) => {
  const property = fc.property(
    anySchedule,
    fc.constantFrom(english, terse, spanish),
    (schedule, words) => {
      const sections = schedule.map(({ category, days }) => {
        const rows: Rows = days.map(({ day, isFirst, times }) => [
          `${isFirst ? words.first : ''}${words.days[day]}`,
          times.map(
            ({ hour, minute, isSpanish }) =>
              words.clock(hour, minute) + (isSpanish ? words.spanish : ''),
          ),
        ]);
        return `${words.headings[category]}:${layout(rows).join('')}`;
      });
      const written = schedule.flatMap(({ category, days }) =>
        days.flatMap(({ day, isFirst, times }) =>
          times.map(({ hour, minute, isSpanish }) => ({
            category,
            weekday: weekdays[day],
            week: isFirst ? 1 : null,
            start: spanish.clock(hour, minute),
            language: isSpanish ? 'es' : null,
          })),
        ),
      );

      expect(readSchedule(sections.join('\n'))).toMatchObject({
        times: written,
        notes: [],
        unread: [],
      });
    },
  );

  fc.assert(property, settings);
});

const pieces = `Sun|Sat|Mon-Fri|M|daily|first|last|8|10:30|5pm|24:00|noon|Mass|Confession|Adoration|Rosary|vigil|Spanish|St. Ita|chapel|no|except|before|until|by appointment|Lent|Holy Days|May 3|and|to|at|(|)|,|:|;|-|*|\t|\n|\n|İ|😀`;
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc
    .array(fc.constantFrom(...pieces.split('|')), { size: 'medium' })
    .map((words) => words.join(' ')),
);

function holdsForAnyText(check: (text: string) => void) {
  fc.assert(fc.property(anyText, check), { ...settings, numRuns: 1000 });
}

test('whatever is read from any text passes the contract’s schemas', () => {
  holdsForAnyText((text) => {
    const { times, notes } = readSchedule(text);

    expect(RegularTime.array().safeParse(times).error).toBeUndefined();
    expect(StandingNote.array().safeParse(notes).error).toBeUndefined();
  });
});

test('no text gives a time twice', () => {
  holdsForAnyText((text) => {
    const times = readSchedule(text).times.map(({ line, end, notes, ...time }) =>
      JSON.stringify(time),
    );

    expect(times).toEqual([...new Set(times)]);
  });
});

test('a text with a time in it is never passed over in silence', () => {
  holdsForAnyText((text) => {
    const { times, notes, unread } = readSchedule(`${text} 9:15am`);

    expect([...times, ...notes, ...unread]).not.toEqual([]);
  });
});
