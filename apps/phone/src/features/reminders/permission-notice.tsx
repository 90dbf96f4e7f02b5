import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { Notice } from '../../ui/notice';
import { TextLink } from '../../ui/text-link';
import { usePushPermission } from '../push/use-push-permission';

/** Says so when the phone will show no reminder, or may show it late, and leads to the remedy. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();
  const permission = usePushPermission();

  if (permission === 'unasked') return null;
  if (permission === 'allowed') return <LatenessNotice />;

  return (
    <View>
      <Notice icon="notifications-off-outline" tone="danger">
        {t('channels.pushDenied')}
      </Notice>
      <TextLink
        label={t('channels.openSettings')}
        onPress={() => void device.links.openSettings().catch(showError)}
      />
    </View>
  );
}

function LatenessNotice() {
  const { t } = useTranslation();
  const { reminders } = useServices().device;
  const showError = useErrorToast();
  const { data: isExact = true, refetch } = useQuery({
    queryKey: ['exact-alarms'],
    queryFn: () => reminders.isExact(),
    staleTime: 0,
  });

  async function allow() {
    await reminders.askForExactAlarms();
    await refetch();
  }

  if (isExact) return null;

  return (
    <View>
      <Notice icon="time-outline">{t('reminders.mayBeLate')}</Notice>
      <TextLink label={t('reminders.allowAlarms')} onPress={() => void allow().catch(showError)} />
    </View>
  );
}
