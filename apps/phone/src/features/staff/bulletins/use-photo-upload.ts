import type { Picture } from '@parish/contract';
import { photoUploadKey } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-services';
import { useErrorMessage } from '../../../i18n/use-error-message';

/** Picks a photo and sends it. The work goes on if its block is closed meanwhile. */
export function usePhotoUpload(parishId: string, onUploaded: (picture: Picture) => void) {
  const { t } = useTranslation();
  const { api, device } = useServices();
  const errorMessage = useErrorMessage();

  return useMutation({
    mutationKey: photoUploadKey,
    async mutationFn() {
      const bytes = await device.pickPhoto();
      if (bytes) onUploaded(await api.uploadImage(parishId, bytes));
    },
    onError(error) {
      void device.alert({
        title: t('staffBulletins.photoFailed'),
        message: errorMessage(error),
        buttons: [{ label: t('common.done'), value: true }],
      });
    },
  });
}
