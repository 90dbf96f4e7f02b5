import { isDeepStrictEqual } from 'node:util';
import { massKeyOf, type Occurrence } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import type { Selectable } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import type { MassIntentions } from '../../../db/tables';
import { inBatches } from '../../../files/in-batches';
import { loadMasses, massColumnsOf } from './masses';
import { pairMasses, restores } from './pair-masses';
import { parishTimeNow } from './parish-time';
import { isWithin, type Span, spanOfDates } from './span';

type StoredIntention = Selectable<MassIntentions>;

/** A parish's intentions, and its Masses in the weeks that they cover. */
interface Bookings {
  parishId: string;
  today: string;
  span: Span;
  intentions: StoredIntention[];
  masses: Occurrence[];
}

/** Older intentions stay as they are, as a record. */
const pastDaysCarried = 400;

/** Undefined for a parish that has no intentions to carry. */
export async function loadBookings(
  context: Context,
  parishId: string,
): Promise<Bookings | undefined> {
  const today = (await parishTimeNow(context, parishId)).slice(0, 10);
  const earliest = addDays(today, -pastDaysCarried);
  const intentions = await context.db
    .selectFrom('massIntentions')
    .selectAll()
    .where('parishId', '=', parishId)
    .where('start', '>=', `${earliest}T00:00`)
    .orderBy('start')
    .execute();

  const [first, last] = [intentions.at(0), intentions.at(-1)];
  if (!first || !last) return undefined;

  // A series may go to another day of the same week.
  const from = addDays(first.start.slice(0, 10), -6);
  const to = addDays(last.start.slice(0, 10), 6);
  const span = spanOfDates(from > earliest ? from : earliest, to);

  return {
    parishId,
    today,
    span,
    intentions,
    masses: await loadMasses(context.db, parishId, span),
  };
}

/** Gives each intention to its Mass as that now stands, or else leaves it waiting for staff. */
export async function carryIntentions(db: Database, before: Bookings): Promise<void> {
  const carried = planIntentions(before, await loadMassesAfter(db, before));
  const changed = carried.filter((row, index) => !isDeepStrictEqual(row, before.intentions[index]));

  for await (const batch of inBatches(changed)) {
    const ids = batch.map(({ id }) => id);

    await db.deleteFrom('massIntentions').where('id', '=', anyOf(ids)).execute();
    await db.insertInto('massIntentions').values(batch).execute();
  }
}

function planIntentions({ intentions, masses, today }: Bookings, after: Occurrence[]) {
  const standing = new Map(after.map((mass) => [massKeyOf(mass), mass]));
  const keysBefore = new Set(masses.map(massKeyOf));
  const bookedKeys = new Set(intentions.map(massKeyOf));

  const went = masses.filter((mass) => !standing.has(massKeyOf(mass)));
  const came = after.filter(
    (mass) => !keysBefore.has(massKeyOf(mass)) && !bookedKeys.has(massKeyOf(mass)),
  );
  const successors = pairMasses(went, came, today);
  const taken = new Set(intentions.map((intention) => successors.get(massKeyOf(intention))));

  return intentions.map((intention): StoredIntention => {
    const key = massKeyOf(intention);
    const restored = keysBefore.has(key)
      ? undefined
      : came.find((each) => !taken.has(each) && restores(each, intention));
    const mass = standing.get(key) ?? successors.get(key) ?? restored;

    // Deleting a series also removes its past Masses, whose intentions were fulfilled.
    if (!mass) return { ...intention, waiting: intention.waiting || intention.start >= today };

    taken.add(mass);
    return { ...intention, ...massColumnsOf(mass) };
  });
}

/** Those of the span, and of each date outside it to which a Mass with an intention has moved. */
async function loadMassesAfter(db: Database, { parishId, span, intentions }: Bookings) {
  const booked = await db
    .selectFrom('massIntentions as intention')
    .innerJoin('events', 'events.id', 'intention.eventId')
    .leftJoin('occurrenceChanges as change', (join) =>
      join
        .onRef('change.eventId', '=', 'intention.eventId')
        .onRef('change.originalStart', '=', 'intention.originalStart'),
    )
    .select(['movedStart', 'localStart'])
    .where('intention.id', '=', anyOf(intentions.map(({ id }) => id)))
    .where(({ eb, or }) => or([eb('movedStart', 'is not', null), eb('rrule', 'is', null)]))
    .execute();

  const furtherDates = booked
    .map(({ movedStart, localStart }) => movedStart ?? localStart)
    .filter((start) => !isWithin(start, span))
    .map((start) => start.slice(0, 10));
  const masses = await loadMasses(db, parishId, span);

  for (const date of new Set(furtherDates)) {
    masses.push(...(await loadMasses(db, parishId, spanOfDates(date, date))));
  }
  return masses;
}
