import type { Client } from '@parish/client';
import type { Addressing } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';

/** Empty until the server answers. Sending checks the allowance again, so nothing waits for this. */
export function useAllowanceProblems(
  api: Client,
  parishId: string,
  { groupId, alsoTo }: Addressing,
) {
  const { data } = useQuery({
    queryKey: ['me', 'allowance-problems', parishId, groupId, alsoTo],
    queryFn: () => api.listAllowanceProblems(parishId, { groupId, alsoTo }),
    staleTime: 0,
  });

  return data?.problems ?? [];
}
