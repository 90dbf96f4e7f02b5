import { zodResolver } from '@hookform/resolvers/zod';
import { UserChanges, type User } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/error-notice';
import { FormField } from '../../ui/form-field';
import { useConfirm } from '../../ui/use-confirm';

export function NameField({ user }: { user: User }) {
  const { t } = useTranslation();
  const { api, session, device } = useServices();
  const confirm = useConfirm();

  const form = useForm({
    resolver: zodResolver(UserChanges),
    values: { displayName: user.displayName ?? '' },
  });
  const { isDirty } = form.formState;

  const saving = useMutation({
    mutationFn: api.updateMe,
    onSuccess(saved) {
      session.updateUser(saved);
      form.reset({ displayName: saved.displayName ?? '' });
      device.toast(t('profile.name.saved'), 'done');
    },
  });
  const save = () => void form.handleSubmit((changes) => saving.mutate(changes))();

  async function askThenLeave(leave: () => void) {
    const agreed = await confirm({
      title: t('profile.name.unsaved'),
      action: t('profile.name.discard'),
    });
    if (!agreed) return;

    form.reset();
    leave();
  }

  usePreventRemove(isDirty, ({ repeat }) => void askThenLeave(repeat));

  return (
    <>
      <FormField
        control={form.control}
        name="displayName"
        label={t('profile.name.label')}
        placeholder={t('profile.name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <ErrorNotice error={saving.error} />
      {isDirty && <Button label={t('profile.name.save')} busy={saving.isPending} onPress={save} />}
    </>
  );
}
