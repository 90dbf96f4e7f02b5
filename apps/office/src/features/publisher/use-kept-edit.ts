import type { RestoredDraft } from '@parish/presentation';
import { useEffect } from 'react';
import { useFormState, useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useDiscardableDraft, useKeptDraft, useRestoredDraft } from '../../data/tab-drafts';

type EditorForm<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'control' | 'reset'> & {
  hasWork: boolean;
};

/**
 * Keeps a versioned form as a draft. What it started from is kept too, so that a clash after a
 * reload still knows which fields the user changed. `shape` must accept unfinished values.
 */
export function useKeptEdit<Values extends FieldValues>(
  { control, reset, hasWork }: EditorForm<Values>,
  shape: z.ZodType<NoInfer<Values>>,
  saved: NoInfer<Values>,
): RestoredDraft<Values> | undefined {
  const restored = useRestoredDraft(z.tuple([shape, shape]));

  useEffect(() => {
    if (!restored) return;

    const [original, edited] = restored;
    reset(original);
    reset(edited, { keepDefaultValues: true });
  }, [restored, reset]);

  const { defaultValues: original } = useFormState({ control });
  useKeptDraft([original, useWatch({ control })], hasWork);

  return useDiscardableDraft(saved, restored?.[1], reset);
}
