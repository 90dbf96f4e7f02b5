// The report tells nobody more than the contact list or a roster would. A notification is never tied
// to a name, since that would show who has the app.
import {
  type Missed,
  type MissedPerson,
  type MissedQuery,
  type MissReason,
  pageSize,
} from '@parish/contract/office';
import { sql } from 'kysely';
import type { Caller } from '../../../auth/sessions';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { anyOf, rowCount } from '../../../db/expressions';
import { rosterName } from '../../people/groups/roster';
import { isMissed } from '../messages/tallies';
import { getOwnParts, type Part } from './parts';
import { countSendable } from './sendable';

type Reader = Pick<Caller, 'role' | 'scope'>;

const reason = sql<MissReason>`case
  when deliveries.state = 'pending' then 'said_no'
  when failure = 'dead_address' and channel = 'email'
    and recipient.email is not null and recipient.email_dead_at is null then 'corrected'
  else coalesce(failure::text, 'refused')
end`;

// A contact's mobile number has a membership of its own, copied from the one on the roster.
const rosterEntry = sql<{ name: string | null }>`(
  select ${rosterName} as name
  from memberships join users on users.id = user_id join groups on groups.id = group_id
  where deliveries.channel != 'push' and (user_id, group_id) = (
    select coalesce(copied_from, user_id), group_id from memberships
    where user_id = recipient.id and group_id = messages.group_id
  )
)`;

export async function listMissed(
  context: Context,
  reader: Reader,
  { id: parishId, messageId }: { id: string; messageId: string },
  { page }: MissedQuery,
): Promise<Missed> {
  const { db } = context;
  const parts = await getOwnParts(context, reader.scope, parishId, messageId);

  const misses = db.selectFrom(selectMisses(db, reader, parishId, parts).as('misses'));
  const isNamed = sql<boolean>`(name != '' or contact is not null)`;

  const people = await misses
    .select(['name', 'contact', 'channel', 'reason'])
    .where(isNamed)
    .orderBy(sql`reason in ('stopped', 'said_no'), nullif(lower(name), ''), user_id, channel`)
    .limit(pageSize)
    .offset((page - 1) * pageSize)
    .execute();

  const counts = await misses
    .select(['channel', 'reason', isNamed.as('isNamed'), rowCount.as('count')])
    .groupBy(['channel', 'reason', 'isNamed'])
    .orderBy('channel')
    .orderBy('reason')
    .execute();

  return {
    people,
    total: counts.filter((row) => row.isNamed).reduce((sum, { count }) => sum + count, 0),
    others: counts.filter((row) => !row.isNamed),
    sendable: await countSendable(context, parishId, parts),
  };
}

function selectMisses(db: Database, { role }: Reader, parishId: string, parts: Part[]) {
  const contactName = role ? sql`nullif(listed.name, '')` : sql`null`;
  const name = sql<string>`coalesce(${contactName}, roster.name, '')`;

  const contact = sql<MissedPerson['contact']>`case
    when ${role === 'admin'} and listed.id is not null
    then json_build_object('id', listed.id, 'address', listed.address)
  end`;

  return db
    .selectFrom('deliveries')
    .innerJoin('messages', 'messages.id', 'deliveries.messageId')
    .leftJoin('users as recipient', 'recipient.id', 'deliveries.userId')
    .leftJoinLateral(listedContact(parishId).as('listed'), (join) => join.onTrue())
    .leftJoinLateral(rosterEntry.as('roster'), (join) => join.onTrue())
    .select(['deliveries.userId', 'deliveries.channel'])
    .select([reason.as('reason'), name.as('name'), contact.as('contact')])
    .where('deliveries.messageId', '=', anyOf(parts.map(({ id }) => id)))
    .where(isMissed);
}

/** The address is the parish's own, which the contact's account may since have left. */
function listedContact(parishId: string) {
  return sql<{ id: string; name: string; address: string }>`(
    select id, name, email as address from contacts
    where deliveries.channel = 'email' and parish_id = ${parishId}
      and user_id = recipient.id and email is not null
    union all
    select id, name, phone from contacts
    where deliveries.channel = 'sms' and parish_id = ${parishId} and phone = recipient.phone
    order by name, id limit 1
  )`;
}
