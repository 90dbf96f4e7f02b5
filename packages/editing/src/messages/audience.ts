import type { Client } from '@parish/client';
import {
  type Addressing,
  audienceKey,
  audiencesOf,
  limits,
  type OwnAudience,
  type ParishRole,
  type StaffGroup,
} from '@parish/contract';
import { audienceName, nameWithCity } from '@parish/presentation';
import { useQuery } from '@tanstack/react-query';

/**
 * `group` is undefined for the whole parish. A draft may be older than its group's archiving, or
 * than its writer's change from editor to leader.
 */
export function audienceOf(
  groups: StaffGroup[],
  groupId: string | null | undefined,
  role: ParishRole['role'],
) {
  const group = groups.find(({ id }) => id === groupId);

  return { group, isAudienceGone: groupId ? !group || group.archived : role === 'leader' };
}

export function reachQuery(api: Client, parishId: string, { groupId, alsoTo }: Addressing) {
  return {
    queryKey: ['me', 'reach', parishId, groupId, alsoTo],
    queryFn: () => api.getReach(parishId, { groupId, alsoTo }),
  };
}

export function useReach(api: Client, parishId: string, addressing: Addressing) {
  return useQuery({ ...reachQuery(api, parishId, addressing), staleTime: 0 });
}

export type Audiences = ReturnType<typeof useAudiences>;

/** What a composer shows of a message's further audiences, each by its key, and of replies. */
export function useAudiences(api: Client, parishId: string, addressing: Addressing) {
  const query = useQuery({
    queryKey: ['me', 'audiences'],
    queryFn: () => api.listOwnAudiences(),
    staleTime: 0,
  });
  const rank = (audience: OwnAudience) => (audience.parishId === parishId ? 0 : 1);
  const own = [...(query.data?.audiences ?? [])].sort((one, other) => rank(one) - rank(other));
  const names = new Map(own.map((each) => [audienceKey(each), nameAmong(own, each, parishId)]));

  const [firstKey, ...furtherKeys] = audiencesOf(parishId, addressing).map(audienceKey);
  const chosen = own.filter((each) => [firstKey, ...furtherKeys].includes(audienceKey(each)));
  const unanswerable = chosen.filter(({ replyTo }) => replyTo.length === 0);

  // One that a colleague chose, or that has been archived, is offered until it is taken off.
  const offeredKeys = new Set([...names.keys(), ...furtherKeys]);
  const isFull = furtherKeys.length >= limits.furtherAudiences;

  return {
    query,
    furtherKeys,
    furtherNames: furtherKeys.flatMap((key) => names.get(key) ?? []),
    offeredKeys: isFull ? furtherKeys : [...offeredKeys].filter((key) => key !== firstKey),
    /** Undefined if the sender cannot write to it. */
    nameOf: (key: string) => names.get(key),
    isOneGone: query.isSuccess && furtherKeys.some((key) => !names.has(key)),
    replyTo: [...new Set(chosen.flatMap(({ replyTo }) => replyTo))],
    parishesWithoutEmail: [...new Map(unanswerable.map((each) => [each.parishId, each])).values()],
  };
}

/** A group at home needs only its own name. Two parishes of one name are told apart by city. */
function nameAmong(own: OwnAudience[], audience: OwnAudience, homeId: string): string {
  const { parishId, parishName: name, city, groupName } = audience;
  if (parishId === homeId && groupName) return groupName;

  const hasNamesake = own.some((other) => other.parishName === name && other.parishId !== parishId);
  return audienceName({ groupName, parishName: hasNamesake ? nameWithCity({ name, city }) : name });
}
