import { z } from 'zod';
import { Id } from '../fields';
import { Instant } from '../replies';

/** Reads as a sentence: Ana published the bulletin "Easter Sunday". */
export const Activity = z.object({
  id: Id,
  at: Instant,
  /** The parish's own name, when nobody asked for the change or their account is gone. */
  author: z.string(),
  /** In the past tense, with its object: "published the bulletin". */
  action: z.string(),
  /** What the thing was called at the time. */
  subject: z.string().nullable(),
});
export type Activity = z.infer<typeof Activity>;

export const ActivityQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
});

export const ActivityPage = z.object({
  activity: z.array(Activity),
  nextCursor: z.string().nullable(),
});
