import { pagesForReaders, type Bulletin } from '@parish/contract';
import {
  hasChanges,
  stageOf,
  useEditionSaving,
  type OpenEdition,
  type PublishingChoice,
  type SaveIntent,
} from '@parish/editing';
import { usePreventRemove, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-services';
import { useConfirm } from '../../../ui/use-confirm';
import { bulletinKey } from '../../bulletins/use-bulletins';
import { usePublishingWords } from './use-publishing-words';
import { showAsSaved, staffBulletinQuery } from './use-staff-bulletins';

export function useSaving(edition: OpenEdition, choice: PublishingChoice) {
  const { t } = useTranslation();
  const router = useRouter();
  const confirm = useConfirm();
  const services = useServices();
  const words = usePublishingWords();
  const { api, device, queryClient } = services;
  const { bulletin, store } = edition;
  const { queryKey } = staffBulletinQuery(services, bulletin);
  const [isLeaving, setIsLeaving] = useState(false);

  async function confirmPublishing() {
    const { email, publishAt } = choice;
    const detail = t(`staffBulletins.${bulletin.announced ? 'republishDetail' : 'publishDetail'}`);

    const agreed = await confirm({
      title: publishAt
        ? t('staffBulletins.scheduleTitle', { when: words.when(publishAt) })
        : t('staffBulletins.publishTitle'),
      message: email ? `${detail} ${t('staffBulletins.alsoEmailed')}` : detail,
      action: t(publishAt ? 'staffBulletins.schedule' : 'staffBulletins.publish'),
      isDestructive: false,
    });

    return agreed ? choice : undefined;
  }

  function onDone(saved: Bulletin, intent: SaveIntent) {
    if (saved.id !== bulletin.id) return moveToNewDraft(saved);

    const wentPublic = intent === 'publish' && saved.status === 'published';
    const outcome = wentPublic ? 'published' : (`saved.${stageOf(saved)}` as const);
    device.toast(t(`staffBulletins.${outcome}`), 'done');

    const wasTypedInMeanwhile = hasChanges(store.getState());
    if (wasTypedInMeanwhile) return;

    if (wentPublic) moveToReader(saved);
    else router.back();
  }

  function moveToReader(published: Bulletin) {
    const pages = pagesForReaders(published);

    // A reader that had to load it would cover "Bulletin published" with "Saved offline".
    queryClient.setQueryData(bulletinKey(published.id), { ...published, pages });
    router.replace(`/bulletins/${published.id}`);
  }

  function moveToNewDraft({ id, parishId }: Bulletin) {
    router.replace(`/staff/${parishId}/bulletins/${id}`);
    void device.alert({
      title: t('staffBulletins.savedAsNew'),
      buttons: [{ label: t('common.done'), value: true }],
    });
  }

  const saving = useEditionSaving(edition, {
    api,
    newId: device.newId,
    confirmPublishing,
    showAsSaved: (saved) => showAsSaved(services, saved),
    reload: () => queryClient.invalidateQueries({ queryKey }),
    onDone,
  });

  async function askThenLeave(leave: () => void) {
    const question = {
      title: t('staffBulletins.leavePhotoTitle'),
      message: t('staffBulletins.photoOnItsWay'),
      action: t('staffBulletins.leave'),
    };

    if (!(await confirm(question))) return;

    setIsLeaving(true);
    leave();
  }

  usePreventRemove(saving.isSendingPhoto && !isLeaving, ({ repeat }) => void askThenLeave(repeat));

  return saving;
}
