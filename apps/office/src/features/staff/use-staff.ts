import type { NewStaffMember, StaffMember } from '@parish/contract';
import { queryOptions, useMutation, type QueryClient } from '@tanstack/react-query';
import { useServices, type OfficeClient } from '../../data/services';
import { toast } from '../../ui/toast';

// Staff are counted on other pages, and the user may have changed their own role.
function refreshEverything(queryClient: QueryClient) {
  return queryClient.invalidateQueries();
}

export function staffQuery(api: OfficeClient, parishId: string) {
  return queryOptions({ queryKey: ['staff', parishId], queryFn: () => api.listStaff(parishId) });
}

export function useAppoint(parishId: string) {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (member: NewStaffMember) => api.appointStaff(parishId, member),
    onSuccess: ({ email, role }) => {
      toast(`${email} is now an ${role}`);
      return refreshEverything(queryClient);
    },
  });
}

export function useRemove() {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: ({ parishId, userId }: StaffMember) => api.removeStaff(parishId, userId),
    onSuccess: () => refreshEverything(queryClient),
  });
}
