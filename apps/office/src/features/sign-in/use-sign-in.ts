import { useMutation } from '@tanstack/react-query';
import { api } from '../../data/api';
import { beginSession } from '../../data/session';

export function useSignIn() {
  return useMutation({ mutationFn: api.signIn, onSuccess: ({ token }) => beginSession(token) });
}
