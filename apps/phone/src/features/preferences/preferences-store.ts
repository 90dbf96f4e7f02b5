import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { createSavedStore } from '../../data/saved-store';
import type { KeyValueStore } from '../../device/device';

// Each has a default, so that adding a preference keeps the ones already saved.
const Preferences = z.object({
  welcomed: z.boolean().default(false),
  /** Null follows the phone. */
  language: z.enum(languages).nullable().default(null),
  readingScale: z.number().default(1),
  calendarView: z.enum(['month', 'list']).default('month'),
});
export type Preferences = z.infer<typeof Preferences>;

export function createPreferences(storage: KeyValueStore) {
  return createSavedStore(storage, {
    key: 'preferences.v1',
    schema: Preferences,
    initial: Preferences.parse({}),
  });
}
