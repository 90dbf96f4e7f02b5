import {
  Done,
  IdParams,
  NewStaffMember,
  PersonParams,
  RoleChange,
  Staff,
  StaffMember,
} from '@parish/contract';
import { Invitations, PageQuery } from '@parish/contract/office';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { appointStaff, changeRole, listStaff, removeStaff } from './grants';
import { inviteAgain, listInvitations } from './invitations';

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
        summary:
          'Appoint and invite someone, also before their first sign-in, or change their role',
        params: IdParams,
        body: NewStaffMember,
        response: { 200: StaffMember },
      },
    },
    (request) => appointStaff(context, callerOf(request), request.params.id, request.body),
  );

  api.put(
    '/v1/parishes/:id/staff/:userId',
    {
      config: { access: 'admin-or-publisher' },
      schema: {
        summary: "Change someone's role",
        params: PersonParams,
        body: RoleChange,
        response: { 200: StaffMember },
      },
    },
    (request) =>
      changeRole(context, callerOf(request), {
        parishId: request.params.id,
        userId: request.params.userId,
        role: request.body.role,
      }),
  );

  api.delete(
    '/v1/parishes/:id/staff/:userId',
    {
      config: { access: 'admin-or-publisher' },
      schema: { summary: 'Remove a grant', params: PersonParams, response: { 200: Done } },
    },
    async (request) => {
      await removeStaff(context, callerOf(request), request.params.id, request.params.userId);
      return {};
    },
  );

  api.get(
    '/v1/publisher/invitations',
    {
      config: { access: 'publisher' },
      schema: {
        summary: 'Staff whom the publisher appointed and who have not yet signed in',
        querystring: PageQuery,
        response: { 200: Invitations },
      },
    },
    ({ query }) => listInvitations(context, query),
  );

  api.post(
    '/v1/parishes/:id/staff/:userId/invitations',
    {
      config: { access: 'publisher' },
      schema: { summary: 'Invite someone again', params: PersonParams, response: { 200: Done } },
    },
    async (request) => {
      await inviteAgain(context, callerOf(request), request.params.id, request.params.userId);
      return {};
    },
  );
}
