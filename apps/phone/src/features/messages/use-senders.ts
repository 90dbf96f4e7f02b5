import { dotted } from '@parish/presentation';
import { useMemberships } from '../account/use-memberships';
import { useParishName } from '../favorites/use-favorites';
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
  const parishNameOf = useParishName();
  const memberships = useMemberships().data?.filter(({ status }) => status === 'member') ?? [];

  const groups = memberships.map((membership) => {
    const { groupId, groupName } = membership;
    const sharesName = memberships.filter((other) => other.groupName === groupName).length > 1;
    const name = dotted(groupName, sharesName && parishNameOf(membership));

    return { id: groupId, name, filter: { groupId } };
  });

  groups.sort((a, b) => a.name.localeCompare(b.name));

  return [...parishes.map(({ id, name }) => ({ id, name, filter: { parishId: id } })), ...groups];
}
