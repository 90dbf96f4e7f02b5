import { baseAfterWithdrawing, draftOf, hasChanges } from '@parish/editing';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../data/connection';
import { useServices } from '../../../data/use-services';
import { useErrorToast } from '../../../i18n/use-error-message';
import { Button } from '../../../ui/button';
import { useConfirm } from '../../../ui/use-confirm';
import type { OpenEdition } from './use-edition-draft';
import { refreshLists, showAsSaved } from './use-staff-bulletins';

/** Discard, withdraw and delete. */
export function TakeBackButtons({ edition }: { edition: OpenEdition }) {
  const { t } = useTranslation();
  const { bulletin, form } = edition;
  const isChanged = useWatch({ control: form.control, compute: hasChanges });
  const isOnline = !useIsOffline();

  return (
    <View>
      {isChanged && (
        <AskingButton
          label={t('staffBulletins.discardChanges')}
          question={{ title: t('staffBulletins.discardTitle') }}
          onConfirm={() => form.reset(draftOf(bulletin))}
        />
      )}
      {isOnline && bulletin.status === 'draft' && <DeleteButton {...edition} />}
      {isOnline && bulletin.status === 'published' && <WithdrawButton {...edition} />}
    </View>
  );
}

function WithdrawButton({ bulletin, form }: OpenEdition) {
  const { t } = useTranslation();
  const services = useServices();

  const withdrawing = useMutation({
    mutationFn: () => services.api.withdrawBulletin(bulletin.id),
    onSuccess(draft) {
      form.setValue('base', baseAfterWithdrawing(form.getValues('base'), draft));
      showAsSaved(services, draft);
      services.device.toast(t('staffBulletins.withdrawn'), 'done');
    },
    onError: useErrorToast(),
  });

  return (
    <AskingButton
      label={t('staffBulletins.withdraw')}
      question={{
        title: t('staffBulletins.withdrawTitle'),
        message: t('staffBulletins.withdrawDetail'),
      }}
      busy={withdrawing.isPending}
      onConfirm={() => withdrawing.mutate()}
    />
  );
}

function DeleteButton({ bulletin, forgetDraft }: OpenEdition) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();

  const deleting = useMutation({
    mutationFn: () => services.api.deleteDraftBulletin(bulletin.id),
    onSuccess() {
      forgetDraft();
      refreshLists(services);
    },
    onError: useErrorToast(),
  });

  return (
    <AskingButton
      label={t('staffBulletins.delete')}
      question={{ title: t('staffBulletins.deleteTitle') }}
      busy={deleting.isPending}
      onConfirm={() => deleting.mutate(undefined, { onSuccess: () => router.back() })}
    />
  );
}

interface AskingProps {
  label: string;
  question: { title: string; message?: string };
  busy?: boolean;
  onConfirm: () => void;
}

function AskingButton({ label, question, busy, onConfirm }: AskingProps) {
  const confirm = useConfirm();

  async function ask() {
    if (await confirm({ ...question, action: label })) onConfirm();
  }

  return (
    <Button variant="plain" tone="danger" label={label} busy={busy} onPress={() => void ask()} />
  );
}
