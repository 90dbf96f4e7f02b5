import type { Bulletin } from '@parish/contract';
import { baseAfterSaving, isSameEdition, saveEdition } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../data/failures';
import { useServices } from '../../../data/use-services';
import { bulletinKey } from '../../bulletins/use-bulletins';
import type { OpenEdition } from './use-edition-draft';
import { showAsSaved, staffBulletinQuery } from './use-staff-bulletins';

export type Intent = 'save' | 'publish';

export function useEditionSaving({ bulletin, form, forgetDraft }: OpenEdition) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const { api, device, queryClient } = services;
  const [spareId] = useState(() => device.newId());
  const fetchLatest = () => queryClient.fetchQuery(staffBulletinQuery(services, bulletin.id));

  async function save() {
    const draft = { ...form.getValues() };

    try {
      const saved = await saveEdition(api, bulletin, draft, spareId);
      if (saved.id === bulletin.id) form.setValue('base', baseAfterSaving(draft, saved));

      return saved;
    } catch (error) {
      // The editor merges the colleague's version as it arrives.
      if (isRefusal(error, 'edited_meanwhile')) await fetchLatest();
      throw error;
    }
  }

  const sending = useMutation({
    async mutationFn(intent: Intent) {
      form.setValue('isMerged', false);

      const saved = await save();
      if (intent === 'save' || saved.id !== bulletin.id) return saved;

      return api.publishBulletin(saved.id, { version: saved.version });
    },
    onSuccess: (saved) => showAsSaved(services, saved),
  });

  function finish(saved: Bulletin, intent: Intent) {
    if (saved.id !== bulletin.id) return moveToNewDraft(saved);

    const outcome = intent === 'publish' ? 'published' : (`saved.${saved.status}` as const);
    device.toast(t(`staffBulletins.${outcome}`), 'done');

    const wasTypedInMeanwhile = !isSameEdition(form.getValues(), saved);
    if (wasTypedInMeanwhile) return;

    forgetDraft();
    if (intent === 'publish') moveToReader(saved);
    else router.back();
  }

  function moveToReader(published: Bulletin) {
    // A reader that had to load it would cover "Bulletin published" with "Saved offline".
    queryClient.setQueryData(bulletinKey(published.id), published);
    router.replace(`/bulletins/${published.id}`);
  }

  function moveToNewDraft({ id, parishId }: Bulletin) {
    forgetDraft();
    router.replace(`/staff/${parishId}/bulletins/${id}`);
    void device.alert({
      title: t('staffBulletins.savedAsNew'),
      buttons: [{ label: t('common.done'), value: true }],
    });
  }

  return { sending, send: (intent: Intent) => sending.mutate(intent, { onSuccess: finish }) };
}
