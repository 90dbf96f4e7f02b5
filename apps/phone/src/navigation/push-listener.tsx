import { Id } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { useServices } from '../data/use-services';
import { membershipsKey } from '../features/account/use-memberships';
import { refreshBulletins } from '../features/bulletins/use-bulletins';
import { refreshOccurrences } from '../features/events/use-occurrences';
import { refreshInbox } from '../features/messages/use-inbox';
import { usePushRegistration } from '../features/push/use-push-registration';
import { reminderHref } from '../features/reminders/reminder-href';

/** Renders nothing. It is mounted with the tabs, so that a tapped push has a stack to open on. */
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
        void queryClient.invalidateQueries({ queryKey: membershipsKey });
        // The message may be that a Mass is cancelled.
        void refreshOccurrences(queryClient);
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

const Push = z.discriminatedUnion('type', [
  // A bulletin's push carries the bulletin's id in `messageId`.
  z.object({ type: z.enum(['message', 'bulletin']), messageId: Id }),
  z.object({ type: z.literal('group'), parishId: Id }),
]);

/** The screen that a push opens. A newer server may send types that this app does not know. */
function pushHref(payload: unknown) {
  const push = Push.safeParse(payload).data;
  if (!push) return undefined;

  switch (push.type) {
    case 'message':
      return `/messages/${push.messageId}` as const;
    case 'bulletin':
      return `/bulletins/${push.messageId}` as const;
    case 'group':
      return { pathname: '/parishes/[id]/groups', params: { id: push.parishId } } as const;
  }
}
