import {
  messageLinkPath,
  messageLinkTokenLength,
  type EmailPreview,
  type MessagePreview,
  type MessageToPreview,
  type TextPreview,
} from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { pushPreview } from '@parish/presentation';
import type { Context } from '../../../context';
import { smsCost } from '../../../text/sms-encoding';
import { availableChannels } from '../channels/available-channels';
import type { Sender } from '../delivery/audience';
import { closingOf, prepareEmail, type NoticeContent } from '../delivery/compose-email';
import { composeText, leavesSomethingOut } from '../delivery/compose-text';
import { loadLetterhead, type Letterhead } from '../delivery/letterhead';
import { contentOfDraft } from './draft-content';

/** Composes a message as a send would, and sends nothing. */
export async function previewMessage(
  context: Context,
  sender: Sender,
  parishId: string,
  { language, ...draft }: MessageToPreview,
): Promise<MessagePreview> {
  const content = await contentOfDraft(context, sender, parishId, draft);
  const letterhead = await loadLetterhead(context, parishId);
  const isOn = availableChannels(context);

  return {
    push: isOn.push ? pushPreview(content) : null,
    email: isOn.email ? previewEmail(content, letterhead, language) : null,
    sms: isOn.sms ? previewText(content, context.settings.PUBLIC_URL, language) : null,
  };
}

function previewEmail(
  content: NoticeContent,
  letterhead: Letterhead,
  language: Language,
): EmailPreview {
  const compose = prepareEmail(content, letterhead);
  const { fromName, subject, html } = compose({ to: '', language });
  const { replyNote, links, footerLines } = closingOf(content, letterhead, language);

  return {
    fromName,
    subject,
    html,
    colour: letterhead.colour,
    flyer: content.flyer,
    replyNote,
    linkLabels: links.map(({ label }) => label),
    footerLines,
  };
}

function previewText(content: NoticeContent, serverUrl: string, language: Language): TextPreview {
  // As long as each person's own link will be.
  const link = serverUrl + messageLinkPath('x'.repeat(messageLinkTokenLength));
  const withApp = composeText(content, language);
  const withoutApp = composeText(content, language, link);

  return {
    withApp: billed(withApp),
    withoutApp: leavesSomethingOut(content) ? billed(withoutApp) : null,
    costlyCharacters: smsCost(withApp).costlyCharacters,
  };
}

function billed(body: string) {
  return { body, segments: smsCost(body).segments };
}
