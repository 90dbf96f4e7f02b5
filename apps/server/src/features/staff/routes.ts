import { Done, IdParams, NewStaffMember, PersonParams, Staff, StaffMember } from '@parish/contract';
import type { Context } from '../../context';
import { authored, callerOf } from '../../http/access';
import type { Api } from '../../http/api';
import { appointStaff, listStaff, removeStaff } from './grants';

export function staffRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/staff',
    {
      config: { access: 'admin-or-publisher' },
      schema: { summary: "A parish's staff", params: IdParams, response: { 200: Staff } },
    },
    async ({ params }) => ({ staff: await listStaff(context, params.id) }),
  );

  api.post(
    '/v1/parishes/:id/staff',
    {
      config: { access: 'admin-or-publisher' },
      schema: {
        summary: 'Appoint someone, also before their first sign-in, or change their role',
        params: IdParams,
        body: NewStaffMember,
        response: { 200: StaffMember },
      },
    },
    (request) =>
      appointStaff(authored(context, request), callerOf(request), request.params.id, request.body),
  );

  api.delete(
    '/v1/parishes/:id/staff/:userId',
    {
      config: { access: 'admin-or-publisher' },
      schema: { summary: 'Remove a grant', params: PersonParams, response: { 200: Done } },
    },
    async (request) => {
      await removeStaff(
        authored(context, request),
        callerOf(request),
        request.params.id,
        request.params.userId,
      );
      return {};
    },
  );
}
