import { addMinutes } from '@parish/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editPieces } from './edit-pieces';
import { withSeriesEnd } from './piece-ends';
import { nextStarts } from './recurrence';
import { pieceFrom, piecesBefore } from './split-series';

const seeded = { seed: 2027, numRuns: 40 };

const anyDays = fc.constantFrom(
  'FREQ=DAILY;INTERVAL=3',
  'FREQ=WEEKLY',
  'FREQ=WEEKLY;BYDAY=TU',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,WE',
  'FREQ=MONTHLY',
  'FREQ=MONTHLY;BYDAY=1FR,-1FR',
);

/** A series at 18:00 that is split at some of its first dates, with the piece that staff open. */
const anySplitSeries = fc
  .record({
    days: anyDays,
    ending: fc.constantFrom('COUNT=10', 'UNTIL=20271130', 'UNTIL=20271130T120000Z'),
    cuts: fc.subarray([1, 2, 4, 7], { minLength: 1 }),
    choice: fc.nat(),
  })
  .map(({ days, ending, cuts, choice }) => {
    const whole = {
      id: 'first',
      title: 'Mass',
      allDay: false,
      localStart: '2027-01-07T18:00',
      localEnd: '2027-01-07T19:00',
      rrule: `${days};${ending}`,
      timezone: 'America/Chicago',
    };
    let pieces = [whole];

    for (const cut of cuts) {
      const [last, start] = [pieces.at(-1), startsOf([whole])[cut]];
      pieces = [...piecesBefore(pieces, last, start), { ...pieceFrom(last, start), id: start }];
    }
    return { days, whole, pieces, opened: pieces[choice % pieces.length] };
  });

function startsOf(pieces) {
  return pieces.flatMap((piece) => nextStarts(piece, piece.localStart, 500));
}

function edit({ pieces, opened }, changes) {
  return editPieces(pieces, { opened, edited: { ...withSeriesEnd(opened, pieces), ...changes } });
}

test('a new title reaches every piece, and changes nothing else', () => {
  fc.assert(
    fc.property(anySplitSeries, (series) => {
      const renamed = series.pieces.map((piece) => ({ ...piece, title: 'Sung Mass' }));

      expect(edit(series, { title: 'Sung Mass' })).toEqual(renamed);
    }),
    seeded,
  );
});

test('a new hour gives what it would give an unsplit series', () => {
  fc.assert(
    fc.property(anySplitSeries, fc.integer({ min: -600, max: 240 }), (series, minutes) => {
      const shifted = (time) => addMinutes(time, minutes);
      const { localStart, localEnd } = series.opened;

      const pieces = edit(series, { localStart: shifted(localStart), localEnd: shifted(localEnd) });

      expect(startsOf(pieces)).toEqual(startsOf([series.whole]).map(shifted));
    }),
    seeded,
  );
});

test('a new end gives what it would give an unsplit series', () => {
  const anyEnd = fc.constantFrom('20270215', '20270601', '20280301');

  fc.assert(
    fc.property(anySplitSeries, anyEnd, (series, until) => {
      const rrule = `${series.days};UNTIL=${until}`;

      expect(startsOf(edit(series, { rrule }))).toEqual(startsOf([{ ...series.whole, rrule }]));
    }),
    seeded,
  );
});

test('new weekdays give what they would give an unsplit series', () => {
  const anyWeekdays = fc.subarray(['MO', 'TH', 'SA'], { minLength: 1 });

  fc.assert(
    fc.property(anySplitSeries, anyWeekdays, (series, weekdays) => {
      const rrule = `FREQ=WEEKLY;BYDAY=${weekdays};UNTIL=20271231`;

      expect(startsOf(edit(series, { rrule }))).toEqual(startsOf([{ ...series.whole, rrule }]));
    }),
    seeded,
  );
});

test('a series that becomes fortnightly keeps its step from piece to piece', () => {
  fc.assert(
    fc.property(anySplitSeries, (series) => {
      const starts = startsOf(edit(series, { rrule: 'FREQ=WEEKLY;INTERVAL=2;UNTIL=20271231' }));

      expect(starts).toEqual(starts.map((_, index) => addMinutes(starts[0], index * 14 * 24 * 60)));
    }),
    seeded,
  );
});
