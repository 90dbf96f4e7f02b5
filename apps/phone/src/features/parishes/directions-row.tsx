import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { Row } from '../../ui/row';

/** `church` names the place, where a screen has several. */
export function DirectionsRow({ address, church }: { address: string; church?: string }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();

  return (
    <Row
      icon="navigate-outline"
      title={church ? t('parishes.directionsTo', { church }) : t('parishes.directions')}
      detail={address}
      onPress={() => void device.links.openDirections(address).catch(showError)}
    />
  );
}
