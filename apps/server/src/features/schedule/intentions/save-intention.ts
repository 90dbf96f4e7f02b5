import { type IntentionEdit, limits, type Occurrence, takesIntention } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';
import { changeParish } from '../../parishes/details/change-parish';
import { getOccurrence } from '../events/get-occurrence';
import { massColumnsOf } from '../events/masses';
import { handTimesToStaff } from '../events/staff-times';
import { findEvent } from '../events/stored-event';
import { bookableSpan } from './free-masses';

export async function saveIntention(
  context: Context,
  author: Author,
  eventId: string,
  originalStart: string,
  { text, replaces }: IntentionEdit,
): Promise<Occurrence> {
  const { parishId } = await findEvent(context.db, eventId);

  return changeParish(context, parishId, async (transaction) => {
    const { occurrence: mass } = await getOccurrence(transaction, eventId, originalStart);
    const stored = mass.intention ?? '';
    if (text === stored) return mass;

    if (replaces && !replaces.includes(stored)) {
      throw new Refusal('edited_meanwhile', 'Someone else has just changed this intention');
    }
    if (stored === '') await checkTakesIntention(transaction, mass);

    await (text === '' ? clear(transaction, mass) : write(transaction, mass, text));
    // The log names the Mass and not the person, so that clearing an intention erases the name.
    await recordActivity(transaction, author, {
      parishId,
      action: `${text === '' ? 'cleared' : 'wrote'} the intention on ${mass.localDate} for`,
      subject: mass.title,
    });

    return { ...mass, intention: text || undefined };
  });
}

export async function checkTakesIntention(context: Context, mass: Occurrence): Promise<void> {
  if (!takesIntention(mass)) throw new Refusal('bad_input', 'Only a Mass can have an intention');
  if (mass.cancelled) throw new Refusal('conflict', 'This Mass is cancelled');

  const { last } = await bookableSpan(context, mass.parishId);
  if (mass.localDate > last) {
    const message = `An intention can be at most ${limits.intentionDaysAhead} days ahead`;
    throw new Refusal('bad_input', message);
  }
}

async function write(context: Context, mass: Occurrence, text: string) {
  const { parishId } = mass;
  const row = { ...massColumnsOf(mass), parishId, text };

  await context.db
    .insertInto('massIntentions')
    .values(row)
    .onConflict((conflict) => conflict.columns(['eventId', 'originalStart']).doUpdateSet(row))
    .execute();

  // From now on, neither a directory import nor a merge may replace this Mass.
  await handTimesToStaff(context, parishId);
}

async function clear({ db }: Context, { eventId, originalStart }: Occurrence) {
  await db
    .deleteFrom('massIntentions')
    .where('eventId', '=', eventId)
    .where('originalStart', '=', originalStart)
    .execute();
}
