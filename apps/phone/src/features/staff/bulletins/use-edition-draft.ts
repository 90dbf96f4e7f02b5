import type { Bulletin } from '@parish/contract';
import { draftOf, EditionDraft, hasChanges, mergeDraft } from '@parish/editing';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { readSaved } from '../../../data/read-saved';
import { useServices } from '../../../data/use-services';
import { useDraftKey, useKeptDraft } from '../../account/use-kept-draft';

export type EditionForm = UseFormReturn<EditionDraft>;

/** The server's copy of an edition, with this editor's work on it. */
export interface OpenEdition {
  bulletin: Bulletin;
  form: EditionForm;
  forgetDraft: () => void;
}

const draftName = (bulletinId: string) => `bulletin/${bulletinId}.v1` as const;

/** Keeps the work on the phone, and folds in each newer version that the server sends. */
export function useEditionDraft(bulletin: Bulletin): OpenEdition {
  const form = useForm<EditionDraft>({ defaultValues: draftOf(bulletin) });
  const forgetDraft = useKeptDraft({
    name: draftName(bulletin.id),
    schema: EditionDraft,
    form,
  });
  const { getValues, reset } = form;

  useEffect(() => {
    if (bulletin.version > getValues('base.version')) reset(mergeDraft(getValues(), bulletin));
  }, [bulletin, getValues, reset]);

  return { bulletin, form, forgetDraft };
}

/** Whether this phone holds changes that the server lacks. It looks again as the editor closes. */
export function useHasUnsavedWork(bulletinId: string): boolean {
  const { storage } = useServices().device;
  const key = useDraftKey(draftName(bulletinId));
  const [hasWork, setHasWork] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const draft = readSaved(storage, key, EditionDraft);
      setHasWork(draft !== undefined && hasChanges(draft));
    }, [storage, key]),
  );

  return hasWork;
}
