import type { Parish } from '@parish/contract';
import { dialUrl } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import type { IconName } from '../../ui/icon';

interface WayToAsk {
  icon: IconName;
  title: string;
  detail: string;
  onPress: () => void;
}

export function useOpenLink() {
  const { device } = useServices();
  const showError = useErrorToast();

  return (url: string) => void device.links.open(url).catch(showError);
}

export function useOpenDirections() {
  const { device } = useServices();
  const showError = useErrorToast();

  return (address: string) => void device.links.openDirections(address).catch(showError);
}

/** Call and Website, where the parish has them. */
export function useWaysToAsk({ phone, website }: Parish) {
  const { t } = useTranslation();
  const open = useOpenLink();
  const ways: WayToAsk[] = [];

  if (phone !== null) {
    ways.push({
      icon: 'call-outline',
      title: t('parishes.call'),
      detail: phone,
      onPress: () => open(dialUrl(phone)),
    });
  }
  if (website !== null) {
    ways.push({
      icon: 'globe-outline',
      title: t('parishes.website'),
      detail: new URL(website).hostname,
      onPress: () => open(website),
    });
  }

  return ways;
}
