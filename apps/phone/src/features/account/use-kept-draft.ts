import { useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { readOrBackUp, reportDamagedValues } from '../../data/damaged-values';
import { readSaved } from '../../data/read-saved';
import { useServices } from '../../data/use-services';
import { useUser } from './use-user';

interface KeptDraft<Values extends FieldValues> {
  /** Names what is being edited, and ends in the version of the draft's format. */
  name: `${string}.v${number}`;
  /** The draft's shape only. It must accept unfinished work, or that work would be lost. */
  schema: z.ZodType<NoInfer<Values>>;
  form: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'subscribe'>;
}

export function useDraftKey(name: string) {
  return `drafts/${useUser()?.id ?? 'guest'}/${name}`;
}

/**
 * Fills a form from this account's draft, and keeps each change on the phone as it is typed.
 * Call `forgetDraft` just before the editor closes, and give `restored` to a `RestoredDraftNotice`.
 */
export function useKeptDraft<Values extends FieldValues>({
  name,
  schema,
  form,
}: KeptDraft<Values>) {
  const { device, i18n } = useServices();
  const { storage } = device;
  const key = useDraftKey(name);
  const { getValues, reset, subscribe } = form;
  const stopKeeping = useRef<() => void>(undefined);

  const [opening, setOpening] = useState(() => {
    const draft = readSaved(storage, key, schema);

    return draft && { saved: getValues(), draft };
  });

  useEffect(() => {
    const kept = readOrBackUp(storage, key, schema);
    if (kept) reset(kept, { keepDefaultValues: true });
    reportDamagedValues(device, i18n.t('errors.damagedValue'));

    // A form that was only looked at leaves no draft, which would go stale.
    let last = JSON.stringify(getValues());

    stopKeeping.current = subscribe({
      formState: { values: true },
      callback({ values }) {
        const draft = JSON.stringify(values);
        if (draft !== last) storage.set(key, draft);
        last = draft;
      },
    });

    return stopKeeping.current;
  }, [device, i18n, storage, key, schema, getValues, reset, subscribe]);

  function forgetDraft() {
    stopKeeping.current?.();
    storage.remove(key);
  }

  function discard() {
    reset(opening?.saved);
    storage.remove(key);
    setOpening(undefined);
  }

  return { forgetDraft, restored: opening && { ...opening, discard } };
}
