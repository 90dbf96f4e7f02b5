import { occasions } from '@parish/liturgy/occasions';
import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { Artwork } from './art';
import { Id, LiturgyQuery, requiredText } from './fields';
import { limits } from './limits';
import { Instant } from './replies';

export const Occasions = z.array(z.enum(occasions)).max(occasions.length);

export const Prayer = z.object({
  /** The same in every language. */
  id: Id,
  title: z.string(),
  /**
   * Plain text: a line break ends a line, a blank line a stanza or paragraph. "V." starts a
   * versicle, and "R." a response.
   */
  text: z.string(),
  artworkId: Id.nullable(),
  /** Null also when the library lacks the painting that `artworkId` names. */
  artwork: Artwork.nullable(),
  sortKey: z.string(),
  occasions: Occasions,
});
export type Prayer = z.infer<typeof Prayer>;

export const Prayers = z.object({ prayers: z.array(Prayer) });

/**
 * What a phone lays over the prayers that came with the app. What is optional here is missing
 * from the whole list that a phone saved before its update.
 */
export const PrayerChanges = z.object({
  /** Those that the publisher added or edited. */
  prayers: z.array(Prayer.partial({ occasions: true })),
  removedIds: z.array(Id).default([]),
  /** Those of the library that the app's own tables name. */
  paintings: z.array(Artwork).default([]),
});
export type PrayerChanges = z.infer<typeof PrayerChanges>;

export const PrayersQuery = LiturgyQuery.pick({ language: true });
export type PrayersQuery = z.input<typeof PrayersQuery>;

/** In the order in which they were starred. */
export const StarredPrayers = z.object({
  stars: z.array(z.object({ prayerId: Id, starredAt: Instant })),
});

export const EditablePrayer = Prayer.extend({
  version: z.number().int(),
  /** A traditional prayer's own wording, where the publisher has changed it. */
  original: Prayer.pick({ title: true, text: true }).optional(),
});
export type EditablePrayer = z.infer<typeof EditablePrayer>;

export const EditablePrayers = z.object({
  prayers: z.array(EditablePrayer),
  /** Those that can be restored. */
  removed: z.array(Prayer.pick({ id: true, title: true, text: true })),
});

export const PrayerParams = z.object({ id: Id, language: z.enum(languages) });
export type PrayerParams = z.infer<typeof PrayerParams>;

const PrayerFields = z.object({
  title: requiredText(limits.titleLength),
  text: requiredText(limits.prayerLength),
  artworkId: Id.nullable(),
  /** Left out, they stay as they were. */
  occasions: Occasions.optional(),
});

export const NewPrayer = PrayerFields.extend({
  language: z.enum(languages),
  /** A new UUID, which makes the request safe to repeat, or the id of the prayer to translate. */
  id: Id.optional(),
});
export type NewPrayer = z.infer<typeof NewPrayer>;

export const PrayerEdit = PrayerFields.extend({ version: z.int32().min(0) });
export type PrayerEdit = z.infer<typeof PrayerEdit>;
