import { z } from 'zod';
import { Id } from './fields';
import { limits } from './limits';

const Line = z.string().trim().min(1).max(limits.titleLength);

export const ChurchDetails = z.object({
  name: Line,
  street: Line,
  city: Line,
  region: Line,
  postalCode: z.string().trim().min(1).max(10),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type ChurchDetails = z.infer<typeof ChurchDetails>;

/** A church of a parish, other than the one at the parish's own address. */
export const Church = ChurchDetails.extend({ id: Id });
export type Church = z.infer<typeof Church>;
