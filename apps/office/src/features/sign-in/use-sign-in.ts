import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../data/services';

export function useSignIn() {
  const { api, session } = useServices();

  return useMutation({ mutationFn: api.signIn, onSuccess: ({ token }) => session.begin(token) });
}
