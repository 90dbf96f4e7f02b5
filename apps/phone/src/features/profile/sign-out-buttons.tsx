import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { forgetUnsentWork } from '../../data/private-data';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/error-notice';
import { useConfirm } from '../../ui/use-confirm';

export function SignOutButton() {
  const { t } = useTranslation();
  const { session, favorites, stars, device } = useServices();
  const confirm = useConfirm();

  async function askThenSignOut() {
    const hasUnsent = favorites.isBehind() || stars.isBehind();
    const agreed = await confirm({
      title: t('profile.signOut.question'),
      message: hasUnsent ? t('profile.signOut.unsent') : t('profile.signOut.detail'),
      action: t('profile.signOut.action'),
    });

    if (!agreed) return;

    session.signOut();
    forgetUnsentWork(device.storage);
  }

  return (
    <Button
      variant="outlined"
      label={t('profile.signOut.action')}
      onPress={() => void askThenSignOut()}
    />
  );
}

export function SignOutElsewhereButton() {
  const { t } = useTranslation();
  const { api, device } = useServices();
  const confirm = useConfirm();

  const signingOut = useMutation({
    mutationFn: api.signOutElsewhere,
    onSuccess: () => device.toast(t('profile.signOutElsewhere.done'), 'done'),
  });

  async function askThenSignOut() {
    const agreed = await confirm({
      title: t('profile.signOutElsewhere.question'),
      message: t('profile.signOutElsewhere.detail'),
      action: t('profile.signOut.action'),
    });

    if (agreed) signingOut.mutate();
  }

  return (
    <>
      <ErrorNotice error={signingOut.error} />
      <Button
        variant="plain"
        label={t('profile.signOutElsewhere.action')}
        busy={signingOut.isPending}
        onPress={() => void askThenSignOut()}
      />
    </>
  );
}
