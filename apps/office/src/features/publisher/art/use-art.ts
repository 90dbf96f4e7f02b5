import type { ArtKind } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../../data/api';

export function useArt(kind: ArtKind) {
  return useQuery({
    queryKey: ['publisher', 'art', kind],
    queryFn: async () => (await api.listArt({ kind })).artworks,
  });
}
