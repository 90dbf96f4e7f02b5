import type { DeletionPreview } from '@parish/contract';
import { nameWithCity } from '@parish/presentation';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/error-notice';
import { useConfirm } from '../../ui/use-confirm';

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const { api, session } = useServices();
  const confirm = useConfirm();

  // Not a query, since the warning must never come from a cached reply.
  const previewing = useMutation({ mutationFn: api.previewDeletion });
  const deleting = useMutation({ mutationFn: session.deleteAccount });

  function start() {
    deleting.reset();
    previewing.mutate(undefined, { onSuccess: (preview) => void askThenDelete(preview) });
  }

  async function askThenDelete({ parishesLeftWithoutAdmin }: DeletionPreview) {
    if (parishesLeftWithoutAdmin.length > 0) {
      const parishes = parishesLeftWithoutAdmin.map(nameWithCity).join('\n');
      const goesOn = await confirm({
        title: t('profile.onlyAdmin.title'),
        message: t('profile.onlyAdmin.detail', { parishes }),
        action: t('profile.onlyAdmin.confirm'),
      });

      if (!goesOn) return;
    }

    const agreed = await confirm({
      title: t('profile.delete.question'),
      message: t('profile.delete.detail'),
      action: t('profile.delete.confirm'),
    });

    if (agreed) deleting.mutate();
  }

  return (
    <>
      <ErrorNotice error={previewing.error ?? deleting.error} />
      <Button
        variant="plain"
        tone="danger"
        label={t('profile.delete.action')}
        busy={previewing.isPending || deleting.isPending}
        onPress={start}
      />
    </>
  );
}
