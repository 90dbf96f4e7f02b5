import { dotted } from '@parish/presentation';
import { useMemberships } from '../account/use-memberships';
import { useOwnParishes } from '../favorites/use-own-parishes';
import type { InboxFilter } from './use-inbox';

export interface Sender {
  id: string;
  name: string;
  filter: InboxFilter;
}

/** The parishes, then the groups, that the user hears from. */
export function useSenders(): Sender[] {
  const parishes = useOwnParishes();
  const memberships = useMemberships().data?.filter(({ status }) => status === 'member') ?? [];

  const groups = memberships.map(({ groupId, groupName, parishName }) => {
    const sharesName = memberships.filter((other) => other.groupName === groupName).length > 1;

    return { id: groupId, name: dotted(groupName, sharesName && parishName), filter: { groupId } };
  });

  groups.sort((a, b) => a.name.localeCompare(b.name));

  return [...parishes.map(({ id, name }) => ({ id, name, filter: { parishId: id } })), ...groups];
}
