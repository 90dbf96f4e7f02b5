import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { Row } from '../../ui/row';

export function DirectionsRow({ address }: { address: string }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();

  return (
    <Row
      icon="navigate-outline"
      title={t('parishes.directions')}
      detail={address}
      onPress={() => void device.links.openDirections(address).catch(showError)}
    />
  );
}
