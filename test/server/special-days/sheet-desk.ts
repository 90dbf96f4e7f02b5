import { randomUUID } from 'node:crypto';
import { addMinutes } from '@parish/contract';
import { beforeEach } from 'vitest';
import { startEventsServer } from '../events/parish-office';

export const dailyMass = { start: '2025-01-01T08:00', rrule: 'FREQ=DAILY' };
export const saturdayVigil = { start: '2025-01-04T17:00', rrule: 'FREQ=WEEKLY' };

export function addedMass(start, fields = {}) {
  return {
    id: randomUUID(),
    title: 'Mass',
    category: 'mass',
    start,
    end: addMinutes(start, 60),
    churchId: null,
    language: null,
    kept: true,
    keptIfClosed: false,
    countsForFeast: true,
    passionLiturgy: false,
    ...fields,
  };
}

/** The sheet as shown, with `answer` given for each of its regular times. */
export function editOf(sheet, { answer = {}, ...fields } = {}) {
  return {
    version: sheet.version,
    closedDates: sheet.days.filter(({ closed }) => closed).map(({ date }) => date),
    times: sheet.times.map((row) => ({ ...row.occurrence, ...row, ...answer })),
    added: sheet.added,
    ...fields,
  };
}

export async function startSheetServer() {
  const server = await startEventsServer();

  // Near me would take an earlier test's parish for a second listing of the same church.
  beforeEach(() => server.given.noParishes());

  /** A parish's office with these events, and ways to open and save a date's sheet. */
  async function deskWith(...events) {
    const office = await server.parishOffice();
    const { api, parish } = office;
    const made = [];
    for (const event of events) made.push(await server.given.event(parish, event));

    const open = (date) => api.getDaySheet(parish.id, date);
    const save = async (date, edit) =>
      api.saveDaySheet(parish.id, date, editOf(await open(date), edit));

    return { ...office, event: made[0], open, save, on: (date) => office.occurrences(date, date) };
  }

  return { ...server, deskWith };
}
