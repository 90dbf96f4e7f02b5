import type { PushGateway } from '@parish/phone/src/device/push-gateway';
import { alert } from './alert';
import { openLocalStore } from './local-store';

/** Asks in the page, and remembers the answer as a phone's Settings would. */
export function createBrowserPush(standIn: PushGateway): PushGateway {
  const settings = openLocalStore('settings');

  return {
    ...standIn,

    isAllowed: () => Promise.resolve(settings.get('push') === 'allowed'),

    async askPermission() {
      const answer = await alert({
        title: 'A phone asks whether to allow notifications',
        buttons: [
          { label: 'Deny', value: 'denied' },
          { label: 'Allow', value: 'allowed' },
        ],
      });
      settings.set('push', answer ?? 'denied');

      return answer === 'allowed';
    },
  };
}
