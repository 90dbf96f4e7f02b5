import type { Client } from '@parish/client';
import type { MessageToPreview, TextPreview } from '@parish/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

const mostCharactersNamed = 8;

export function useMessagePreview(api: Client, parishId: string, message: MessageToPreview) {
  return useQuery({
    queryKey: ['me', 'message-preview', parishId, message],
    queryFn: () => api.previewMessage(parishId, message),
    placeholderData: keepPreviousData,
    // Each pause in typing makes another.
    gcTime: 0,
  });
}

/** The characters that add to a text's cost. Empty if there are none, or if it costs the least. */
export function costlyCharactersOf({ withApp, withoutApp, costlyCharacters }: TextPreview): string {
  const segments = Math.max(withApp.segments, withoutApp?.segments ?? 0);

  return segments > 1 ? costlyCharacters.slice(0, mostCharactersNamed).join(' ') : '';
}
