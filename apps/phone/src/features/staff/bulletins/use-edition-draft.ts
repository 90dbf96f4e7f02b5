import type { Bulletin } from '@parish/contract';
import { EditionDraft, hasChanges, useEditionStore, type EditionStore } from '@parish/editing';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { readSaved } from '../../../data/read-saved';
import { useServices } from '../../../data/use-services';
import { useDraftStorage } from '../../account/use-draft-storage';
import { useDraftKey } from '../../account/use-kept-draft';

const draftName = (bulletinId: string) => `bulletin/${bulletinId}.v1` as const;

/** Keeps unsaved work on the phone. */
export function useEditionDraft(bulletin: Bulletin): EditionStore {
  return useEditionStore(bulletin, useDraftStorage(draftName(bulletin.id), EditionDraft));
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
