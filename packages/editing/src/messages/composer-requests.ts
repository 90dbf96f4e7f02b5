import { ApiError, type Client } from '@parish/client';
import {
  audiencesOf,
  wallTimeAt,
  type DraftContent,
  type MessageDraft,
  type ParishSummary,
  type SentMessage,
  type ToldSheet,
} from '@parish/contract';
import { contentOf, displacedWords, hasUnsavedMessage, isSameContent } from './draft-changes';
import type { MessageForm } from './message-form';

/** Sending a form that has a time schedules it. Saving a scheduled message cancels that. */
export type ComposerAction = 'send' | 'save' | 'delete';

export type ComposerSuccess =
  | { kind: 'sent'; message: SentMessage }
  | { kind: 'scheduled' | 'saved' | 'cancelled'; draft: MessageDraft }
  | { kind: 'deleted' };

/** The message was not as the composer last knew it, so nothing was done. */
export type ComposerSurprise =
  | { kind: 'clashed'; draft: MessageDraft; theirWords: string[] }
  | { kind: 'sentOtherwise'; message: SentMessage }
  | { kind: 'alreadySent' | 'gone' };

export type ComposerOutcome = ComposerSuccess | ComposerSurprise;

type Submission = MessageForm & { told: ToldSheet | undefined };

export function isSurprise(outcome: ComposerOutcome): outcome is ComposerSurprise {
  return ['clashed', 'sentOtherwise', 'alreadySent', 'gone'].includes(outcome.kind);
}

export async function requestAction(
  api: Client,
  parish: ParishSummary,
  action: ComposerAction,
  form: Submission,
): Promise<ComposerOutcome> {
  try {
    if (action === 'send') return await send(api, parish, form);
    if (action === 'save') return await save(api, parish, form);

    await api.deleteMessageDraft(parish.id, form.id);
    return { kind: 'deleted' };
  } catch (error) {
    const code = error instanceof ApiError && error.code;

    if (code === 'already_sent') return { kind: 'alreadySent' };
    if (code === 'draft_gone') return { kind: 'gone' };
    if (code !== 'edited_meanwhile') throw error;
  }

  // The newer version may be this composer's own, if a reply was lost.
  const latest = await api.getMessageDraft(parish.id, form.id);
  const isOwn = form.tries.some(
    (tried) => tried.status === latest.status && isSameContent(tried, latest),
  );
  if (isOwn) return requestAction(api, parish, action, { ...form, base: latest });

  return { kind: 'clashed', draft: latest, theirWords: displacedWords(form, latest) };
}

async function save(
  api: Client,
  parish: ParishSummary,
  form: Submission,
): Promise<ComposerOutcome> {
  const edit = { ...contentOf(form), told: form.told, version: form.base?.version ?? 0 };
  const draft = await api.saveMessageDraft(parish.id, form.id, edit);

  return { kind: form.base?.status === 'scheduled' ? 'cancelled' : 'saved', draft };
}

async function send(
  api: Client,
  parish: ParishSummary,
  form: Submission,
): Promise<ComposerOutcome> {
  const { id, told, base } = form;
  const content = contentOf(form);
  const message = { ...content, id, told, draftVersion: base?.version ?? 0 };

  const reply = await api.submitMessage(parish.id, message);
  if (!('sentAt' in reply)) return { kind: 'scheduled', draft: reply };

  // An earlier try, a colleague or its scheduled time may have sent it before these changes.
  const hasUnsentChanges = hasUnsavedMessage(form) && !wentAsWritten(reply, content, parish);
  return { kind: hasUnsentChanges ? 'sentOtherwise' : 'sent', message: reply };
}

function wentAsWritten(sent: SentMessage, written: DraftContent, { timezone }: ParishSummary) {
  const { title, body, flyer, sendAt } = written;

  return (
    hasSameAudiences(sent, written) &&
    sent.title === title &&
    sent.body === body &&
    sent.flyer.map(({ id }) => id).join() === flyer.join() &&
    (sendAt === null || sendAt <= wallTimeAt(new Date(sent.sentAt), timezone))
  );
}

/** A report names only its own parish's audiences, so any others are compared by number. */
function hasSameAudiences(sent: SentMessage, written: DraftContent) {
  const audiences = audiencesOf(sent.parishId, written);
  const own = audiences.filter(({ parishId }) => parishId === sent.parishId);
  const groupIdsOf = (list: { groupId: string | null }[]) =>
    list.map(({ groupId }) => groupId).join();

  return (
    audiences.length === sent.audienceCount &&
    groupIdsOf(own) === groupIdsOf([sent, ...sent.alsoTo])
  );
}
