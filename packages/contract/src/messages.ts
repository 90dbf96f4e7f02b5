import { z } from 'zod';
import { Id } from './fields';
import { FlyerPage } from './flyers';
import { Instant } from './replies';

const Message = z.object({
  id: Id,
  parishId: Id,
  parishName: z.string(),
  groupId: Id.nullable(),
  groupName: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  flyer: z.array(FlyerPage).default([]),
  sentAt: Instant,
});

export const PageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, 'must be the nextCursor of an earlier page')
    .optional(),
});
export type PageQuery = z.infer<typeof PageQuery>;

export const InboxQuery = PageQuery.extend({ parishId: Id.optional(), groupId: Id.optional() });
export type InboxQuery = z.infer<typeof InboxQuery>;

export const InboxMessage = Message.extend({
  readAt: Instant.nullable(),
  /** The addresses to which a reply goes. Empty if the parish has given none. */
  replyTo: z.array(z.string()).default([]),
});
export type InboxMessage = z.infer<typeof InboxMessage>;

export const Inbox = z.object({
  messages: z.array(InboxMessage),
  nextCursor: z.string().nullable(),
});
export type Inbox = z.infer<typeof Inbox>;

export const UnreadCounts = z.object({
  counts: z.array(z.object({ parishId: Id, groupId: Id.nullable(), unread: z.number().int() })),
});

const Count = z.number().int();

const Tally = z.object({ pending: Count, delivered: Count, failed: Count });

/** A message as its parish's staff see it, with what became of it. */
export const SentMessage = Message.extend({
  /** The sender's name. Without one, a leader's address, or for staff the parish's name. */
  sentBy: z.string(),
  /** The sender led the group and was not on the staff. */
  byLeader: z.boolean().default(false),
  status: z.enum(['queued', 'sent', 'failed']),
  recipients: Count,
  read: Count,
  deliveries: z.object({ push: Tally, email: Tally, sms: Tally }),
});
export type SentMessage = z.infer<typeof SentMessage>;

export const SentMessageParams = z.object({ id: Id, messageId: Id });

export const SentMessages = z.object({
  messages: z.array(SentMessage),
  nextCursor: z.string().nullable(),
});

/** How many people an audience has, and how many of them each channel would reach. */
export const Reach = z.object({ people: Count, push: Count, email: Count, sms: Count });
export type Reach = z.infer<typeof Reach>;
