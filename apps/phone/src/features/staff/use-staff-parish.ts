import { parishRolesOf, type ParishRole } from '@parish/contract';
import { useLocalSearchParams } from 'expo-router';
import { useUser } from '../account/use-user';

/** The parish that the route names, or undefined when the user has no grant for it. */
export function useStaffParish() {
  const { parishId } = useLocalSearchParams<{ parishId: string }>();

  return useUser()?.grants.find(({ parish }) => parish.id === parishId)?.parish;
}

export function useParishRoles(): ParishRole[] {
  const user = useUser();

  return user ? parishRolesOf(user) : [];
}

/** The user's role in the parish that the route names, for the screens that a leader has too. */
export function useParishRole(): ParishRole | undefined {
  const { parishId } = useLocalSearchParams<{ parishId: string }>();

  return useParishRoles().find(({ parish }) => parish.id === parishId);
}
