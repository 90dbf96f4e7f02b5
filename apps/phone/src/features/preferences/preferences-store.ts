import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { createSavedStore } from '../../data/saved-store';
import type { KeyValueStore } from '../../device/device';

export const prayerViews = ['alphabet', 'occasions'] as const;

const Preferences = z.object({
  welcomed: z.boolean(),
  /** Null follows the phone. */
  language: z.enum(languages).nullable(),
  readingScale: z.number(),
  calendarView: z.enum(['month', 'list']),
  prayerView: z.enum(prayerViews).default('alphabet'),
  praysInLatin: z.boolean().default(false),
  /** From a sign-in by phone until texts have been offered. */
  smsOfferDue: z.boolean().default(false),
});
export type Preferences = z.infer<typeof Preferences>;

export function createPreferences(storage: KeyValueStore) {
  return createSavedStore(storage, {
    key: 'preferences.v1',
    schema: Preferences,
    initial: {
      welcomed: false,
      language: null,
      readingScale: 1,
      calendarView: 'month',
      prayerView: 'alphabet',
      praysInLatin: false,
      smsOfferDue: false,
    },
  });
}
