import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../data/use-services';
import { refreshBulletins } from '../bulletins/use-bulletins';
import { refreshInbox } from '../messages/use-inbox';
import { reminderHref } from '../reminders/reminder-href';
import { pushHref } from './push-href';
import { usePushRegistration } from './use-push-registration';

/** Draws nothing. It stands beside the tabs, where there is a stack to open a tapped push on. */
export function PushListener() {
  const { device, pushPermission, queryClient } = useServices();
  const router = useRouter();

  usePushRegistration();

  useEffect(() => pushPermission.watch(), [pushPermission]);

  useEffect(
    () =>
      device.push.watchArrivals(() => {
        void refreshInbox(queryClient);
        void refreshBulletins(queryClient);
      }),
    [device, queryClient],
  );

  useEffect(
    () =>
      device.push.watchTaps((payload) => {
        const href = pushHref(payload) ?? reminderHref(payload);
        if (href) router.push(href);
      }),
    [device, router],
  );

  return null;
}
