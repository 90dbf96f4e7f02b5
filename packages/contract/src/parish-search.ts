import { z } from 'zod';
import { Latitude, Longitude } from './fields';
import { limits } from './limits';
import { ParishSummary } from './parishes';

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
