import { z } from 'zod';
import { eventCategories, EventDate, Occurrence } from './events';
import { Latitude, LocalDate, Longitude } from './fields';
import { limits } from './limits';
import { ParishSummary } from './parishes';
import { Instant } from './replies';

export const nearbyOccasions = ['sunday', 'holy-day'] as const;
export type NearbyOccasion = (typeof nearbyOccasions)[number];

export const usualRadiusKm = 40;

const kmInMile = 1.609344;

/** Tenths matter only for what is close by. */
export function milesOf(km: number): string {
  const miles = km / kmInMile;

  return miles.toFixed(miles < 10 ? 1 : 0);
}

const After = z.iso
  .datetime({
    offset: true,
    error: 'must be an instant, written like 2027-03-14T13:00:00Z',
    abort: true,
  })
  .refine((instant) => EventDate.safeParse(instant.slice(0, 10)).success, {
    error: 'must be in the years 1980 to 2199',
  });

export const NearbyQuery = z
  .object({
    lat: Latitude.optional(),
    lng: Longitude.optional(),
    place: z
      .string()
      .trim()
      .min(limits.searchMinLength)
      .max(limits.searchMaxLength)
      .describe('A city or a ZIP, instead of lat and lng')
      .optional(),
    category: z.enum(eventCategories).optional(),
    language: z
      .string()
      .regex(/^[a-z]{2,3}$/, 'must be a language code such as es')
      .optional(),
    after: After.optional(),
    days: z.coerce.number().int().min(1).max(limits.nearbyDays).default(7),
    occasion: z
      .enum(nearbyOccasions)
      .describe('That day and its vigil, instead of days')
      .optional(),
    radiusKm: z.coerce.number().positive().max(limits.nearbyRadiusKm).default(usualRadiusKm),
    limit: z.coerce.number().int().min(1).max(limits.nearbyResults).default(50),
    offset: z.coerce.number().int().min(0).max(limits.nearbyOffset).default(0),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    error: 'must have both a latitude and a longitude, or neither',
    abort: true,
  })
  .refine(({ place, lat }) => (place === undefined) !== (lat === undefined), {
    error: 'must have either a position or a place’s name',
  });
export type NearbyQuery = z.infer<typeof NearbyQuery>;

/** A city or a ZIP, and its centre. */
export const Place = z.object({ name: z.string(), lat: z.number(), lng: z.number() });
export type Place = z.infer<typeof Place>;

export const NearbyOccurrence = Occurrence.extend({
  /** To the church at which it is held, as the crow flies. */
  distanceKm: z.number(),
  parish: ParishSummary.extend({
    street: z.string(),
    timesConfirmedAt: Instant.nullable(),
    timesListedAt: Instant.nullable().default(null),
  }),
  /** The date of the occasion that was asked for, by this parish's calendar. */
  countsFor: LocalDate.optional(),
  /** `unconfirmed`, under the name that release 0.1.0's app reads. */
  usualTimesOnly: z.boolean().optional(),
});
export type NearbyOccurrence = z.infer<typeof NearbyOccurrence>;

const EmptyReason = z.enum([
  'no-churches',
  // There are churches in reach, but none has known times of this kind.
  'no-times',
  // There are times, but only in other languages, or on other days.
  'language',
  'days',
  // There would be times, but they are off.
  'triduum',
  'cancelled',
]);
export type EmptyReason = z.infer<typeof EmptyReason>;

export const Nearby = z.object({
  occurrences: z.array(NearbyOccurrence),
  /** What `place` may mean. There are occurrences only when it means one. */
  places: z.array(Place).optional(),
  /** Given when the search found nothing. */
  whyEmpty: EmptyReason.optional(),
  /** What to add to the query for the next page. */
  next: z.object({ after: Instant, offset: z.number() }).nullable(),
});
export type Nearby = z.infer<typeof Nearby>;

export const NearestMasses = Nearby.pick({ occurrences: true });
