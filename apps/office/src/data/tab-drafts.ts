// A tab keeps the draft of the form that it shows, through a reload or the end of a session.
import type { RestoredDraft } from '@parish/presentation';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { useUser } from './use-user';

const keyPrefix = 'parish-office.draft.';

/** What this user had typed at this address, for the form to start from. */
export function useRestoredDraft<Draft>(schema: z.ZodType<Draft>): Draft | undefined {
  const user = useUser();
  const [draft] = useState(() => {
    const kept = sessionStorage.getItem(keyOfOpenPage(user.id));

    return kept ? schema.safeParse(JSON.parse(kept)).data : undefined;
  });

  return draft;
}

/** A restored draft, for its notice, until it is discarded. `reset` puts what is saved in the form. */
export function useDiscardableDraft<Values>(
  saved: Values,
  draft: Values | undefined,
  reset: (saved: NoInfer<Values>) => void,
): RestoredDraft<Values> | undefined {
  const [isDiscarded, setIsDiscarded] = useState(false);

  function discard() {
    reset(saved);
    setIsDiscarded(true);
  }

  return draft && !isDiscarded ? { saved, draft, discard } : undefined;
}

/** Keeps the draft while `hasWork`, until the user moves to another page. */
export function useKeptDraft(draft: object, hasWork: boolean): void {
  const user = useUser();
  const [key] = useState(() => keyOfOpenPage(user.id));

  useEffect(() => {
    if (hasWork) sessionStorage.setItem(key, JSON.stringify(draft));
    else sessionStorage.removeItem(key);

    return () => {
      // A user who leaves the page has either saved the draft or agreed to discard it.
      const hasMovedOn = keyOfOpenPage(user.id) !== key;
      if (hasMovedOn) sessionStorage.removeItem(key);
    };
  }, [draft, hasWork, key, user.id]);
}

export function discardDrafts(): void {
  for (const key of Object.keys(sessionStorage)) {
    if (key.startsWith(keyPrefix)) sessionStorage.removeItem(key);
  }
}

function keyOfOpenPage(userId: string): string {
  return `${keyPrefix}${userId}.${location.pathname}${location.search}.v1`;
}
