import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/row';
import { useOpenDirections } from './use-ways-to-ask';

/** `church` names the place, where a screen has several. */
export function DirectionsRow({ address, church }: { address: string; church?: string }) {
  const { t } = useTranslation();
  const openDirections = useOpenDirections();

  return (
    <Row
      icon="navigate-outline"
      title={church ? t('parishes.directionsTo', { church }) : t('parishes.directions')}
      detail={address}
      onPress={() => openDirections(address)}
    />
  );
}
