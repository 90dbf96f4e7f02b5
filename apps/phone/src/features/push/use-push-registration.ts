import { ApiError, ReplyMismatchError, UnreachableError } from '@parish/client';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../data/connection';
import { useServices } from '../../data/use-services';
import { useUser } from '../account/use-user';
import { useFavorites } from '../favorites/use-favorites';
import { useMemberships } from '../account/use-memberships';
import { usePushPermission } from './use-push-permission';

/** Asks for permission once there is a parish to hear from, and tells the server where to push. */
export function usePushRegistration() {
  const { t } = useTranslation();
  const { api, device, pushPermission } = useServices();
  const userId = useUser()?.id;
  const favorites = useFavorites();
  const memberships = useMemberships().data ?? [];
  const permission = usePushPermission();
  const isOffline = useIsOffline();
  const hasParish = favorites.length > 0 || memberships.length > 0;

  const { mutate: ask } = useMutation({
    async mutationFn() {
      await device.push.openChannel(t('messages.pushChannel'));
      await pushPermission.askOnce();
    },
  });

  const { mutate: register } = useMutation({
    async mutationFn() {
      await device.push.openChannel(t('messages.pushChannel'));
      const address = await device.push.address();
      await api.registerDevice({ ...address, parishIds: favorites.map(({ id }) => id) });
    },
    // The client retries only our own server, and the token comes from Expo's.
    retry: (failures, error) =>
      failures < 5 &&
      ![ApiError, ReplyMismatchError, UnreachableError].some((kind) => error instanceof kind),
  });

  useEffect(() => {
    if (userId && hasParish) ask();
  }, [ask, userId, hasParish]);

  // A registration that fails is made again when the signal returns, and at the next launch.
  useEffect(() => {
    if (userId && permission === 'allowed' && !isOffline) register();
  }, [register, userId, permission, isOffline]);
}
