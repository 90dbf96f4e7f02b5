import { channels as allChannels, type Channel, type Channels } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { TextLink } from '../../ui/text-link';
import { ToggleRow } from '../../ui/toggle-row';
import { useServerChannels } from '../account/use-server-channels';
import { useUser } from '../account/use-user';
import { usePushPermission } from '../push/use-push-permission';

interface Props {
  channels: Channels;
  onChange: (changes: Partial<Channels>) => void;
}

/** A channel that cannot reach the user shows as off, with the reason and the way to mend it. */
export function ChannelToggles({ channels, onChange }: Props) {
  const { t } = useTranslation();
  const obstacleTo = useObstacles();

  return (
    <View>
      {allChannels.map((channel) => {
        const obstacle = obstacleTo(channel);
        const consent = channel === 'sms' ? t('channels.smsConsent') : undefined;

        return (
          <ToggleRow
            key={channel}
            label={t(`channels.${channel}`)}
            hint={obstacle?.reason ?? consent}
            value={channels[channel] && !obstacle}
            disabled={obstacle !== undefined}
            onChange={(isOn) => onChange({ [channel]: isOn })}
          >
            {obstacle?.remedy && <TextLink {...obstacle.remedy} />}
          </ToggleRow>
        );
      })}
    </View>
  );
}

interface Obstacle {
  reason: string;
  remedy?: { label: string; onPress: () => void };
}

function useObstacles() {
  const { t } = useTranslation();
  const { device } = useServices();
  const router = useRouter();
  const showError = useErrorToast();
  const user = useUser();
  const offered = useServerChannels();
  const pushPermission = usePushPermission();

  return (channel: Channel): Obstacle | undefined => {
    if (!offered[channel]) return { reason: t('channels.notOffered') };

    if (channel === 'push' && pushPermission === 'denied') {
      const onPress = () => void device.links.openSettings().catch(showError);

      return {
        reason: t('channels.pushDenied'),
        remedy: { label: t('channels.openSettings'), onPress },
      };
    }

    if (channel === 'email' && !user?.email) {
      const onPress = () => router.push('/profile/address?kind=email');

      return { reason: t('channels.noEmail'), remedy: { label: t('channels.addEmail'), onPress } };
    }

    if (channel === 'sms' && !user?.phoneVerified) {
      const onPress = () => router.push('/profile/address?kind=phone');

      return {
        reason: t('channels.verifyPhone'),
        remedy: { label: t('channels.addPhone'), onPress },
      };
    }

    return undefined;
  };
}
