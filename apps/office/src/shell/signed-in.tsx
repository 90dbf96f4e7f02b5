import { useQuery } from '@tanstack/react-query';
import { api } from '../data/api';
import { useSession } from '../data/session';
import { UserContext } from '../data/use-user';
import { SignInPage } from '../features/sign-in/sign-in-page';
import { QueryState } from '../ui/query-state';
import { Shell } from './shell';

/** Sign-in stands in for the page that was asked for, which then opens at the same address. */
export function SignedIn() {
  const { token } = useSession();

  return token ? <Office key={token} /> : <SignInPage />;
}

function Office() {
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
