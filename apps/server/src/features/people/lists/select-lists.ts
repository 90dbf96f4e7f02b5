// One row for each person on a list, with the channels that they have on. `isCounted` is false for
// someone who is to get nothing, not even an inbox row. `askedForEmail` is false if only staff's
// listing brings them mail. `readsInbox` is false if only staff's listing gives them an inbox row.
import { sql } from 'kysely';
import type { Database } from '../../../db/database';
import { parishChannels, selectGroupChannels } from './channels';

export function selectParishList(db: Database, parishId: string) {
  const people = db
    .selectFrom(selectTies(db, parishId).as('ties'))
    .leftJoin('parishChoices', (join) =>
      join.onRef('parishChoices.userId', '=', 'ties.userId').on('parishId', '=', parishId),
    )
    .select(['ties.userId', 'isMember', ...parishChannels])
    .select([
      sql<boolean>`is_member or parish_choices.email is true`.as('askedForEmail'),
      sql<boolean>`is_member or (
        has_left is not true and (is_listed_by_email or parish_choices.email is true)
      )`.as('mayBeMailed'),
    ]);

  return db
    .selectFrom(people.as('people'))
    .select([
      'userId',
      'isMember',
      'isMember as readsInbox',
      'askedForEmail',
      sql<boolean>`push and is_member`.as('push'),
      sql<boolean>`email and may_be_mailed`.as('email'),
      'sms',
      sql<boolean>`may_be_mailed or sms`.as('isCounted'),
    ]);
}

/** Those who have the parish as a favorite, or whose email or number is among its contacts. */
function selectTies(db: Database, parishId: string) {
  const by = (tie: string) => sql.lit(tie).as('tie');

  const favorites = db.selectFrom('favorites').where('parishId', '=', parishId);
  const contacts = db.selectFrom('contacts').where('parishId', '=', parishId);
  const emails = contacts.where('email', 'is not', null);
  const numbers = contacts.innerJoin('users', 'users.phone', 'contacts.phone');

  // Someone added for a group is tied too, so that they can ask for the whole parish's mail.
  const byEmailOrGroup = sql<string>`case source when 'group' then 'group' else 'email' end`;

  const ties = favorites
    .select(['userId', by('favorite')])
    .unionAll(emails.select(['userId', byEmailOrGroup.as('tie')]))
    .unionAll(numbers.select(['users.id as userId', by('number')]));

  return db
    .selectFrom(ties.as('ties'))
    .select([
      'userId',
      sql<boolean>`bool_or(tie = 'favorite')`.as('isMember'),
      sql<boolean>`bool_or(tie = 'email')`.as('isListedByEmail'),
    ])
    .groupBy('userId');
}

export function selectGroupList(db: Database, groupId: string) {
  const people = selectGroupChannels(db)
    .select([
      'memberships.userId',
      'addedByStaff',
      'copiedFrom',
      'groupChoices.email as chosenEmail',
    ])
    .select(sql<boolean>`favorites.user_id is not null`.as('isMember'))
    .where('memberships.groupId', '=', groupId)
    .where('status', '=', 'member');

  return db
    .selectFrom(people.as('people'))
    .select([
      'userId',
      'isMember',
      sql<boolean>`is_member or not added_by_staff`.as('readsInbox'),
      sql<boolean>`is_member or chosen_email is true`.as('askedForEmail'),
      'push',
      'email',
      'sms',
      sql<boolean>`copied_from is null or is_member or push or email or sms`.as('isCounted'),
    ]);
}
