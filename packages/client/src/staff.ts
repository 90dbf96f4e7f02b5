import { Done, Staff, StaffMember, type NewStaffMember, type StaffRole } from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function staffRequests(send: Send) {
  return {
    listStaff: (parishId: string) => send(path`/v1/parishes/${parishId}/staff`, Staff),

    appointStaff: (parishId: string, json: NewStaffMember) =>
      send(path`/v1/parishes/${parishId}/staff`, StaffMember, { method: 'post', json }),

    changeRole: (parishId: string, userId: string, role: StaffRole) =>
      send(path`/v1/parishes/${parishId}/staff/${userId}`, StaffMember, {
        method: 'put',
        json: { role },
      }),

    removeStaff: (parishId: string, userId: string) =>
      send(path`/v1/parishes/${parishId}/staff/${userId}`, Done, { method: 'delete' }),
  };
}
