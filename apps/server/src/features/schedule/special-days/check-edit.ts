import { type DaySheet, type DaySheetEdit, minutesBetween, minutesInDay } from '@parish/contract';
import { z } from 'zod';
import { Refusal } from '../../../refusal';

/** Refuses what a schema cannot see, since it depends on the sheet. */
export function checkEdit(sheet: DaySheet, edit: DaySheetEdit): void {
  const days = sheet.days.map(({ date }) => date);
  const dates = sheet.eve ? [sheet.eve.date, ...days] : days;
  const rows = new Set(
    sheet.times.map(({ occurrence, date }) => keyOfRow({ ...occurrence, date })),
  );

  if (edit.closedDates.some((date) => !days.includes(date))) {
    throw new Refusal('bad_input', `The closed days must be among ${days.join(', ')}`);
  }

  const stray = edit.times.find((time) => !rows.has(keyOfRow(time)));
  if (stray) {
    throw new Refusal(
      'no_such_occurrence',
      `This sheet has no such time at ${stray.originalStart}`,
    );
  }

  for (const [index, { id, start, end }] of edit.added.entries()) {
    const refusal = (fault: string) => new Refusal('bad_input', `Added time ${index + 1} ${fault}`);
    const isNew = sheet.added.every((time) => time.id !== id);
    const minutes = minutesBetween(start, end);

    if (isNew && !z.uuid().safeParse(id).success) throw refusal('must have a UUID as its ID');
    if (edit.added.findIndex((time) => time.id === id) < index) throw refusal('is given twice');
    if (!dates.includes(start.slice(0, 10))) throw refusal(`must start on ${dates.join(', ')}`);
    if (minutes < 0 || minutes > minutesInDay) {
      throw refusal('must end within the 24 hours after it starts');
    }
  }
}

export function keyOfRow(row: { eventId: string; originalStart: string; date: string }): string {
  return `${row.eventId} ${row.originalStart} ${row.date}`;
}
