import { privacyPath } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { useLanguage } from '../../i18n/use-language';
import { Row } from '../../ui/row';

export function PrivacyRow() {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();
  const language = useLanguage();
  const link = `${device.apiUrl}${privacyPath}?language=${language}`;

  return (
    <Row
      icon="lock-closed-outline"
      title={t('profile.privacy')}
      detail={t('profile.privacyDetail')}
      onPress={() => void device.links.open(link).catch(showError)}
    />
  );
}
