import { draftOf, EditionDraft, mergeDraft, type Bulletin } from '@parish/contract';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useKeptDraft } from '../use-kept-draft';

export type EditionForm = UseFormReturn<EditionDraft>;

/** The server's copy of an edition, with this editor's work on it. */
export interface OpenEdition {
  bulletin: Bulletin;
  form: EditionForm;
  forgetDraft: () => void;
}

/** Keeps the work on the phone, and folds in each newer version that the server sends. */
export function useEditionDraft(bulletin: Bulletin): OpenEdition {
  const form = useForm<EditionDraft>({ defaultValues: draftOf(bulletin) });
  const forgetDraft = useKeptDraft({
    name: `bulletin/${bulletin.id}.v1`,
    schema: EditionDraft,
    form,
  });
  const { getValues, reset } = form;

  useEffect(() => {
    if (bulletin.version > getValues('base.version')) reset(mergeDraft(getValues(), bulletin));
  }, [bulletin, getValues, reset]);

  return { bulletin, form, forgetDraft };
}
