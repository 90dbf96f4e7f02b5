import { stageOf, useTakingBack, type OpenEdition } from '@parish/editing';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOffline } from '../../../data/connection';
import { useServices } from '../../../data/use-services';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { useConfirm } from '../../../ui/use-confirm';
import { refreshLists, showAsSaved, staffBulletinQuery } from './use-staff-bulletins';

/** Discard, withdraw and delete. */
export function TakeBackButtons({ edition }: { edition: OpenEdition }) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const isOnline = !useIsOffline();
  const stage = stageOf(edition.bulletin);
  const { queryKey } = staffBulletinQuery(services, edition.bulletin);

  const takingBack = useTakingBack(edition, {
    api: services.api,
    onWithdrawn(draft, wasPublic) {
      showAsSaved(services, draft);
      services.device.toast(t(`staffBulletins.${wasPublic ? 'withdrawn' : 'unscheduled'}`), 'done');
    },
    onDeleted: () => refreshLists(services),
    reload: () => services.queryClient.invalidateQueries({ queryKey }),
    close: () => router.back(),
  });

  return (
    <View>
      <ErrorNotice error={takingBack.error} />
      {takingBack.isChanged && (
        <AskingButton
          label={t('staffBulletins.discardChanges')}
          question={{ title: t('staffBulletins.discardTitle') }}
          onConfirm={takingBack.discardChanges}
        />
      )}
      {isOnline && stage === 'draft' && (
        <AskingButton
          label={t('staffBulletins.delete')}
          question={{
            title: t('staffBulletins.deleteTitle'),
            message: t('staffBulletins.deleteDetail'),
          }}
          busy={takingBack.isPending}
          onConfirm={takingBack.deleteDraft}
        />
      )}
      {isOnline && stage === 'scheduled' && (
        <AskingButton
          label={t('staffBulletins.unschedule')}
          question={{
            title: t('staffBulletins.unscheduleTitle'),
            message: t('staffBulletins.unscheduleDetail'),
          }}
          busy={takingBack.isPending}
          onConfirm={takingBack.withdraw}
        />
      )}
      {isOnline && stage === 'published' && (
        <AskingButton
          label={t('staffBulletins.withdraw')}
          question={{
            title: t('staffBulletins.withdrawTitle'),
            message: t('staffBulletins.withdrawDetail'),
          }}
          busy={takingBack.isPending}
          onConfirm={takingBack.withdraw}
        />
      )}
    </View>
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
