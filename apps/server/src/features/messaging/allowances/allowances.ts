// All parishes share one sending domain and one bill, so each may use only so much of them.
import { allowanceDays, type Channel } from '@parish/contract';
import type { Allowance, AllowanceUse } from '@parish/contract/office';
import { minutesAgo } from '../../../clock';
import type { Context } from '../../../context';
import { countRows } from '../../../db/expressions';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { type Author, recordActivity } from '../../parishes/activity/record-activity';

const usualAllowance: Allowance = { contacts: 30_000, texts: 50_000 };

export async function loadAllowance({ db }: Context, parishId: string) {
  const row = await db
    .selectFrom('parishes')
    .leftJoin('allowances', 'allowances.parishId', 'parishes.id')
    .select(['name', 'contacts', 'texts'])
    .where('parishes.id', '=', parishId)
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found', 'There is no such parish');

  const allowed = {
    contacts: row.contacts ?? usualAllowance.contacts,
    texts: row.texts ?? usualAllowance.texts,
  };
  return { parishName: row.name, allowed };
}

export async function getAllowanceUse(context: Context, parishId: string): Promise<AllowanceUse> {
  const { allowed } = await loadAllowance(context, parishId);
  const mailed = selectRecentCopies(context, parishId, 'email').distinct();

  const contacts = await countRows(context.db.selectFrom(mailed.as('mailed')));
  const texts = await countRecentTexts(context, parishId);

  return { allowed, used: { contacts, texts } };
}

export function setAllowance(
  context: Context,
  author: Author,
  parishId: string,
  allowance: Allowance,
): Promise<AllowanceUse> {
  return inTransaction(context, async (transaction) => {
    const { used } = await getAllowanceUse(transaction, parishId);

    await transaction.db
      .insertInto('allowances')
      .values({ parishId, ...allowance })
      .onConflict((conflict) => conflict.column('parishId').doUpdateSet(allowance))
      .execute();

    const contacts = allowance.contacts.toLocaleString('en-US');
    const texts = allowance.texts.toLocaleString('en-US');
    await recordActivity(transaction, author, {
      parishId,
      action: 'set the allowance to',
      subject: `${contacts} people by email and ${texts} texts`,
    });

    return { allowed: allowance, used };
  });
}

export function countRecentTexts(context: Context, parishId: string): Promise<number> {
  return countRows(selectRecentCopies(context, parishId, 'sms'));
}

/** A row for each copy that counts against the allowance. One that was never tried does not. */
export function selectRecentCopies({ db, clock }: Context, parishId: string, channel: Channel) {
  return db
    .selectFrom('deliveries')
    .innerJoin('messages', 'messages.id', 'deliveries.messageId')
    .select('deliveries.userId')
    .where('messages.parishId', '=', parishId)
    .where('messages.sentAt', '>', minutesAgo(clock, allowanceDays * 24 * 60))
    .where('deliveries.channel', '=', channel)
    .where((eb) => eb('deliveries.state', '!=', 'failed').or('deliveries.attempts', '>', 0));
}
