import type { ComparedParish, DuplicatePair } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { toast } from '../../../ui/toast';

export interface Choice {
  kept: ComparedParish;
  duplicate: ComparedParish;
}

export function useMerge() {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: ({ kept, duplicate }: Choice) => api.mergeParish(duplicate.id, kept.id),
    onSuccess: (_, { kept, duplicate }) => {
      toast(`Merged ${duplicate.name} into ${kept.name}`);
      return queryClient.invalidateQueries({ queryKey: ['publisher'] });
    },
  });
}

export function useSetDistinct({ parishes: [one, other] }: DuplicatePair, onSet: () => void) {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (distinct: boolean) => api.setDistinct(one.id, other.id, distinct),
    onSuccess: () => {
      onSet();
      return queryClient.invalidateQueries({ queryKey: ['publisher', 'duplicates'] });
    },
  });
}
