import { z } from 'zod';
import { ParishSummary } from '../parishes';

export const DirectoryEntry = ParishSummary.extend({
  street: z.string(),
  closed: z.boolean(),
  staffCount: z.number(),
});
export type DirectoryEntry = z.infer<typeof DirectoryEntry>;

export const Closing = z.object({ closed: z.boolean() });

/** In rows. Both are 0 when no import is under way. */
export const ImportProgress = z.object({ done: z.number(), total: z.number() });
export type ImportProgress = z.infer<typeof ImportProgress>;

export const ZipParams = z.object({ zip: z.string().regex(/^\d{5}$/, 'must be five digits') });

export const Place = z.object({ lat: z.number(), lng: z.number(), timezone: z.string() });
export type Place = z.infer<typeof Place>;
