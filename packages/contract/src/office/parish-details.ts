import { z } from 'zod';
import { Parish, ParishDetails } from '../parishes';
import { StaffChurch } from './churches';

export const StaffParish = Parish.extend({
  churches: z.array(StaffChurch),
  version: z.number().int(),
});
export type StaffParish = z.infer<typeof StaffParish>;

export const ParishEdit = ParishDetails.extend({
  /** The version that was edited. If it is no longer the latest, the edit is refused. */
  version: z.int32(),
});
export type ParishEdit = z.input<typeof ParishEdit>;
