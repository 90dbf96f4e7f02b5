import type { Picture } from '@parish/contract';
import { photoUploadKey } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isTemporary } from '../../../data/failures';
import { useServices } from '../../../data/use-services';
import { useErrorMessage } from '../../../i18n/use-error-message';
import { useConfirm } from '../../../ui/use-confirm';

/** Picks a photo and sends it. The work goes on if its block is closed meanwhile. */
export function usePhotoUpload(parishId: string, onUploaded: (picture: Picture) => void) {
  const { t } = useTranslation();
  const { api, device } = useServices();
  const errorMessage = useErrorMessage();
  const confirm = useConfirm();

  async function send(bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    try {
      onUploaded(await api.uploadImage(parishId, bytes));
    } catch (error) {
      if (!isTemporary(error)) throw error;

      const triesAgain = await confirm({
        title: t('staffBulletins.photoFailed'),
        message: errorMessage(error),
        action: t('common.retry'),
        isDestructive: false,
      });
      if (triesAgain) await send(bytes);
    }
  }

  return useMutation({
    mutationKey: photoUploadKey,
    async mutationFn() {
      const bytes = await device.pickPhoto();
      if (bytes) await send(bytes);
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
