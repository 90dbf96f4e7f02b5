import type { NewStaffMember, StaffMember } from '@parish/contract';
import { queryOptions, useMutation } from '@tanstack/react-query';
import { api } from '../../data/api';
import { queryClient } from '../../data/query-client';
import { toast } from '../../ui/toast';

// Staff are counted on other pages, and the user may have changed their own role.
const refreshEverything = () => queryClient.invalidateQueries();

export function staffQuery(parishId: string) {
  return queryOptions({ queryKey: ['staff', parishId], queryFn: () => api.listStaff(parishId) });
}

export function useAppoint(parishId: string) {
  return useMutation({
    mutationFn: (member: NewStaffMember) => api.appointStaff(parishId, member),
    onSuccess: ({ email, role }) => {
      toast(`${email} is now an ${role}`);
      return refreshEverything();
    },
  });
}

export function useRemove() {
  return useMutation({
    mutationFn: ({ parishId, userId }: StaffMember) => api.removeStaff(parishId, userId),
    onSuccess: refreshEverything,
  });
}
