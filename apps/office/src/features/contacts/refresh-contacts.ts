import type { QueryClient } from '@tanstack/react-query';
import { refreshGroups } from '../groups/use-groups';

export async function refreshContacts(queryClient: QueryClient): Promise<void> {
  // Not awaited, since a large parish takes a moment to count.
  void queryClient.invalidateQueries({ queryKey: ['reach-history'] });

  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ['contacts'] }),
    refreshGroups(queryClient),
  ]);
}
