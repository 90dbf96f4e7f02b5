import { sql, type NotNull } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import type { ContactMark } from '../../../db/tables';
import { reserveUsers } from './reserve-users';

/** For a query of `contacts`. It is true only of a no that the parish may know of. */
export const isUnsubscribed = sql<boolean>`exists (
  select from parish_choices
  where (user_id, parish_id) = (contacts.user_id, contacts.parish_id)
    and mark is not null and not parish_choices.email
)`;

/** The noes that the parish may know of, under the address that it had, contacts or not. */
export function selectMarks(db: Database, parishId: string) {
  return db
    .selectFrom('parishChoices')
    .select(['markedEmail as email', 'mark as status'])
    .distinct()
    .where('parishId', '=', parishId)
    .where('mark', 'is not', null)
    .where('parishChoices.email', '=', false)
    .$narrowType<{ email: NotNull; status: NotNull }>();
}

export async function findMarks({ db }: Context, parishId: string, emails: string[]) {
  const rows = await selectMarks(db, parishId).where('markedEmail', '=', anyOf(emails)).execute();

  return new Map(rows.map(({ email, status }) => [email, status]));
}

/**
 * Stops the mail of the parish and its groups to addresses that its own records mark. An address gets
 * each mark once, so importing the same file again does not undo its owner's later yes.
 */
export async function markAddresses(
  transaction: Context,
  parishId: string,
  emails: string[],
  mark: ContactMark,
): Promise<void> {
  await reserveUsers(transaction, 'email', emails);

  await sql`
    with holders as (
      select id, email from users where email = any(${emails})
      union
      select user_id, email from contacts where parish_id = ${parishId} and email = any(${emails})
    ),
    marked as (
      insert into parish_choices (user_id, parish_id, email, mark, marked_email)
      select id, ${parishId}, false, ${mark}, min(email) from holders group by id
      on conflict (user_id, parish_id) do update
      set email = false, mark = excluded.mark, marked_email = excluded.marked_email
      where parish_choices.marked_email is distinct from excluded.marked_email
        or (parish_choices.mark = 'unsubscribed' and excluded.mark = 'deceased')
      returning user_id, parish_id
    )
    insert into group_choices (user_id, group_id, email)
    select user_id, group_id, false
    from marked join memberships using (user_id) join groups using (parish_id)
    where groups.id = group_id
    on conflict (user_id, group_id) do update set email = false
  `.execute(transaction.db);
}

/** Where the other user has made choices of their own, those stand. */
export async function copyNoes(
  { db }: Context,
  parishId: string,
  userIds: { from: string; to: string }[],
): Promise<void> {
  const moves = sql`unnest(
    ${userIds.map(({ from }) => from)}::text[],
    ${userIds.map(({ to }) => to)}::text[]
  ) as moves (user_id, to_id)`;

  await sql`
    insert into parish_choices (user_id, parish_id, email, has_left, mark, marked_email)
    select to_id, parish_id, nullif(email, true), has_left, mark, marked_email
    from parish_choices join ${moves} using (user_id) where parish_id = ${parishId}
    on conflict do nothing
  `.execute(db);

  await sql`
    insert into group_choices (user_id, group_id, email, has_left)
    select to_id, group_id, nullif(group_choices.email, true), has_left
    from group_choices join ${moves} using (user_id) join groups on groups.id = group_id
    where parish_id = ${parishId}
    on conflict do nothing
  `.execute(db);
}

/**
 * Assignments that join two rows of choices, `mine` and `theirs`. A no wins over a yes, and either
 * over a null, which `least` passes over.
 */
export const combinedChoices = sql`
  push = least(mine.push, theirs.push),
  email = least(mine.email, theirs.email),
  sms = least(mine.sms, theirs.sms),
  has_left = mine.has_left or theirs.has_left`;
