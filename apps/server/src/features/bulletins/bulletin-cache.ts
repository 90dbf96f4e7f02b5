import type { Bulletin } from '@parish/contract';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { prepare, type Given } from '../../db/prepared';
import { getBulletin, noSuchBulletin } from './read-bulletins';

const loadVersion = prepare((db, given: Given<{ id: string }>) =>
  db.selectFrom('bulletins').select(['number', 'version']).where('id', '=', given('id')),
);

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
    const [current] = await loadVersion(context.db, { id });
    if (!current) throw noSuchBulletin();

    const key = `${current.number} ${current.version}`;
    const kept = bulletins.get(key);
    if (kept) return kept;

    const bulletin = await getBulletin(context, id);
    bulletins.set(key, bulletin);
    return bulletin;
  }

  return { get };
}
