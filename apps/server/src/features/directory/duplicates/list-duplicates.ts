import { isParishMass } from '@parish/contract';
import {
  type ComparedParish,
  type Duplicates,
  type PageQuery,
  pageSize,
} from '@parish/contract/office';
import { addDays } from '@parish/liturgy/dates';
import type { Context } from '../../../context';
import { memberCount, parishSummaryColumns, staffCount } from '../../parishes/details/columns';
import { listOccurrences } from '../../schedule/events/list-occurrences';
import { findLikelyPairs } from './likely-pairs';
import { staffWork } from './parish-tables';

export async function listDuplicates(
  context: Context,
  { q, page }: PageQuery,
): Promise<Duplicates> {
  const all = await findLikelyPairs(context, q);
  const onPage = all.slice((page - 1) * pageSize, page * pageSize);
  if (onPage.length === 0) return { pairs: [], total: all.length };

  const ids = onPage.flatMap(({ id, otherId }) => [id, otherId]);
  const parishes = await loadCompared(context, ids);

  const pairs: Duplicates['pairs'] = [];
  for (const { id, otherId, km, isPlaced } of onPage) {
    const [one, other] = parishes.filter((parish) => parish.id === id || parish.id === otherId);

    if (one && other) pairs.push({ parishes: [one, other], distanceKm: isPlaced ? km : null });
  }
  return { pairs, total: all.length };
}

/** Those with more staff and members come first, being likelier to be kept. */
async function loadCompared(context: Context, parishIds: string[]): Promise<ComparedParish[]> {
  const parishes = await context.db
    .selectFrom('parishes')
    .select([...parishSummaryColumns, 'street', 'phone', 'website', staffWork.as('staffWork')])
    .select([memberCount.as('memberCount'), staffCount.as('staffCount')])
    .where('id', 'in', parishIds)
    .orderBy('staffCount', 'desc')
    .orderBy('memberCount', 'desc')
    .orderBy('id')
    .execute();

  const from = context.clock.now().toISOString().slice(0, 10);
  const week = await listOccurrences(context, { parishIds, from, to: addDays(from, 6) });
  const masses = week.filter(isParishMass);

  return parishes.map((parish) => {
    const own = masses.filter(({ parishId }) => parishId === parish.id);

    return { ...parish, masses: [...new Set(own.map(({ start }) => start.slice(0, 16)))] };
  });
}
