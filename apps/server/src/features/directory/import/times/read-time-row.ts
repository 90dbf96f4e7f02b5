import { guessCategory, limits, readClock, weekdayOf, type TimeCategory } from '@parish/contract';
import type { GivenTime } from '../../../schedule/regular-times/time';
import { capitalized } from '../../../schedule/written-schedule/meaning/details';
import {
  doubtAbout,
  readDays,
  readLanguage,
} from '../../../schedule/written-schedule/read-schedule';
import { readDate } from './cells';
import { readRemarks } from './remarks';
import { textOfNote, type RowNote } from './row-notes';

export const timeRowColumns = {
  parishId: ['church id', 'external id', 'id'],
  category: ['type', 'kind', 'service', 'service type', 'event type'],
  day: ['days', 'weekday', 'day of week', 'day of the week'],
  pattern: ['recurrence', 'frequency', 'week of month', 'weeks'],
  date: ['event date'],
  start: ['time start', 'start time', 'starts', 'time', 'from'],
  end: ['time end', 'end time', 'ends', 'until', 'to'],
  language: [],
  location: ['place'],
  notes: ['note'],
};

type Column = keyof typeof timeRowColumns;
type Cells = Partial<Record<Column, string>>;

export interface TimesFile {
  /** A single date before this one has passed. */
  firstDate: string;
  hasTwentyFourHours: boolean;
  hasDayFirst: boolean;
  hasCategories: boolean;
}

/** Either why the row is skipped, or what it gives. */
type RowReading =
  { skipped: string } | { times: GivenTime[]; notes: RowNote[]; leftOut: LeftOut[] };

interface LeftOut {
  column: Column;
  reason: string;
}

export function readTimeRow(cells: Cells, file: TimesFile): RowReading {
  const category = file.hasCategories ? guessCategory(cells.category ?? '') : 'mass';
  if (category === 'event') return { skipped: 'It is not a Mass, Confession or Adoration' };

  const date = cells.date && readDate(cells.date, file.hasDayFirst);
  if (cells.date && !date)
    return { skipped: 'Its date is not written like 2027-12-25 or 12/25/2027' };
  if (date && date < file.firstDate) return { skipped: 'Its date has passed' };

  const remarks = readRemarks(cells);
  const words = remarks.others.join(', ');
  if (/(\b|_)tb[ad]\b/i.test(words)) return { skipped: 'Its time is still to be decided' };

  const appointment = remarks.isByAppointment && { category, words: 'By appointment' };

  if (!cells.start) {
    if (appointment) return noteOnly(appointment);

    return words && !date
      ? noteOnly({ category, words, when: whenOf(cells) })
      : { skipped: 'It gives no time' };
  }

  const start = readClock(cells.start, file.hasTwentyFourHours);
  if (!start) return { skipped: 'Its time is not written like 5:30 PM or 17:30' };

  if (!date && category !== 'adoration' && start < '05:00') {
    return { skipped: 'A time before 5:00 AM is most likely a slip for PM' };
  }

  const days = date
    ? [{ weekday: weekdayOf(date), week: null, date }]
    : daysOf(cells, remarks.weeks);
  const doubt = date ? undefined : doubtAbout(`${cells.category ?? ''} ${words}`);
  if (!days || doubt) return irregular(cells, category, words);

  const { leftOut, ...details } = detailsOf(cells, { category, start }, file);
  const notes = appointment ? [appointment] : [];

  return { times: days.map((day) => ({ category, start, ...day, ...details })), notes, leftOut };
}

/** The weeks of the month may stand in Pattern, or among the notes. */
function daysOf({ day = '', pattern = '' }: Cells, weeksInNotes = '') {
  const isWeekly = /^(weekly|every( week)?)$/i.test(pattern);
  const days = isWeekly ? readDays(day) : (readDays(pattern) ?? readDays(`${pattern} ${day}`));
  if (days?.some(({ week }) => week !== null)) return days;

  if (weeksInNotes) return readDays(`${weeksInNotes} ${day || pattern}`);

  // A bare weekday under Pattern has lost its "1st and 3rd". It is not every week's.
  return day ? days && readDays(day) : undefined;
}

/** A time that is not plainly weekly or monthly is shown in the directory's own words. */
function irregular(cells: Cells, category: TimeCategory, words: string): RowReading {
  const hasDay = Boolean(cells.day ?? cells.pattern);
  const isAllDay =
    readClock(cells.start ?? '', true) === '00:00' && /^(11|23):59/.test(cells.end ?? '');

  if (!hasDay && category === 'adoration' && isAllDay)
    return noteOnly({ category, words: 'Perpetual Adoration' });
  if (!hasDay && !doubtAbout(words)) return { skipped: 'It gives no day' };
  if (!cells.day && readDays(cells.pattern ?? '') && !doubtAbout(words)) {
    return { skipped: 'Its pattern does not say which weeks of the month' };
  }

  const leftOut: LeftOut = {
    column: cells.pattern ? 'pattern' : 'notes',
    reason: 'Not a plain weekly or monthly time, so it is shown as a note',
  };
  return noteOnly({ category, words, when: whenOf(cells) }, [leftOut]);
}

function noteOnly(note: RowNote, leftOut: LeftOut[] = []): RowReading {
  if (textOfNote(note).length > limits.standingNoteLength) {
    return { skipped: `As a note, it is over ${limits.standingNoteLength} characters long` };
  }
  return { times: [], notes: [note], leftOut };
}

/** "Fri 7:00 PM – 8:00 PM", as the file has it. */
function whenOf({ day, pattern, start, end }: Cells): string {
  const hours = [start, end].filter(Boolean).join(' – ');

  return [pattern, day, hours].filter(Boolean).join(' ');
}

function detailsOf(cells: Cells, time: Pick<GivenTime, 'category' | 'start'>, file: TimesFile) {
  const leftOut: LeftOut[] = [];

  function leaveOut(column: Column, reason: string) {
    leftOut.push({ column, reason });
    return null;
  }

  function readEnd(text: string) {
    const end = readClock(text, file.hasTwentyFourHours);
    if (!end) return leaveOut('end', 'It is not written like 5:30 PM or 17:30');
    if (end === time.start) return null;

    // Only Adoration goes on through the night.
    const isSound = end > time.start || time.category === 'adoration';
    return isSound ? end : leaveOut('end', 'It is before the start');
  }

  function readText(column: Column, text: string, most: number) {
    return text.length > most
      ? leaveOut(column, `It is over ${most} characters long`)
      : capitalized(text) || null;
  }

  const remarks = readRemarks(cells);
  const language = readLanguage(cells.language ?? '');
  // Such as "bilingual", which is no one language.
  const otherLanguage = language ? [] : (cells.language ?? []);

  return {
    end: cells.end ? readEnd(cells.end) : null,
    language: remarks.language ?? language ?? null,
    location: readText('location', cells.location ?? '', limits.titleLength),
    notes: readText(
      'notes',
      [otherLanguage, remarks.others].flat().join(', '),
      limits.descriptionLength,
    ),
    leftOut,
  };
}
