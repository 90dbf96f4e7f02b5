import { z } from 'zod';
import { Email, TypedPhone } from '../addresses';
import { Id, IdParams } from '../fields';
import { limits } from '../limits';
import { PageQuery } from './paging';

export const contactLimits = {
  /** A search has no such limit. */
  idsAtOnce: 1_000,
  namedInReply: 100,
};

const NamedContact = z.object({
  id: Id,
  /** Empty if none was given. */
  name: z.string(),
  email: z.string().nullable(),
  /** In E.164. */
  phone: z.string().nullable(),
});
export type NamedContact = z.infer<typeof NamedContact>;

export const Contact = NamedContact.extend({
  /** A `group` contact was added on a roster, and does not get the whole parish's mail. */
  source: z.enum(['imported', 'entered', 'join-page', 'text', 'group']),
  addedAt: z.iso.datetime(),
  unsubscribed: z.boolean(),
  /** Why the address is no longer mailed: it was refused as unknown, bounced, or reported spam. */
  emailDeadCause: z.enum(['unknown', 'bounced', 'complained']).nullable(),
  /** The number's owner agreed to texts from this parish or one of its groups, and has sent no STOP. */
  getsTexts: z.boolean(),
  groups: z.array(z.object({ id: Id, name: z.string() })),
  version: z.number(),
});
export type Contact = z.infer<typeof Contact>;

export const Contacts = z.object({ contacts: z.array(Contact), total: z.number() });
export type Contacts = z.infer<typeof Contacts>;

export const ContactParams = IdParams.extend({ contactId: Id });

export const ContactsQuery = PageQuery.extend({
  groupId: Id.optional(),
  only: z.enum(['dead-email']).optional(),
});
export type ContactsQuery = z.infer<typeof ContactsQuery>;

const ContactSearch = ContactsQuery.omit({ page: true }).strict();
export type ContactSearch = z.infer<typeof ContactSearch>;

const BlankAsNull = z
  .string()
  .trim()
  .nullable()
  .transform((text) => (text === '' ? null : text));

const ContactDetails = z
  .object({
    name: z.string().trim().max(limits.nameLength),
    email: BlankAsNull.pipe(Email.nullable()),
    phone: BlankAsNull.pipe(TypedPhone.nullable()),
  })
  .refine(({ email, phone }) => email !== null || phone !== null, {
    path: ['email'],
    error: 'is needed if there is no mobile number',
  });
export type ContactDetails = z.infer<typeof ContactDetails>;

export const NewContact = ContactDetails.safeExtend({
  /** Made by the sender, so that a repeated request adds nobody twice. */
  id: z.uuid('must be a UUID'),
});
export type NewContact = z.infer<typeof NewContact>;

export const ContactEdit = ContactDetails.safeExtend({ version: z.int32().min(1) });
export type ContactEdit = z.infer<typeof ContactEdit>;

/** Some contacts by id, or all that a search finds. */
export const ContactSelection = z.union(
  [
    z.strictObject({ contactIds: z.array(Id).min(1).max(contactLimits.idsAtOnce) }),
    z.strictObject({ search: ContactSearch }),
  ],
  'must have either chosen contacts or a search',
);
export type ContactSelection = z.infer<typeof ContactSelection>;

export const GroupAddition = z.object({
  added: z.number(),
  alreadyIn: z.number(),
  /** How many stay out because they left the group themselves. `left` names the first of them. */
  leftCount: z.number(),
  left: z.array(NamedContact),
});
export type GroupAddition = z.infer<typeof GroupAddition>;

export const GroupRemoval = z.object({ removed: z.number() });
export type GroupRemoval = z.infer<typeof GroupRemoval>;
