import { z } from 'zod';
import { Email } from '../addresses';
import { Id } from '../fields';

export const NewLeader = z.object({ email: Email });
export type NewLeader = z.infer<typeof NewLeader>;

export const Leader = z.object({
  userId: Id,
  groupId: Id,
  displayName: z.string().nullable(),
  /** Their present email, unless they have removed it. */
  email: z.string().nullable(),
});
export type Leader = z.infer<typeof Leader>;

export const Leaders = z.object({ leaders: z.array(Leader) });
