import type { Edition } from '@parish/contract';
import type { RestoredDraft } from '@parish/presentation';
import { useState } from 'react';
import { useStore } from 'zustand';
import { draftOf, hasChanges } from './edition-draft';
import type { OpenEdition } from './edition-store';

/** The unsaved work that the editor opened with, until it is saved or discarded. */
export function useRestoredEdition({
  bulletin,
  store,
}: OpenEdition): RestoredDraft<Edition> | undefined {
  const isChanged = useStore(store, hasChanges);
  const [draft, setDraft] = useState(isChanged ? store.getState() : undefined);

  if (draft && !isChanged) setDraft(undefined);

  return draft && { saved: draft.base, draft, discard: () => store.setState(draftOf(bulletin)) };
}
