import { sql, type Selectable } from 'kysely';
import { minutesAgo, secondsFromNow } from '../../../clock';
import type { Context } from '../../../context';
import { inTransaction } from '../../../db/in-transaction';
import type { PushTickets } from '../../../db/tables';
import type { Outcome } from '../../../gateways/outcome';
import { failureOf, retryDelaysInSeconds } from './record-attempts';

// Expo has a receipt ready in about a quarter of an hour, and keeps it for a day.
const minutesUntilReady = 15;
const minutesUntilGone = 24 * 60;

const ticketsPerRequest = 300;

export type Ticket = Pick<PushTickets, 'id' | 'userId' | 'token'>;

/** Skips anyone whose account was deleted while their push was being sent. */
export async function keepTickets(
  { db }: Context,
  { messageId, sentAt }: { messageId: string; sentAt: Date },
  tickets: Ticket[],
): Promise<void> {
  await sql`
    insert into push_tickets (id, user_id, message_id, token, sent_at)
    select ticket.id, users.id, ${messageId}, ticket.token, ${sentAt}
    from json_to_recordset(${JSON.stringify(tickets)}) as ticket(id text, "userId" text, token text)
    join users on users.id = ticket."userId"
    for key share of users
    on conflict do nothing
  `.execute(db);
}

/** A token that was registered again after the push is still valid, so it is kept. */
export async function forgetDevice({ db }: Context, token: string, sentAt: Date): Promise<void> {
  await db
    .deleteFrom('devices')
    .where('token', '=', token)
    .where('registeredAt', '<=', sentAt)
    .execute();
}

export async function readPushReceipts(context: Context): Promise<void> {
  const { db, clock, pushSender } = context;
  if (!pushSender) return;

  const ready = db
    .selectFrom('pushTickets')
    .selectAll()
    .where('sentAt', '<=', minutesAgo(clock, minutesUntilReady))
    .orderBy('id')
    .limit(ticketsPerRequest);

  let lastId = '';
  for (;;) {
    const tickets = await ready.where('id', '>', lastId).execute();
    if (tickets.length === 0) break;

    const receipts = await pushSender.receipts(tickets.map(({ id }) => id));

    for (const ticket of tickets) {
      const receipt = receipts.get(ticket.id);
      if (receipt) {
        await inTransaction(context, (transaction) => applyReceipt(transaction, ticket, receipt));
      }
      lastId = ticket.id;
    }
  }

  await db
    .deleteFrom('pushTickets')
    .where('sentAt', '<', minutesAgo(clock, minutesUntilGone))
    .execute();
}

async function applyReceipt(context: Context, ticket: Selectable<PushTickets>, receipt: Outcome) {
  const { db } = context;
  const { id, userId, messageId, token, sentAt } = ticket;

  const delivery = db
    .updateTable('deliveries')
    .where((eb) => eb.and({ userId, messageId, channel: 'push', state: 'accepted' }));
  const otherTickets = db
    .selectFrom('pushTickets')
    .select('id')
    .where((eb) => eb.and({ userId, messageId }))
    .where('id', '!=', id);

  if (receipt.status === 'accepted') {
    await delivery.set({ state: 'delivered' }).execute();
  } else {
    const failed = await delivery
      .set({ state: 'failed', reason: receipt.reason, failure: failureOf('push', receipt) })
      .where((eb) => eb.not(eb.exists(otherTickets)))
      .returning('attempts')
      .executeTakeFirst();

    if (failed && receipt.status !== 'refused') await retryLater(context, ticket, failed.attempts);
  }

  if (receipt.status === 'refused' && receipt.gone) await forgetDevice(context, token, sentAt);
  await db.deleteFrom('pushTickets').where('id', '=', id).execute();
}

/** Puts the delivery back in line, if it has retries left. */
async function retryLater(
  { db, clock }: Context,
  { userId, messageId }: Selectable<PushTickets>,
  attempts: number,
): Promise<void> {
  const delay = retryDelaysInSeconds[attempts - 1];
  if (delay === undefined) return;

  await db
    .updateTable('deliveries')
    .set({ state: 'pending', failure: null, dueAt: secondsFromNow(clock, delay) })
    .where((eb) => eb.and({ userId, messageId, channel: 'push' }))
    .execute();
}
