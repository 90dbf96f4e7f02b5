import type { Bulletin } from '@parish/contract';
import { EditionDraft, hasChanges, useEditionStore, type EditionStore } from '@parish/editing';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { readOrBackUp, reportDamagedValues } from '../../../data/damaged-values';
import { readSaved } from '../../../data/read-saved';
import { useServices } from '../../../data/use-services';
import { useDraftKey } from '../../account/use-kept-draft';

const draftName = (bulletinId: string) => `bulletin/${bulletinId}.v1` as const;

/** Keeps unsaved work on the phone. */
export function useEditionDraft(bulletin: Bulletin): EditionStore {
  const { device, i18n } = useServices();
  const { storage } = device;
  const key = useDraftKey(draftName(bulletin.id));

  useEffect(() => reportDamagedValues(device, i18n.t('errors.damagedValue')), [device, i18n]);

  return useEditionStore(bulletin, {
    read: () => readOrBackUp(storage, key, EditionDraft),
    write: (draft) => storage.set(key, JSON.stringify(draft)),
    remove: () => storage.remove(key),
  });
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
