import { calendarRegions } from '@parish/liturgy/vocabulary';
import { z } from 'zod';

/** Not the API's schema: a field added there must not make what a phone has saved unreadable. */
export const SavedParish = z.object({
  id: z.string(),
  name: z.string(),
  /** A search result lacks it, until the parish's details are fetched. */
  street: z.string().optional(),
  city: z.string(),
  region: z.string(),
  postalCode: z.string(),
  timezone: z.string(),
  calendarRegion: z.enum(calendarRegions),
});
export type SavedParish = z.infer<typeof SavedParish>;

export const SavedChannels = z.object({ push: z.boolean(), email: z.boolean(), sms: z.boolean() });
