import type { Group, Parish } from '@parish/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../../context';
import type { AddressKind } from '../../../db/tables';
import { Refusal } from '../../../refusal';
import { findParishIdByShortName } from '../../parishes/details/short-names';

/** What a parish's join page offers. */
export interface Invitation {
  parish: Pick<Parish, 'id' | 'name' | 'city' | 'region'>;
  shortName: string;
  openGroups: Pick<Group, 'id' | 'name'>[];
  /** The kinds of address to which this server can send a code. */
  kinds: AddressKind[];
  /** Why nobody can join, if so. */
  obstacle?: 'closed' | 'noStaff' | 'noCodes';
}

export async function findInvitation(context: Context, typedName: string): Promise<Invitation> {
  const parishId = await findParishIdByShortName(context.db, typedName);
  if (!parishId) throw new Refusal('not_found', 'No parish has this short address');

  return getInvitation(context, parishId);
}

export async function getInvitation(context: Context, parishId: string): Promise<Invitation> {
  const groups = context.db
    .selectFrom('groups')
    .select(['id', 'name'])
    .where((eb) => eb.and({ parishId, byApproval: false, archived: false }))
    .orderBy(sql`lower(name)`);

  const { shortName, openGroups, closedAt, hasStaff, ...parish } = await context.db
    .selectFrom('parishes')
    .innerJoin('shortNames', 'shortNames.parishId', 'parishes.id')
    .select(['id', 'parishes.name', 'city', 'region', 'closedAt', 'shortNames.name as shortName'])
    .select(sql<boolean>`exists (select from grants where parish_id = parishes.id)`.as('hasStaff'))
    .select(jsonArrayFrom(groups).as('openGroups'))
    .where('id', '=', parishId)
    .where('isCurrent', '=', true)
    .executeTakeFirstOrThrow(() => new Refusal('not_found', 'No parish has this id'));

  const kinds: AddressKind[] = [];
  if (context.smsSender) kinds.push('phone');
  if (context.mailer) kinds.push('email');

  const offer = { parish, shortName, openGroups, kinds };

  if (closedAt) return { ...offer, obstacle: 'closed' };
  // Addresses gathered now would go to whoever claimed the parish later.
  if (!hasStaff) return { ...offer, obstacle: 'noStaff' };
  if (kinds.length === 0) return { ...offer, obstacle: 'noCodes' };

  return offer;
}

export function checkOpen({ obstacle }: Invitation): void {
  if (obstacle) throw new Refusal('conflict', 'Nobody can join this parish here');
}
