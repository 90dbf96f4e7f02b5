import { devotions, mysterySets } from '@parish/liturgy/guided';
import { z } from 'zod';
import { createSavedStore } from '../../data/saved-store';
import type { KeyValueStore } from '../../device/device';

const Place = z.object({ set: z.enum(mysterySets), index: z.int(), date: z.string() });

/** Where each unfinished devotion was left, and on what day. It stays on the phone. */
export function createPlaces(storage: KeyValueStore) {
  return createSavedStore(storage, {
    key: 'prayer-places.v1',
    schema: z.partialRecord(z.enum(devotions), Place),
    initial: {},
  });
}
