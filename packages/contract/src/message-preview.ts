import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { FlyerPage } from './flyers';
import { NewMessage } from './new-message';
import { ParishColour } from './parish-colours';

export const MessageToPreview = NewMessage.pick({
  groupId: true,
  title: true,
  body: true,
  flyer: true,
}).extend({
  /** The reader's, in which our own words around the message are written. */
  language: z.enum(languages),
});
export type MessageToPreview = z.infer<typeof MessageToPreview>;

const EmailPreview = z.object({
  fromName: z.string(),
  subject: z.string(),
  html: z.string(),
  // The rest is for the phone, which shows no HTML and draws the email itself.
  colour: ParishColour,
  flyer: z.array(FlyerPage),
  replyNote: z.string().nullable(),
  linkLabels: z.array(z.string()),
  footerLines: z.array(z.string()),
});
export type EmailPreview = z.infer<typeof EmailPreview>;

const BilledText = z.object({ body: z.string(), segments: z.number().int() });
export type BilledText = z.infer<typeof BilledText>;

const TextPreview = z.object({
  withApp: BilledText,
  /** Null if it is the same. */
  withoutApp: BilledText.nullable(),
  /** Any one of these more than halves what a segment holds. */
  costlyCharacters: z.array(z.string()),
});
export type TextPreview = z.infer<typeof TextPreview>;

/** A channel that the operator has not set up is null. */
export const MessagePreview = z.object({
  push: z.object({ title: z.string(), body: z.string() }).nullable(),
  email: EmailPreview.nullable(),
  sms: TextPreview.nullable(),
});
export type MessagePreview = z.infer<typeof MessagePreview>;
