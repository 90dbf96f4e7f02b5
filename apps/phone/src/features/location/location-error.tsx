import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import type { PositionResult } from '../../device/device';
import { useErrorToast } from '../../i18n/use-error-message';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** Says what to do when the phone gave no position. Otherwise it draws nothing. */
export function LocationError({ located }: { located: PositionResult | undefined }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();

  if (located?.status === 'unavailable') {
    return <Notice icon="location-outline">{t('parishes.locationUnavailable')}</Notice>;
  }
  if (located?.status !== 'denied') return null;

  return (
    <>
      <Notice icon="location-outline">{t('parishes.locationDenied')}</Notice>
      <Button
        variant="plain"
        label={t('parishes.allowLocation')}
        onPress={() => void device.links.openSettings().catch(showError)}
      />
    </>
  );
}
