import { useLocalSearchParams } from 'expo-router';
import { useUser } from '../account/use-user';

/** The parish that the route names, or undefined when the user has no grant for it. */
export function useStaffParish() {
  const { parishId } = useLocalSearchParams<{ parishId: string }>();

  return useUser()?.grants.find(({ parish }) => parish.id === parishId)?.parish;
}
