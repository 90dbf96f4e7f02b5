import { eventCategories, type EmptyReason } from '@parish/contract';
import type { Database } from '../../../db/database';
import { anyOf } from '../../../db/expressions';
import type { LoadedArea } from './areas';
import type { NearbySite } from './sites';
import { findSoonest, type Search } from './soonest';

/** Why a search found nothing. Each step searches the loaded events again, with one limit lifted. */
export async function whyEmpty(
  db: Database,
  sites: NearbySite[],
  areas: LoadedArea[],
  search: Search,
): Promise<EmptyReason> {
  async function firstFound(lifted: Partial<Search>) {
    for (const area of areas) {
      const [first] = await findSoonest(area, { ...search, ...lifted, enough: 1 });
      if (first) return first;
    }
    return undefined;
  }

  if (sites.length === 0) return 'no-churches';
  if (search.language && (await firstFound({ language: undefined }))) return 'language';

  const cancelled = await firstFound({ language: undefined, withCancelled: true });
  if (cancelled) return cancelled.cancelReason ?? 'cancelled';

  return (await hasTimes(db, sites, search)) ? 'days' : 'no-times';
}

/** True if one of the churches has a time of this kind on any day to come. */
async function hasTimes(db: Database, sites: NearbySite[], { category, after }: Search) {
  const siteIds = sites.map(({ church, parish }) => (church ?? parish).id);

  const event = await db
    .selectFrom('events')
    .select('id')
    .where('parishId', '=', anyOf(sites.map(({ parish }) => parish.id)))
    .where(({ fn }) => fn.coalesce('churchId', 'parishId'), '=', anyOf(siteIds))
    .where('category', 'in', category ? [category] : eventCategories)
    .where('occasion', '=', false)
    .where('endsBy', '>=', after.toISOString().slice(0, 16))
    .limit(1)
    .executeTakeFirst();

  return event !== undefined;
}
