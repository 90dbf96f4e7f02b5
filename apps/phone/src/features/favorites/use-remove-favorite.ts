import type { ParishSummary } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';

/** Removes a favorite, asking first about that parish's groups. Resolves to false if called off. */
export function useRemoveFavorite() {
  const { t } = useTranslation();
  const { api, favorites, session, device } = useServices();

  /** Only the server knows of archived groups and other phones. With no answer, it may be so. */
  async function mayBeInGroupsOf(parish: ParishSummary) {
    if (!session.isSignedIn()) return false;

    const preview = await api.previewUnfavorite(parish.id).catch(() => undefined);

    return preview?.hasGroups ?? true;
  }

  function askAboutGroups({ name }: ParishSummary) {
    return device.alert<'leave' | 'stay' | undefined>({
      title: t('favorites.groups.question', { name }),
      message: t('favorites.groups.detail'),
      buttons: [
        { label: t('common.cancel'), value: undefined, style: 'cancel' },
        { label: t('favorites.groups.stay'), value: 'stay' },
        { label: t('favorites.groups.leave'), value: 'leave', style: 'destructive' },
      ],
    });
  }

  return async (parish: ParishSummary) => {
    const answer = (await mayBeInGroupsOf(parish)) ? await askAboutGroups(parish) : 'stay';
    if (answer === undefined) return false;

    favorites.remove(parish.id, { leaveGroups: answer === 'leave' });

    return true;
  };
}
