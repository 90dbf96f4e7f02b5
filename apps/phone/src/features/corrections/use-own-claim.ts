import { Claims, type Claim, type User } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { changeSavedReplies, savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import type { Services } from '../../services';
import { useUser } from '../account/use-user';

const claimsKey = ['me', 'claims'];

export function worksAt(user: User | null | undefined, parishId: string) {
  return user?.grants.some(({ parish }) => parish.id === parishId) ?? false;
}

function lacksItsGrant({ status, parishId }: Claim, user: User | null | undefined) {
  return status === 'approved' && !worksAt(user, parishId);
}

function claimsQuery({ api, device, session }: Services) {
  return savedQuery(device.cache, {
    queryKey: claimsKey,
    schema: Claims,
    async fetch() {
      const { claims } = await api.listOwnClaims();

      // An approval brings a grant, which the saved account does not have yet.
      const { user } = session.store.getState();
      if (claims.some((claim) => lacksItsGrant(claim, user))) await session.sync();

      return { claims };
    },
  });
}

/** The user's claim to a parish. An approved one is ignored if they have since left the staff. */
export function useOwnClaim(parishId: string) {
  const user = useUser();
  const query = useQuery({
    ...claimsQuery(useServices()),
    enabled: user !== undefined,
    staleTime: 0,
  });

  const claim = query.data?.claims.find(
    (each) => each.parishId === parishId && !lacksItsGrant(each, user),
  );

  return { claim, query };
}

/** Shows a claim that was just sent, with no need to ask the server for it. */
export async function showClaim(services: Services, claim: Claim) {
  const { queryClient, device } = services;
  const { queryKey } = claimsQuery(services);

  // A fetch already in flight would overwrite the list with one that lacks this claim.
  await queryClient.cancelQueries({ queryKey });

  const earlier = queryClient.getQueryData(queryKey)?.claims ?? [];
  const claims = [claim, ...earlier.filter(({ parishId }) => parishId !== claim.parishId)];

  queryClient.setQueryData(queryKey, { claims });
  changeSavedReplies(device.cache, claimsKey, Claims, () => ({ claims }));
}
