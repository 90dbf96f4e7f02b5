import type { Client } from '@parish/client';
import { AddedTime, limits, type DaySheet } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { isClash } from '../is-clash';
import { awaitsConfirmation } from './sheet-days';
import { applyDraft, changesSheet, toSheetEdit, type SheetDraft } from './sheet-draft';
import { hasUnreadTimes } from './typed-times';

export interface OpenSheet {
  api: Client;
  parishId: string;
  language: Language;
  sheet: DaySheet;
}

export type SheetProblem = 'unread' | 'untitled' | 'tooMany';

export function isFitTitle(title: string): boolean {
  return AddedTime.shape.title.safeParse(title).success;
}

export function problemOfDraft(sheet: DaySheet, draft: SheetDraft): SheetProblem | undefined {
  const { added } = applyDraft(sheet, draft);

  if (Object.values(draft.typed).some(hasUnreadTimes)) return 'unread';
  if (!added.every(({ title }) => isFitTitle(title))) return 'untitled';

  return added.length > limits.addedTimes ? 'tooMany' : undefined;
}

/** Gives the server's latest sheet, which lacks the draft if a colleague changed the day first. */
export async function saveSheet({ api, parishId, language, sheet }: OpenSheet, draft: SheetDraft) {
  const edit = toSheetEdit(applyDraft(sheet, draft));

  try {
    const latest = await api.saveDaySheet(parishId, sheet.date, edit, { language });

    return { latest, isSaved: true };
  } catch (error) {
    if (!isClash(error)) throw error;

    const latest = await api.getDaySheet(parishId, sheet.date, { language });

    // When nothing is left to save, the other editor was an earlier try whose reply was lost.
    return { latest, isSaved: !changesSheet(latest, draft) && !awaitsConfirmation(latest) };
  }
}
