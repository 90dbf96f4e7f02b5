import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../data/services';
import { UserContext } from '../data/use-user';
import { SignInPage } from '../features/sign-in/sign-in-page';
import { QueryState } from '../ui/query-state';
import { Shell } from './shell';

/** Shows sign-in without redirecting, so that the requested page opens afterwards. */
export function SignedIn() {
  const { session } = useServices();
  const { token } = useStore(session.store);

  return token ? <Office key={token} /> : <SignInPage />;
}

function Office() {
  const { api } = useServices();
  const me = useQuery({ queryKey: ['me'], queryFn: api.getMe });

  return (
    <QueryState query={me}>
      {(user) => (
        <UserContext value={user}>
          <Shell />
        </UserContext>
      )}
    </QueryState>
  );
}
