import { parishFeedPath, parishPagePath, type Parish } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';

export function ParishSharing({ parish }: { parish: Parish }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();

  function subscribe() {
    device.links.subscribeToCalendar(device.apiUrl + parishFeedPath(parish.id)).catch(showError);
  }

  function share() {
    const title = t('parishes.timesAt', { parish: parish.name });
    const link = device.apiUrl + parishPagePath(parish.id);

    device.share({ title, message: `${title}\n${link}` }).catch(showError);
  }

  return (
    <Section title={t('parishes.keepTimes')}>
      <Row
        icon="calendar-outline"
        title={t('parishes.subscribe')}
        detail={t('parishes.subscribeDetail')}
        onPress={subscribe}
      />
      <Row
        icon="share-outline"
        title={t('parishes.share')}
        detail={t('parishes.shareDetail')}
        onPress={share}
      />
    </Section>
  );
}
