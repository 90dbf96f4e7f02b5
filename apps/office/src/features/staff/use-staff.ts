import {
  appointedAddress,
  type NewStaffMember,
  type StaffMember,
  type StaffRole,
} from '@parish/contract';
import { queryOptions, useMutation, type QueryClient } from '@tanstack/react-query';
import { useServices, type OfficeClient } from '../../data/services';
import { toast } from '../../ui/toast';

// Staff are counted on other pages, and the user may have changed their own role.
function refreshEverything(queryClient: QueryClient) {
  return queryClient.invalidateQueries();
}

function announceRole(queryClient: QueryClient, member: StaffMember) {
  toast(`${appointedAddress(member)} is now an ${member.role}`);
  return refreshEverything(queryClient);
}

export function staffQuery(api: OfficeClient, parishId: string) {
  return queryOptions({ queryKey: ['staff', parishId], queryFn: () => api.listStaff(parishId) });
}

export function useAppoint(parishId: string) {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (member: NewStaffMember) => api.appointStaff(parishId, member),
    onSuccess: (member) => announceRole(queryClient, member),
  });
}

export function useChangeRole({ parishId, userId }: StaffMember) {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (role: StaffRole) => api.changeRole(parishId, userId, role),
    onSuccess: (member) => announceRole(queryClient, member),
  });
}

export function useRemove() {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: ({ parishId, userId }: StaffMember) => api.removeStaff(parishId, userId),
    onSuccess: () => refreshEverything(queryClient),
  });
}
