import type { Bulletin } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../data/failures';
import { useServices } from '../../../data/use-services';
import { isSameEdition } from './edition-draft';
import type { OpenEdition } from './use-edition-draft';
import { showAsSaved, staffBulletinQuery } from './use-staff-bulletins';

export type Intent = 'save' | 'publish';

export function useEditionSaving({ bulletin, form, forgetDraft }: OpenEdition) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const { api, device, queryClient } = services;
  const fetchLatest = () => queryClient.fetchQuery(staffBulletinQuery(services, bulletin.id));

  async function save() {
    const { title, editionDate, coverArtId, blocks, base } = form.getValues();
    const edition = { title, editionDate, coverArtId, blocks };

    try {
      const saved = await api.saveBulletin(bulletin.id, { ...edition, version: base.version });
      form.setValue('base', { ...edition, version: saved.version });

      return saved;
    } catch (error) {
      // A deleted draft belongs to no parish, so nobody is permitted to save it.
      const mayBeDeleted = isRefusal(error, 'not_permitted') || isRefusal(error, 'not_found');
      if (mayBeDeleted) return api.createBulletin(bulletin.parishId, edition);
      if (!isRefusal(error, 'edited_meanwhile')) throw error;

      // The newer version may be this very one, if the reply to an earlier try was lost.
      const latest = await fetchLatest();
      if (!isSameEdition(latest, edition)) throw error;

      return latest;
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
    if (intent === 'publish') router.replace(`/bulletins/${saved.id}`);
    else router.back();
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
