import type { Bulletin } from '@parish/contract';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { getBulletin, noSuchBulletin } from './read-bulletins';

/**
 * Each read asks only for the version, so a correction or withdrawal shows at once on every copy
 * of the server. The time limit is for what has no version: the cover and the parish's name.
 */
export function createBulletinCache(context: Context) {
  const bulletins = new LRUCache<string, Bulletin>({
    maxSize: 16 * 1024 * 1024,
    sizeCalculation: (bulletin) => JSON.stringify(bulletin).length,
    ttl: 30_000,
    ttlResolution: 0,
    perf: { now: () => context.clock.now().getTime() },
  });

  async function get(id: string): Promise<Bulletin> {
    const { number, version } = await context.db
      .selectFrom('bulletins')
      .select(['number', 'version'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(noSuchBulletin);

    const key = `${number} ${version}`;
    const kept = bulletins.get(key);
    if (kept) return kept;

    const bulletin = await getBulletin(context, id);
    bulletins.set(key, bulletin);
    return bulletin;
  }

  return { get };
}
