import { z } from 'zod';
import { TypedPhone } from './addresses';
import { Id, requiredText } from './fields';
import { limits } from './limits';
import { Instant } from './replies';

/** Someone's word that they work at a parish. */
export const NewClaim = z.object({
  name: requiredText(limits.nameLength),
  position: requiredText(limits.nameLength),
  phone: TypedPhone,
});
export type NewClaim = z.infer<typeof NewClaim>;

export const Claim = z.object({
  id: Id,
  parishId: Id,
  name: z.string(),
  position: z.string(),
  phone: z.string(),
  status: z.enum(['waiting', 'approved', 'declined']),
  claimedAt: Instant,
});
export type Claim = z.infer<typeof Claim>;

export const Claims = z.object({ claims: z.array(Claim) });
