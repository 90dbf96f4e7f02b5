import { z } from 'zod';
import { Id, requiredText } from './fields';
import { limits } from './limits';
import { Instant } from './replies';

/** Anyone's word that a parish's times are wrong or missing. */
export const NewTimeReport = z.object({
  /** Made by the sender, so that sending again after a lost reply makes no second report. */
  id: z.uuid('must be a UUID').optional(),
  text: requiredText(limits.descriptionLength),
});
export type NewTimeReport = z.infer<typeof NewTimeReport>;

export const TimeReport = z.object({ id: Id, parishId: Id, text: z.string(), reportedAt: Instant });
export type TimeReport = z.infer<typeof TimeReport>;
