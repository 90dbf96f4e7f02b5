import type { DraftContent, MessageDraft } from '@parish/contract';
import type { MessageForm } from './message-form';

/** Trimmed, as the server stores it. */
export function contentOf({ groupId, alsoTo, title, body, flyer, sendAt }: DraftContent) {
  return { groupId, alsoTo, title: title.trim(), body: body.trim(), flyer, sendAt };
}

export function isSameContent(one: DraftContent, other: DraftContent): boolean {
  return isSame(contentOf(one), contentOf(other));
}

export function formOfDraft(draft: MessageDraft): MessageForm {
  return { id: draft.id, ...contentOf(draft), base: draft, tries: [] };
}

export function isBlankMessage({ title, body, flyer }: DraftContent): boolean {
  return title.trim() === '' && body.trim() === '' && flyer.length === 0;
}

export function hasUnsavedMessage(form: MessageForm): boolean {
  return form.base ? !isSameContent(form, form.base) : !isBlankMessage(form);
}

/** Keeps what this editor changed, and takes everything else from the colleague's version. */
export function mergeMessageForm(mine: MessageForm, theirs: MessageDraft): MessageForm {
  const sourceOf = (...fields: (keyof DraftContent)[]) =>
    fields.some((field) => hasChanged(mine, mine, field)) ? mine : theirs;

  // Half of each one's audiences could be a list that neither chose.
  const { groupId, alsoTo } = sourceOf('groupId', 'alsoTo');

  return {
    ...formOfDraft(theirs),
    groupId,
    alsoTo,
    title: sourceOf('title').title,
    body: sourceOf('body').body,
    flyer: sourceOf('flyer').flyer,
    sendAt: sourceOf('sendAt').sendAt,
  };
}

/** What the colleague wrote where both rewrote a field, and so a merge leaves out. */
export function displacedWords(mine: MessageForm, theirs: MessageDraft): string[] {
  const merged = contentOf(mergeMessageForm(mine, theirs));

  return (['title', 'body'] as const)
    .filter((field) => hasChanged(mine, theirs, field) && theirs[field] !== merged[field])
    .map((field) => theirs[field]);
}

/** Whether a field of `content` differs from the one with which the form began. */
function hasChanged(
  { base, tries }: MessageForm,
  content: DraftContent,
  field: keyof DraftContent,
) {
  const start = base ?? tries[0];

  return !start || !isSame(contentOf(content)[field], start[field]);
}

function isSame(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}
