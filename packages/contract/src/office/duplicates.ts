import { z } from 'zod';
import { ChurchDetails } from '../churches';
import { Id, IdParams, Latitude, Longitude } from '../fields';
import { ParishSummary } from '../parishes';

export const ComparedParish = ParishSummary.extend({
  street: z.string(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
  memberCount: z.number(),
  staffCount: z.number(),
  /** The wall-clock starts of its Masses in the coming week. */
  masses: z.array(z.string()),
  /** What keeps it from being merged away, in words: "staff", "bulletins". */
  staffWork: z.array(z.string()),
});
export type ComparedParish = z.infer<typeof ComparedParish>;

export const DuplicatePair = z.object({
  parishes: z.tuple([ComparedParish, ComparedParish]),
  /** Null where either stands at the centre of its ZIP or town, for want of a true position. */
  distanceKm: z.number().nullable(),
});
export type DuplicatePair = z.infer<typeof DuplicatePair>;

export const Duplicates = z.object({ pairs: z.array(DuplicatePair), total: z.number() });
export type Duplicates = z.infer<typeof Duplicates>;

export const Merge = z.object({ keptId: Id });

export const PairParams = IdParams.extend({ otherId: Id });

export const Distinction = z.object({ distinct: z.boolean() });

export const TwinQuery = ChurchDetails.pick({ name: true, street: true, postalCode: true }).extend({
  lat: Latitude,
  lng: Longitude,
});
export type TwinQuery = z.infer<typeof TwinQuery>;

export const Twin = ParishSummary.extend({ street: z.string(), closed: z.boolean() });
export type Twin = z.infer<typeof Twin>;

export const Twins = z.object({ parishes: z.array(Twin) });

/** Undefined for a parish that may be merged into another. */
export function reasonToKeep({ name, staffWork }: Pick<ComparedParish, 'name' | 'staffWork'>) {
  if (staffWork.length === 0) return undefined;

  const work = staffWork.join(' and ');
  return `${name} has ${work} of its own, so it cannot be merged into another parish`;
}
