import type { Schedule } from '@parish/contract/office';
import { isClash } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../data/services';
import { useDiscardableDraft, useKeptDraft, useRestoredDraft } from '../../data/tab-drafts';
import { confirm } from '../../ui/confirm';
import { toast } from '../../ui/toast';
import { useUnsavedWork } from '../../ui/unsaved-work';
import { confirmDates } from '../events/confirm-dates';
import { draftOf, draftOfText, hasChanges, rebased, ScheduleDraft, scheduleOf } from './draft';

const clashWords =
  'Someone else has just changed these times. Their changes are now shown with yours. Check them, and save again.';

const dropsCorrections = {
  title: 'Read the text afresh?',
  message: 'The corrections that you made below will be lost.',
  confirmLabel: 'Read it',
};

export function useScheduleEditor(parishId: string, stored: Schedule) {
  const { api, queryClient } = useServices();
  const kept = useRestoredDraft(ScheduleDraft);
  const [draft, setDraft] = useState(() => kept ?? draftOf(stored));
  const restored = useDiscardableDraft(draftOf(stored), kept, setDraft);

  const hasWork = draft.text !== '' || hasChanges(draft);
  useUnsavedWork(hasWork);
  useKeptDraft(draft, hasWork);

  const reading = useMutation({
    mutationFn: (text: string) => api.importSchedule(parishId, text, { dryRun: true }),
    onSuccess: (preview, text) => setDraft(draftOfText(text, preview)),
  });

  /** Resolves to undefined if staff decide not to save after all. */
  async function send() {
    const schedule = scheduleOf(draft);
    const { dates } = await api.listDatesAffectedBySchedule(parishId, schedule);
    if (dates.length > 0 && !(await confirmDates(dates))) return undefined;

    return api.saveSchedule(parishId, schedule);
  }

  const saving = useMutation({
    mutationFn: send,
    onSuccess: async (saved) => {
      if (!saved) return;

      setDraft(draftOf(saved));
      reading.reset();
      toast('Times saved');
      await queryClient.invalidateQueries();
    },
    onError: async (error) => {
      if (isClash(error)) setDraft(rebased(draft, await api.getSchedule(parishId)));
    },
  });

  async function read() {
    if (!draft.isCorrected || (await confirm(dropsCorrections))) reading.mutate(draft.text);
  }

  // Text that was pasted but never read must not be lost to Save, nor be saved unseen.
  const isUnread = draft.text.trim() !== '' && draft.text !== draft.readText;

  return {
    draft,
    // Saving gives the draft a new base.
    restored: draft.base === kept?.base ? restored : undefined,
    type: (text: string) => setDraft({ ...draft, text }),
    correct: (changes: Partial<ScheduleDraft>) =>
      setDraft({ ...draft, ...changes, isCorrected: true }),
    read,
    reading,
    isUnread,
    hasChanges: hasChanges(draft),
    save: () => saving.mutate(),
    isSaving: saving.isPending,
    problem: isClash(saving.error) ? clashWords : saving.error,
  };
}
