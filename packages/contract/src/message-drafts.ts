import { z } from 'zod';
import { channels } from './channels';
import { Id } from './fields';
import { limits } from './limits';
import { NewMessage } from './new-message';
import { Instant } from './replies';
import { ToldSheet } from './special-days';
import { WallTime } from './wall-time';

/** A message, finished or not. */
export const DraftContent = z.object({
  groupId: Id.nullable(),
  alsoTo: NewMessage.shape.alsoTo.unwrap(),
  title: z.string().trim().max(limits.titleLength),
  body: z.string().trim().max(limits.messageLength),
  flyer: NewMessage.shape.flyer.unwrap(),
  sendAt: WallTime.nullable(),
});
export type DraftContent = z.infer<typeof DraftContent>;

/** The version from which a change began. A draft that has never been saved is version 0. */
const DraftVersion = z.int32().min(0);

/** Marked as told once the message goes to the whole parish. A draft keeps it if it is left out. */
const told = ToldSheet.optional();

export const DraftEdit = DraftContent.extend({ version: DraftVersion, told });
export type DraftEdit = z.infer<typeof DraftEdit>;

export const SubmittedMessage = NewMessage.extend({
  /** Sends or schedules this in place of the draft that has its id. */
  draftVersion: DraftVersion.optional(),
  told,
});
export type SubmittedMessage = z.infer<typeof SubmittedMessage>;

const MissedCause = z.enum([
  'too_late',
  'group_archived',
  'sender_removed',
  'parish_closed',
  'over_allowance',
  'refused',
]);
export type MissedCause = z.infer<typeof MissedCause>;

/** A message that has not begun to go. It keeps its id when it does. */
export const MessageDraft = DraftContent.extend({
  id: Id,
  parishId: Id,
  groupName: z.string().nullable(),
  /** Only a scheduled one goes at `sendAt`. A deleted one is seen only in answer to a repeat. */
  status: z.enum(['draft', 'scheduled', 'deleted']),
  /** It was scheduled for this time and did not go, and so is a draft again. */
  missed: z.object({ sendAt: WallTime, cause: MissedCause }).nullable(),
  version: DraftVersion,
  /** Who last saved it, if they have a name. */
  savedBy: z.string().nullable(),
  savedAt: Instant,
});
export type MessageDraft = z.infer<typeof MessageDraft>;

export const MessageDrafts = z.object({ drafts: z.array(MessageDraft) });

export const MessageDraftParams = z.object({ id: Id, draftId: NewMessage.shape.id });

export const TestMessage = NewMessage.pick({ groupId: true, title: true, body: true, flyer: true });
export type TestMessage = z.infer<typeof TestMessage>;

const ChannelList = z.array(z.enum(channels));

/** A channel is in neither list if it is off, or the sender has no address or device for it. */
export const TestResult = z.object({ sent: ChannelList, failed: ChannelList });
export type TestResult = z.infer<typeof TestResult>;
