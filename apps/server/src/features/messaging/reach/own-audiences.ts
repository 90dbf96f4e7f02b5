import type { OwnAudience } from '@parish/contract';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import { replyTo } from '../../parishes/details/reply-to';

/** Parish by parish, with the whole parish before its groups. */
export function listOwnAudiences({ db }: Context, userId: string): Promise<OwnAudience[]> {
  const staffed = db.selectFrom('grants').select('parishId').where('userId', '=', userId);
  const led = db.selectFrom('groupLeaders').select('groupId').where('userId', '=', userId);

  const wholeParishes = staffed.select(sql<string | null>`null`.as('groupId'));
  const groups = db
    .selectFrom('groups')
    .select(['parishId', 'id as groupId'])
    .where('archived', '=', false);
  const audiences = wholeParishes
    .union(groups.where('parishId', 'in', staffed))
    .union(groups.where('id', 'in', led));

  return db
    .selectFrom(audiences.as('audiences'))
    .innerJoin('parishes', 'parishes.id', 'audiences.parishId')
    .leftJoin('groups', 'groups.id', 'audiences.groupId')
    .select(['audiences.parishId', 'parishes.name as parishName', 'city'])
    .select(['audiences.groupId', 'groups.name as groupName', replyTo.as('replyTo')])
    .where('closedAt', 'is', null)
    .orderBy('parishes.name')
    .orderBy('parishes.id')
    .orderBy(sql`lower(groups.name)`, (order) => order.asc().nullsFirst())
    .execute();
}
