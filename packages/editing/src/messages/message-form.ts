import { Audience, NewMessage } from '@parish/contract';
import { z } from 'zod';

/** What a composer holds, finished or not. */
export const MessageForm = z.object({
  /** It outlasts a failed attempt, so that Send after a lost reply makes no second message. */
  id: z.string(),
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
export type MessageForm = z.infer<typeof MessageForm>;

const { alsoTo, flyer, sendAt } = MessageForm.shape;

/** A form as a phone or a browser kept it, perhaps before these fields existed. */
export const KeptMessageForm = MessageForm.extend({
  alsoTo: alsoTo.default([]),
  flyer: flyer.default([]),
  sendAt: sendAt.default(null),
});

export const FinishedMessageForm = MessageForm.extend({
  title: NewMessage.shape.title,
  body: NewMessage.shape.body,
});

export function newMessageForm(
  offered: Pick<MessageForm, 'id' | 'groupId' | 'title' | 'body'>,
): MessageForm {
  return KeptMessageForm.parse(offered);
}
