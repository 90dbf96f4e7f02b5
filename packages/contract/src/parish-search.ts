import { z } from 'zod';
import { Id, Latitude, Longitude } from './fields';
import { limits } from './limits';
import { PageQuery } from './messages';
import { Parish, ParishSummary } from './parishes';

export const FoundParish = ParishSummary.extend({
  street: z.string(),
  /** The one of the parish's other churches that was found. `distanceKm` is then to that church. */
  church: Parish.pick({ name: true, street: true, city: true, region: true }).optional(),
  distanceKm: z.number().optional(),
});
export type FoundParish = z.infer<typeof FoundParish>;

export const FoundParishes = z.object({
  parishes: z.array(FoundParish),
  nextCursor: z.string().nullable().default(null),
  /** The place that was named, when it has no match of its own and these are the nearest. */
  nearestTo: z.string().optional(),
  /** True when no parish matches every word, and these match some. */
  partial: z.boolean().optional(),
});
export type FoundParishes = z.infer<typeof FoundParishes>;

/** Words, a position, or both. */
export const ParishSearchQuery = PageQuery.extend({
  q: z.string().trim().min(limits.searchMinLength).max(limits.searchMaxLength).optional(),
  lat: Latitude.optional(),
  lng: Longitude.optional(),
  nearParishId: Id.describe('Without lat and lng, matches near this parish come first').optional(),
})
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    error: 'must have both a latitude and a longitude, or neither',
    abort: true,
  })
  .refine(
    ({ q, lat }) => q !== undefined || lat !== undefined,
    'must have words to search for, or a position',
  );
export type ParishSearchQuery = z.infer<typeof ParishSearchQuery>;
