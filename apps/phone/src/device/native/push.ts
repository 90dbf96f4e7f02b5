import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushGateway } from '../push-gateway';
import { openChannel } from './notification-channel';

function allows({ granted, ios }: Notifications.NotificationPermissionsStatus) {
  return granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
}

export function createPushGateway(): PushGateway {
  let lastTapped: string | undefined;

  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner without sound. iOS stays silent, as the user may be in church.
        shouldPlaySound: Platform.OS === 'android',
        shouldSetBadge: false,
      }),
  });

  return {
    isAllowed: async () => allows(await Notifications.getPermissionsAsync()),

    askPermission: async () => allows(await Notifications.requestPermissionsAsync()),

    openChannel: (name) => openChannel('messages', name),

    async address() {
      const { data: token } = await Notifications.getExpoPushTokenAsync();

      return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },

    clearTray: () => void Notifications.dismissAllNotificationsAsync(),

    watchArrivals(listener) {
      const subscription = Notifications.addNotificationReceivedListener(listener);

      return () => subscription.remove();
    },

    watchTaps(listener) {
      // The tap that launched the app can come both as the last response and as an event.
      function report({ notification: { request, date } }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();

        // The reminder of a postponed Mass shows again, with the same identifier.
        const tapped = `${request.identifier} ${date}`;
        if (tapped === lastTapped) return;

        lastTapped = tapped;
        listener(request.content.data);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      const launchingTap = Notifications.getLastNotificationResponse();
      if (launchingTap) report(launchingTap);

      return () => subscription.remove();
    },
  };
}
