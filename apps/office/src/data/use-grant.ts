import { type ParishRole, parishRolesOf } from '@parish/contract';
import { useParams } from 'react-router';
import { useUser } from './use-user';

/** The parish in the page's address, and the user's role there. */
export function useGrant(): ParishRole {
  const { parishId } = useParams();
  const grant = parishRolesOf(useUser()).find(({ parish }) => parish.id === parishId);

  if (!grant) throw new Error("useGrant is for the pages of a parish's desk");
  return grant;
}
