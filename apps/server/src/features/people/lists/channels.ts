// The channels that a person has on for a list: their own choice, or else the list's default.
import { groupDefaultChannels, parishDefaultChannels } from '@parish/contract';
import { sql } from 'kysely';
import type { Database } from '../../../db/database';

/** For a query that has left-joined `parishChoices`. */
export const parishChannels = [
  sql<boolean>`coalesce(parish_choices.push, ${parishDefaultChannels.push})`.as('push'),
  sql<boolean>`coalesce(parish_choices.email, ${parishDefaultChannels.email})`.as('email'),
  sql<boolean>`coalesce(parish_choices.sms, ${parishDefaultChannels.sms})`.as('sms'),
] as const;

/**
 * Someone whom staff put in a group gets its email if the parish had their address, and its texts if
 * they agreed to the parish's. Pushes need the favorite, or their count would show who has an account.
 */
const whenAddedByStaff = {
  push: sql`favorites.user_id is not null`,
  email: sql`memberships.added_with_email`,
  sms: sql`parish_choices.sms is true`,
};

function groupChannel(channel: keyof typeof whenAddedByStaff) {
  return sql<boolean>`coalesce(
    ${sql.ref(`groupChoices.${channel}`)},
    case when memberships.added_by_staff
      then ${whenAddedByStaff[channel]}
      else ${groupDefaultChannels[channel]}
    end
  )`;
}

/** Memberships, joined to their groups, with the three channels selected. */
export function selectGroupChannels(db: Database) {
  return db
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .leftJoin('groupChoices', (join) =>
      join
        .onRef('groupChoices.userId', '=', 'memberships.userId')
        .onRef('groupChoices.groupId', '=', 'memberships.groupId'),
    )
    .leftJoin('parishChoices', (join) =>
      join
        .onRef('parishChoices.userId', '=', 'memberships.userId')
        .onRef('parishChoices.parishId', '=', 'groups.parishId'),
    )
    .leftJoin('favorites', (join) =>
      join
        .onRef('favorites.userId', '=', 'memberships.userId')
        .onRef('favorites.parishId', '=', 'groups.parishId'),
    )
    .select([
      groupChannel('push').as('push'),
      groupChannel('email').as('email'),
      groupChannel('sms').as('sms'),
    ]);
}
