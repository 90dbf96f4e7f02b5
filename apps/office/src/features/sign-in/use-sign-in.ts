import type { SignInProof } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../data/services';

export function useSignIn() {
  const { api, session } = useServices();

  return useMutation({
    mutationFn: (proof: SignInProof) => api.signIn(proof, { client: 'office' }),
    onSuccess: ({ token }) => session.begin(token),
  });
}
