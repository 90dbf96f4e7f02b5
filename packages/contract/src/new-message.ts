import { z } from 'zod';
import { Id } from './fields';
import { limits } from './limits';
import { WallTime } from './wall-time';

/** A whole parish, or one of its groups. */
export const Audience = z.object({ parishId: Id, groupId: Id.nullable() });
export type Audience = z.infer<typeof Audience>;

export const NewMessage = z.object({
  /** Made by the sender, so that a repeated request sends nothing new. */
  id: z.uuid('must be a UUID'),
  groupId: Id.nullish(),
  /** Further audiences. Someone who is in several gets one copy. */
  alsoTo: z.array(Audience).max(limits.furtherAudiences).optional(),
  title: z.string().trim().min(1).max(limits.titleLength),
  body: z.string().trim().min(1).max(limits.messageLength),
  /** The ids of the flyer's pictures, one for each page. */
  flyer: z.array(Id).max(limits.flyerPages).optional(),
  /** On the parish's clock. Without it, the message goes now. */
  sendAt: WallTime.nullish(),
});
export type NewMessage = z.infer<typeof NewMessage>;
