import {
  appleCalendarLink,
  googleCalendarLink,
  parishFeedPath,
  parishPagePath,
  type Parish,
} from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useConfirm } from '../../ui/use-confirm';

export function ParishSharing({ parish }: { parish: Parish }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const showError = useErrorToast();
  const confirm = useConfirm();
  const title = t('parishes.timesAt', { parish: parish.name });

  async function subscribe() {
    const feedUrl = device.apiUrl + parishFeedPath(parish.id);
    if (Platform.OS === 'ios') return device.links.open(appleCalendarLink(feedUrl));

    // Google Calendar's Android app accepts this link and then adds nothing. Only its website can.
    const steps = t('parishes.subscribeOnComputer.steps');
    const wantsLink = await confirm({
      title: t('parishes.subscribeOnComputer.title'),
      message: steps,
      action: t('parishes.subscribeOnComputer.send'),
      isDestructive: false,
    });

    if (wantsLink)
      await device.share({ title, message: `${steps}\n${googleCalendarLink(feedUrl)}` });
  }

  function share() {
    const link = device.apiUrl + parishPagePath(parish.id);

    device.share({ title, message: `${title}\n${link}` }).catch(showError);
  }

  return (
    <Section title={t('parishes.keepTimes')}>
      <Row
        icon="calendar-outline"
        title={t('parishes.subscribe')}
        detail={t('parishes.subscribeDetail')}
        onPress={() => void subscribe().catch(showError)}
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
