import type { Bulletin } from '@parish/contract';
import { baseAfterSaving, saveEdition } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { isClash } from '../../data/is-clash';
import { useServices } from '../../data/services';
import { toast } from '../../ui/toast';
import { bulletinKey, showAsSaved } from './queries';
import type { DraftStore } from './use-draft';

export type Intent = 'save' | 'publish';

export function useSaving(bulletin: Bulletin, store: DraftStore) {
  const { api, queryClient } = useServices();
  const navigate = useNavigate();
  const [spareId] = useState(() => crypto.randomUUID());

  return useMutation({
    async mutationFn(intent: Intent) {
      store.setState({ isMerged: false });

      const draft = store.getState();
      const saved = await saveEdition(api, bulletin, draft, spareId);
      store.setState({ base: baseAfterSaving(draft, saved) });
      if (intent === 'save' || saved.id !== bulletin.id) return saved;

      showAsSaved(queryClient, saved);
      return api.publishBulletin(saved.id, { version: saved.version });
    },
    onSuccess(saved, intent) {
      showAsSaved(queryClient, saved);

      if (saved.id !== bulletin.id) {
        toast('Someone deleted this draft, so yours was saved as a new one.');
        void navigate(`../${saved.id}`, { relative: 'path', replace: true });
      } else if (intent === 'publish') {
        toast('Bulletin published');
      } else {
        toast(saved.status === 'draft' ? 'Draft saved' : 'Correction saved');
      }
    },
    async onError(error) {
      // The editor merges the colleague's version as it arrives.
      if (isClash(error)) {
        await queryClient.invalidateQueries({ queryKey: bulletinKey(bulletin.id) });
      }
    },
  });
}
