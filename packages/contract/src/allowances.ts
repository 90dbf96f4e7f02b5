import { z } from 'zod';
import { Id } from './fields';

/** An allowance covers what a parish has sent in this many days up to now. */
export const allowanceDays = 30;

/** What one parish's allowance would do to a message, if it were sent now. */
export const AllowanceProblem = z.object({
  /** Only `too_many_contacts` refuses the message. */
  kind: z.enum(['too_many_contacts', 'no_texts', 'last_texts']),
  parishId: Id,
  parishName: z.string(),
  contactsAllowed: z.number().int(),
  /** Who can raise an allowance and how to reach them, if the operator has said. */
  publisher: z.string().nullable(),
});
export type AllowanceProblem = z.infer<typeof AllowanceProblem>;

export const AllowanceProblems = z.object({ problems: z.array(AllowanceProblem) });
