import { z } from 'zod';
import { channels } from './channels';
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
    .regex(/^\d{1,9}$/, 'must be one that an earlier page gave')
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

/** `delivered` counts what the provider took. Staff are shown it as "sent". */
export const Tally = z.object({ pending: Count, delivered: Count, failed: Count });
export type Tally = z.infer<typeof Tally>;

const HoldCause = z.enum(['late', 'dead_addresses']);
export type HoldCause = z.infer<typeof HoldCause>;

/** A message as its parish's staff see it, with what became of it. */
export const SentMessage = Message.extend({
  /** The sender's name. Without one, a leader's address, or for staff the parish's name. */
  sentBy: z.string(),
  /** The sender led the group and was not on the staff. */
  byLeader: z.boolean().default(false),
  /** It is the email of an edition, and has no body of its own. */
  isBulletin: z.boolean().default(false),
  /** Its further audiences in this parish. The counts include them. */
  alsoTo: z.array(Message.pick({ groupId: true, groupName: true })).default([]),
  /** The names of the other parishes to which it went. Each has a report of its own. */
  otherParishes: z.array(z.string()).default([]),
  /** Its audiences in all parishes. */
  audienceCount: Count.default(1),
  /** `queued` while any copy waits, held or not. Then `failed` if more failed than were sent. */
  status: z.enum(['queued', 'sent', 'failed']),
  heldFor: HoldCause.nullable().default(null),
  stopped: z.boolean().default(false),
  /** The channels on which its copies wait for the provider. */
  waitingFor: z.array(z.enum(channels)).default([]),
  /** How many could read it in the app. */
  recipients: Count,
  read: Count,
  deliveries: z.object({ push: Tally, email: Tally, sms: Tally }),
  /** The texts that a carrier has reported as delivered. */
  textsDelivered: Count.default(0),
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
