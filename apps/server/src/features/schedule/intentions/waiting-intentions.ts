import {
  type Intention,
  type IntentionMove,
  limits,
  massKeyOf,
  minutesBetween,
  type Occurrence,
  type WaitingIntention,
} from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { getOccurrence } from '../events/get-occurrence';
import { loadMasses, massColumnsOf } from '../events/masses';
import { spanOfDates } from '../events/span';
import { loadFreeMasses } from './free-masses';
import { selectIntentions } from './read-intentions';
import { checkTakesIntention } from './save-intention';

export async function listWaitingIntentions(
  context: Context,
  parishId: string,
): Promise<WaitingIntention[]> {
  const waiting = await selectIntentions(context.db, parishId)
    .where('waiting', '=', true)
    .orderBy('start')
    .orderBy('massIntentions.id')
    .limit(limits.listedIntentions)
    .execute();
  if (waiting.length === 0) return [];

  let free = await loadFreeMasses(context, parishId);

  return waiting.map((intention) => {
    const offer = offerFor(intention, free) ?? null;
    free = free.filter((mass) => mass !== offer);

    return { ...intention, offer };
  });
}

/** The date is often an anniversary, so an earlier Mass on that day comes before a later day's. */
function offerFor({ start, churchId }: Intention, free: Occurrence[]): Occurrence | undefined {
  const fromItsDate = free.filter(({ localDate }) => localDate >= start.slice(0, 10));
  const atItsChurch = fromItsDate.filter(({ church }) => (church?.id ?? null) === churchId);
  const candidates = atItsChurch.length > 0 ? atItsChurch : fromItsDate;
  const distanceTo = (mass: Occurrence) => Math.abs(minutesBetween(start, mass.start.slice(0, 16)));

  return candidates
    .filter(({ localDate }) => localDate === candidates[0]?.localDate)
    .sort((a, b) => distanceTo(a) - distanceTo(b))[0];
}

/** Makes all the moves or none. */
export function moveIntentions(
  context: Context,
  author: Author,
  parishId: string,
  moves: IntentionMove[],
): Promise<void> {
  return changeParish(context, parishId, async (transaction) => {
    for (const move of moves) await moveIntention(transaction, author, parishId, move);
  });
}

async function moveIntention(
  context: Context,
  author: Author,
  parishId: string,
  move: IntentionMove,
) {
  const intention = await findIntention(context, parishId, move.intentionId);
  if (!intention) throw new Refusal('not_found', 'This intention has been removed');

  // A retry after a lost reply is not a conflict.
  if (!intention.waiting && massKeyOf(intention) === massKeyOf(move)) return;
  if (!intention.waiting) throw placedMeanwhile();

  const { occurrence: mass } = await getOccurrence(context, move.eventId, move.originalStart);
  if (mass.parishId !== parishId) throw new Refusal('not_found', 'This parish has no such Mass');
  if (mass.intention) {
    throw new Refusal('edited_meanwhile', 'That Mass has just been given another intention');
  }
  await checkTakesIntention(context, mass);

  await context.db
    .updateTable('massIntentions')
    .set(massColumnsOf(mass))
    .where('id', '=', intention.id)
    .execute();
  await recordActivity(context, author, {
    parishId,
    action: `moved an intention from ${intention.start.slice(0, 10)} to ${mass.localDate} for`,
    subject: mass.title,
  });
}

export function removeIntention(
  context: Context,
  author: Author,
  parishId: string,
  id: string,
): Promise<void> {
  return changeParish(context, parishId, async (transaction) => {
    const intention = await findIntention(transaction, parishId, id);
    if (!intention) return;

    const date = intention.start.slice(0, 10);
    const masses = await loadMasses(transaction.db, parishId, spanOfDates(date, date));
    const mass = masses.find((each) => massKeyOf(each) === massKeyOf(intention));
    if (mass && !mass.cancelled) throw placedMeanwhile();

    await transaction.db.deleteFrom('massIntentions').where('id', '=', id).execute();
    await recordActivity(transaction, author, {
      parishId,
      action: `removed the intention on ${date} for`,
      subject: intention.title,
    });
  });
}

function findIntention({ db }: Context, parishId: string, id: string) {
  return selectIntentions(db, parishId).where('massIntentions.id', '=', id).executeTakeFirst();
}

function placedMeanwhile() {
  return new Refusal('edited_meanwhile', 'This intention has just been given a Mass');
}
