import { Memberships, type Channels, type Membership } from '@parish/contract';
import { useIsMutating, useMutation, useQuery, type MutateOptions } from '@tanstack/react-query';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { useUser } from './use-user';

/** Where the user stands with a group. */
export type Standing = Channels & Pick<Membership, 'status'>;

interface Change {
  /** What shows until the server answers. Null for leaving. */
  expected: Standing | null;
  request: () => Promise<Membership | null>;
}

export const membershipsKey = ['me', 'memberships'];

function useMembershipsQuery() {
  const { api, device } = useServices();

  return {
    ...savedQuery(device.cache, {
      queryKey: membershipsKey,
      schema: Memberships,
      fetch: () => api.listMemberships(),
    }),
    enabled: Boolean(useUser()),
  };
}

export function useMemberships() {
  return useQuery({ ...useMembershipsQuery(), select: (reply) => reply.memberships });
}

/** They come with the memberships, so that the phone forgets them at sign-out. */
export function usePrivateGroups(parishId: string) {
  const { data } = useQuery({
    ...useMembershipsQuery(),
    select: (reply) => reply.privateGroups.filter((group) => group.parishId === parishId),
  });

  return data ?? [];
}

/** A change shows at once. Only the server's answer is kept, so a refused one undoes itself. */
export function useMembership(groupId: string) {
  const { api, queryClient } = useServices();
  const showError = useErrorToast();
  const query = useMembershipsQuery();

  const { data: membership = null } = useQuery({
    ...query,
    select: (reply) => reply.memberships.find((each) => each.groupId === groupId),
  });

  const change = useMutation({
    mutationKey: ['membership', groupId],
    scope: { id: `membership/${groupId}` },
    mutationFn: ({ request }: Change) => request(),
    onSuccess(answer) {
      queryClient.setQueryData(query.queryKey, (reply) => {
        if (!reply) return undefined;

        const others = reply.memberships.filter((each) => each.groupId !== groupId);

        return { ...reply, memberships: answer ? [...others, answer] : others };
      });
    },
    onError: showError,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: query.queryKey }),
  });

  const standing = change.isPending ? change.variables.expected : membership;

  return {
    standing,

    join: (expected: Standing, options: MutateOptions<Membership | null, unknown, Change>) =>
      change.mutate({ expected, request: () => api.setMembership(groupId) }, options),

    leave: (onSuccess: () => void) =>
      change.mutate(
        { expected: null, request: () => api.leaveGroup(groupId).then(() => null) },
        { onSuccess },
      ),

    withdraw: (onSuccess: () => void) =>
      change.mutate(
        { expected: null, request: () => api.withdrawRequest(groupId).then(() => null) },
        { onSuccess },
      ),

    setChannels: (changes: Partial<Channels>) =>
      change.mutate({
        expected: standing && { ...standing, ...changes },
        request: () => api.setGroupChannels(groupId, changes),
      }),
  };
}

/** True while the server has yet to answer a change made on any screen. */
export function useIsChangingMembership(groupId: string) {
  return useIsMutating({ mutationKey: ['membership', groupId] }) > 0;
}
