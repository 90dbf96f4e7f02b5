import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { Notice } from '../../ui/notice';
import { TextLink } from '../../ui/text-link';
import { usePushPermission } from '../push/use-push-permission';

/** Says so when the phone will show no reminder, and leads to where that is changed. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();
  const permission = usePushPermission();

  if (permission !== 'denied') return null;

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
