import { hasUnsavedMessage, KeptMessageForm } from '@parish/editing';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { readSaved } from '../../../../data/read-saved';
import { useServices } from '../../../../data/use-services';
import type { KeyValueStore } from '../../../../device/device';
import { useDraftKey } from '../../../account/use-kept-draft';

const folderOf = (parishId: string) => `message-edit/${parishId}/`;
const ending = '.v1';

export function keptEditName(parishId: string, draftId: string) {
  return `${folderOf(parishId)}${draftId}${ending}` as const;
}

/** This phone's unsaved changes to the parish's drafts. It looks again as a composer closes. */
export function useKeptEdits(parishId: string) {
  const { storage } = useServices().device;
  const prefix = useDraftKey(folderOf(parishId));
  const [edits, setEdits] = useState(() => readEdits(storage, prefix));

  useFocusEffect(useCallback(() => setEdits(readEdits(storage, prefix)), [storage, prefix]));

  return edits;
}

function readEdits(storage: KeyValueStore, prefix: string) {
  const keys = storage.keys().filter((key) => key.startsWith(prefix) && key.endsWith(ending));

  return keys.flatMap((key) => {
    const form = readSaved(storage, key, KeptMessageForm);
    if (!form || !hasUnsavedMessage(form)) return [];

    return { draftId: key.slice(prefix.length, -ending.length), title: form.title };
  });
}
