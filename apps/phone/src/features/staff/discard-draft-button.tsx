import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/use-confirm';

/** Asks first, then forgets the draft and closes its editor. */
export function DiscardDraftButton({ forgetDraft }: { forgetDraft: () => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const confirm = useConfirm();

  async function discard() {
    if (!(await confirm({ title: t('staff.discardTitle'), action: t('staff.discard') }))) return;

    forgetDraft();
    router.back();
  }

  return (
    <Button
      variant="plain"
      tone="danger"
      label={t('staff.discardDraft')}
      onPress={() => void discard()}
    />
  );
}
