import { z } from 'zod';
import { Id, IdParams } from '../fields';

const Contact = z.object({
  id: Id,
  /** Empty if no file gave one. */
  name: z.string(),
  email: z.string().nullable(),
  unsubscribed: z.boolean(),
});
export type Contact = z.infer<typeof Contact>;

export const Contacts = z.object({ contacts: z.array(Contact), total: z.number() });
export type Contacts = z.infer<typeof Contacts>;

export const ContactParams = IdParams.extend({ contactId: Id });
