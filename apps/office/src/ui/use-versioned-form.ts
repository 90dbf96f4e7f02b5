import { isClash } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm } from './use-schema-form';

const clashWords =
  'Someone else has just changed this. What you changed is kept, and the other fields now show their version. Check them and save again.';

interface Editing<Input, Output> {
  initial: DefaultValues<Input>;
  /** Resolves to undefined if the user decided not to save after all. */
  save: (edit: Output) => Promise<Input | undefined>;
  loadLatest: () => Promise<Input | undefined>;
  onSaved: () => unknown;
}

/** A form for something that a colleague may change meanwhile. A clash keeps what the user typed. */
export function useVersionedForm<Input extends { version: number }, Output>(
  schema: z.ZodType<Output, Input>,
  { initial, save, loadLatest, onSaved }: NoInfer<Editing<Input, Output>>,
) {
  const { control, handleSubmit, reset, setError, setValue, formState } = useSchemaForm(
    schema,
    initial,
  );

  const saving = useMutation({
    mutationFn: save,
    onSuccess: (saved) => {
      if (!saved) return undefined;

      reset(saved);
      return onSaved();
    },
    onError: async (error) => {
      if (!isClash(error)) return;

      const latest = await loadLatest();
      if (latest) reset(latest, { keepDirtyValues: true });
    },
  });

  return {
    control,
    reset,
    setError,
    setValue,
    hasWork: Object.keys(formState.dirtyFields).length > 0,
    isSaving: saving.isPending,
    error: isClash(saving.error) ? clashWords : saving.error,
    onSubmit: handleSubmit((edit) => saving.mutate(edit)),
  };
}
