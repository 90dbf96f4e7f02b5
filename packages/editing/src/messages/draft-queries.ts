import type { Client } from '@parish/client';
import { useQuery } from '@tanstack/react-query';

export const messageDraftsKey = (parishId: string) => ['me', 'message-drafts', parishId];

/** A draft as it stands when its composer opens. A later change comes to light at the next save. */
export function useOpenedDraft(api: Client, parishId: string, draftId: string) {
  return useQuery({
    queryKey: ['me', 'opened-draft', draftId],
    queryFn: () => api.getMessageDraft(parishId, draftId),
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}
