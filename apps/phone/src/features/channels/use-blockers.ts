import type { Channel } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { useUser } from '../account/use-user';
import { usePushPermission } from '../push/use-push-permission';
import { useServerChannels } from './use-server-channels';

interface Blocker {
  reason: string;
  remedy?: { label: string; onPress: () => void };
}

/** What keeps a channel from reaching the user, if anything does. */
export function useBlockers() {
  const { t } = useTranslation();
  const { device } = useServices();
  const router = useRouter();
  const showError = useErrorToast();
  const user = useUser();
  const offered = useServerChannels();
  const pushPermission = usePushPermission();

  return (channel: Channel): Blocker | undefined => {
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

    if (channel === 'sms' && user?.smsStopped) return { reason: t('channels.smsStopped') };

    return undefined;
  };
}
