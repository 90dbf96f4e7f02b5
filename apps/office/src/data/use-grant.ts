import type { Grant } from '@parish/contract';
import { useParams } from 'react-router';
import { useUser } from './use-user';

/** The parish in the page's address, and the user's role there. */
export function useGrant(): Grant {
  const { parishId } = useParams();
  const grant = useUser().grants.find(({ parish }) => parish.id === parishId);

  if (!grant) throw new Error("useGrant is for the pages of a parish's desk");
  return grant;
}
