import { hash } from 'node:crypto';
import type { Occurrence, Parish } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import type { Database } from '../../../db/database';
import { touches } from '../events/day-status';
import type { EventSlot } from '../events/expand-events';
import { type Feast, feastOn } from '../events/feasts';
import { toOccurrence } from '../events/list-occurrences';
import { loadSlots } from '../events/load-slots';
import { spanOfDates } from '../events/span';
import { eveningBegins } from '@parish/liturgy/vocabulary';

export interface Entry extends EventSlot {
  occurrence: Occurrence;
  /** Those of the sheet's dates on which it runs. */
  dates: string[];
}

/** A date's sheet as it is stored, with nothing suggested. */
export interface StoredSheet {
  date: string;
  feast?: Feast;
  days: string[];
  eve?: string;
  /** The eve, if there is one, and the days. */
  dates: string[];
  closedDates: string[];
  entries: Entry[];
  savedAt: Date | null;
  lastSave: string | null;
  told?: { at: Date; version: string | null };
  version: string;
}

export async function loadSheet(db: Database, parish: Parish, asked: string): Promise<StoredSheet> {
  const feast = feastOn(asked, parish.calendarRegion);
  const { date, days } = feast ?? { date: asked, days: [asked] };
  const eve = feast?.kind === 'holyDay' ? addDays(date, -1) : undefined;
  const dates = eve ? [eve, ...days] : days;

  const rows = await db
    .selectFrom('specialDays')
    .selectAll()
    .where('parishId', '=', parish.id)
    .where('date', 'in', dates)
    .orderBy('date')
    .execute();
  const own = rows.find((row) => row.date === date);
  const isSaved = days.every((day) => rows.some((row) => row.date === day && row.savedAt));
  const closedDates = rows.filter(({ closed }) => closed).map((row) => row.date);

  const slots = await loadSlots(db, [parish.id], spanOfDates(dates[0] ?? date, date));
  const entries = slots
    .map((found) => {
      const occurrence = toOccurrence(found.event, found.slot, parish.churches);
      const candidates = mayBeVigil(occurrence) ? dates : days;

      return { ...found, occurrence, dates: candidates.filter((each) => touches(found, each)) };
    })
    .filter((entry) => entry.dates.length > 0)
    .sort(inTimeOrder);

  return {
    date,
    feast,
    days,
    eve,
    dates,
    closedDates,
    entries,
    savedAt: isSaved && own ? own.savedAt : null,
    lastSave: own?.lastSave ?? null,
    told: own?.toldAt ? { at: own.toldAt, version: own.toldVersion } : undefined,
    version: digestOf([closedDates, entries.map(({ occurrence }) => occurrence)]),
  };
}

export function digestOf(value: unknown): string {
  return hash('sha256', JSON.stringify(value), 'base64url');
}

function mayBeVigil({ category, occasion, start, countsFor }: Occurrence): boolean {
  const isEvening = start.slice(11, 16) >= eveningBegins;

  return category === 'mass' && !occasion && (isEvening || countsFor !== undefined);
}

function inTimeOrder(a: EventSlot, b: EventSlot): number {
  return (
    a.slot.start.instant - b.slot.start.instant ||
    a.event.id.localeCompare(b.event.id) ||
    a.slot.originalMinute - b.slot.originalMinute
  );
}
