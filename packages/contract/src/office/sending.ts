import { z } from 'zod';
import { channels } from '../channels';
import { Id } from '../fields';
import { limits } from '../limits';
import { SentMessage, Tally } from '../messages';
import { Instant } from '../replies';
import { PageQuery } from './paging';
import { ListedParish } from './queues';

const Count = z.number().int();

export const missReasons = [
  'dead_address',
  'corrected',
  'refused',
  'no_answer',
  'said_no',
  'over_allowance',
  'overtaken',
  'stopped',
  'withdrawn',
] as const;
export type MissReason = (typeof missReasons)[number];

const Miss = z.object({ channel: z.enum(channels), reason: z.enum(missReasons) });
export type Miss = z.infer<typeof Miss>;

export const MissedPerson = Miss.extend({
  /** Empty for a contact who was listed without one. */
  name: z.string(),
  /** Only for an admin, and only as the parish itself lists them. */
  contact: z.object({ id: Id, address: z.string() }).nullable(),
});
export type MissedPerson = z.infer<typeof MissedPerson>;

export const MissedQuery = PageQuery.pick({ page: true });
export type MissedQuery = z.infer<typeof MissedQuery>;

export const Missed = z.object({
  /** A page of those whom the caller may know by name. `total` counts every page. */
  people: z.array(MissedPerson),
  total: Count,
  /** The rest, who are only counted. */
  others: z.array(Miss.extend({ count: Count })),
  /** How many copies "Send to those it missed" would try now. */
  sendable: Count,
});
export type Missed = z.infer<typeof Missed>;

const Amount = z.number().int().min(0).max(limits.largestAllowance);

export const Allowance = z.object({ contacts: Amount, texts: Amount });
export type Allowance = z.infer<typeof Allowance>;

export const AllowanceUse = z.object({
  allowed: Allowance,
  used: z.object({ contacts: Count, texts: Count }),
});
export type AllowanceUse = z.infer<typeof AllowanceUse>;

/** A message that has yet to reach everyone, as the publisher sees it: without its words. */
export const Outgoing = SentMessage.pick({ id: true, heldFor: true }).extend({
  parish: ListedParish,
  sentAt: Instant,
  tally: Tally,
});
export type Outgoing = z.infer<typeof Outgoing>;

export const OutgoingList = z.object({ messages: z.array(Outgoing), total: Count });
export type OutgoingList = z.infer<typeof OutgoingList>;
