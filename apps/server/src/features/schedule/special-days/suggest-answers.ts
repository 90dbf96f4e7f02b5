import type { Occurrence, SheetTime } from '@parish/contract';
import { dayOfWeek } from '@parish/liturgy/dates';
import { countsByItsHour, type Feast } from '../events/feasts';
import type { LastYear } from './last-year';
import { rowsOf } from './read-answers';
import type { Entry, StoredSheet } from './stored-sheet';

/** An entry's rows, with a suggestion where staff have not yet answered for the feast. */
export function suggestedRowsOf(sheet: StoredSheet, entry: Entry, lastYear: LastYear): SheetTime[] {
  const { feast } = sheet;
  const { occurrence, slot } = entry;
  const rows = rowsOf(sheet, entry);

  const isAnswered = slot.change?.answeredFor === occurrence.localDate;
  if (!feast || isAnswered || occurrence.occasion) return rows;

  return rows.map((row) => {
    const isCancelledByStaff = !row.kept && !occurrence.cancelReason;
    if (isCancelledByStaff) return row;

    const { kept, countsForFeast, passionLiturgy } =
      lastYear.answers.find((answer) => isSameTime(answer, row)) ?? usualAnswer(feast, row);

    return { ...row, kept, countsForFeast, passionLiturgy, suggested: true };
  });
}

function isSameTime(a: SheetTime, b: SheetTime): boolean {
  const keyOf = ({ firstEventId, eventId, start }: Occurrence) =>
    `${firstEventId ?? eventId} ${start.slice(11, 16)}`;

  return a.date === b.date && keyOf(a.occurrence) === keyOf(b.occurrence);
}

function usualAnswer(feast: Feast, row: SheetTime): SheetTime {
  const isOff = row.occurrence.routine && isUsuallyOff(feast, row.occurrence);

  return isOff ? { ...row, kept: false } : row;
}

function isUsuallyOff(feast: Feast, { category, localDate, start }: Occurrence): boolean {
  if (feast.kind === 'triduum') return category === 'adoration' && localDate < feast.date;
  if (feast.kind !== 'christmas') return false;

  const isSundayMass =
    category === 'mass' && localDate === feast.date && dayOfWeek(localDate) === 0;

  return countsByItsHour(feast, start.slice(0, 16)) && !isSundayMass;
}
