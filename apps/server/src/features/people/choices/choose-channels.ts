import type { Channel, Channels } from '@parish/contract';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { changeAccount } from '../accounts/change-account';

/** A null gives a channel its default again. */
type Choice = Partial<Record<Channel, boolean | null>> & { hasLeft?: boolean };

/**
 * Stores a person's own choice for a group or, without one, for the whole parish. A channel can be
 * turned on only by someone who has an address for it.
 */
export function chooseChannels(
  context: Context,
  userId: string,
  { parishId, groupId }: { parishId: string; groupId: string | null },
  { push, email, sms }: Partial<Channels>,
): Promise<void> {
  return changeAccount(context, userId, async (transaction, account) => {
    if (sms && !account.phone) throw new Refusal('verify_phone', 'Verify your phone');
    if (email && !account.email) throw new Refusal('verify_email', 'Verify your email');
    if (push === undefined && email === undefined && sms === undefined) return;

    if (groupId !== null) {
      await storeGroupChoice(transaction, userId, groupId, { push, email, sms });
      return;
    }

    // Someone who left the parish comes back by asking for its email.
    const hasLeft = email ? false : undefined;

    await storeParishChoice(transaction, userId, parishId, { push, email, sms, hasLeft });
    if (email === false) await markIfContact(transaction, userId, parishId);
  });
}

/** Call it within `changeAccount`. */
export async function storeParishChoice(
  { db }: Context,
  userId: string,
  parishId: string,
  choice: Choice,
): Promise<void> {
  await db
    .insertInto('parishChoices')
    .values({ userId, parishId, ...choice })
    .onConflict((conflict) => conflict.columns(['userId', 'parishId']).doUpdateSet(choice))
    .execute();
}

/** Call it within `changeAccount`. */
export async function storeGroupChoice(
  { db }: Context,
  userId: string,
  groupId: string,
  choice: Choice & { wasRemoved?: boolean },
): Promise<void> {
  await db
    .insertInto('groupChoices')
    .values({ userId, groupId, ...choice })
    .onConflict((conflict) => conflict.columns(['userId', 'groupId']).doUpdateSet(choice))
    .execute();
}

/** A parish that gets the address only later must not learn that it had an account. */
async function markIfContact({ db }: Context, userId: string, parishId: string) {
  await db
    .updateTable('parishChoices')
    .from('contacts')
    .set((eb) => ({ mark: 'unsubscribed', markedEmail: eb.ref('contacts.email') }))
    .where('parishChoices.userId', '=', userId)
    .where('parishChoices.parishId', '=', parishId)
    .where('contacts.userId', '=', userId)
    .where('contacts.parishId', '=', parishId)
    .where('contacts.email', 'is not', null)
    .execute();
}
