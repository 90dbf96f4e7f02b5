import { calendarRegions } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { Id, Latitude, Longitude } from './fields';
import { limits } from './limits';

export const ParishSummary = z.object({
  id: Id,
  name: z.string(),
  city: z.string(),
  /** The state, as its two letters. */
  region: z.string(),
  postalCode: z.string(),
  timezone: z.string(),
  calendarRegion: z.enum(calendarRegions),
});
export type ParishSummary = z.infer<typeof ParishSummary>;

export const Parish = ParishSummary.extend({
  street: z.string(),
  lat: z.number(),
  lng: z.number(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
  givingUrl: z.string().nullable(),
});
export type Parish = z.infer<typeof Parish>;

export const FoundParish = ParishSummary.extend({ distanceKm: z.number().optional() });
export type FoundParish = z.infer<typeof FoundParish>;

export const FoundParishes = z.object({ parishes: z.array(FoundParish) });

/** Words, a position, or both. */
export const ParishSearchQuery = z
  .object({
    q: z.string().trim().min(limits.searchMinLength).max(limits.searchMaxLength).optional(),
    lat: Latitude.optional(),
    lng: Longitude.optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    error: 'must have both lat and lng, or neither',
    abort: true,
  })
  .refine(({ q, lat }) => q !== undefined || lat !== undefined, 'must have q, or lat and lng');
export type ParishSearchQuery = z.infer<typeof ParishSearchQuery>;
