import type { ChecklistAnswer } from '@parish/contract/office';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../../data/services';

/** Only a parish's admins may ask. Without an id it asks nothing. */
export function useChecklist(parishId: string | undefined) {
  const { api } = useServices();

  return useQuery({
    queryKey: ['checklist', parishId],
    queryFn: parishId ? () => api.getChecklist(parishId) : skipToken,
  });
}

export function useChecklistAnswer(parishId: string, answer: ChecklistAnswer) {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: () => api.answerChecklist(parishId, answer),
    onSuccess: (checklist) => queryClient.setQueryData(['checklist', parishId], checklist),
  });
}
