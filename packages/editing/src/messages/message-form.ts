import { Audience, DraftContent, MessageDraft, NewMessage } from '@parish/contract';
import { z } from 'zod';

/** Finished or not, and perhaps over a limit. */
const TypedContent = z.object({
  /** Null for the whole parish, which a browser's select gives as an empty string. */
  groupId: z
    .string()
    .nullable()
    .overwrite((id) => (id === '' ? null : id)),
  alsoTo: z.array(Audience),
  title: z.string(),
  body: z.string(),
  flyer: z.array(z.string()),
  sendAt: z.string().nullable(),
});

/** What a composer holds. */
export const MessageForm = TypedContent.extend({
  /** It outlasts a failed attempt, so that Send after a lost reply makes no second message. */
  id: z.string(),
  /** The shared draft as the composer last knew it, or null if it knows of none. */
  base: MessageDraft.nullable(),
  /** What the composer has tried to store since, without hearing that it was stored. */
  tries: z.array(TypedContent.extend({ status: MessageDraft.shape.status })),
});
export type MessageForm = z.infer<typeof MessageForm>;

const { alsoTo, flyer, sendAt, base, tries } = MessageForm.shape;

/** A form as a phone or a browser kept it, perhaps before these fields existed. */
export const KeptMessageForm = MessageForm.extend({
  alsoTo: alsoTo.default([]),
  flyer: flyer.default([]),
  sendAt: sendAt.default(null),
  base: base.default(null),
  tries: tries.default([]),
});

export const FinishedMessageForm = MessageForm.extend({
  title: NewMessage.shape.title,
  body: NewMessage.shape.body,
  sendAt: DraftContent.shape.sendAt,
});

export function newMessageForm(
  offered: Pick<MessageForm, 'id' | 'groupId' | 'title' | 'body'>,
): MessageForm {
  return KeptMessageForm.parse(offered);
}
