import type { ArtKind } from '@parish/contract';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../data/services';

export function useArt(kind: ArtKind) {
  const { api } = useServices();

  return useQuery({
    queryKey: ['publisher', 'art', kind],
    queryFn: async () => (await api.listArt({ kind })).artworks,
  });
}
