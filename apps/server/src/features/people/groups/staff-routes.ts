import {
  Done,
  GroupEdit,
  GroupMembers,
  IdParams,
  NewGroup,
  NewGroupMember,
  PageQuery,
  PersonParams,
  StaffGroup,
  StaffGroups,
} from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { addGroupMember } from './add-member';
import { createGroup, editGroup, listStaffGroups } from './groups';
import { approveGroupMember, declineRequest, listGroupMembers, removeGroupMember } from './roster';

export function groupStaffRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/staff-groups',
    {
      config: { access: 'staff-or-any-leader' },
      schema: {
        summary:
          "A parish's groups with their sizes, archived ones included. A leader gets only their own.",
        params: IdParams,
        response: { 200: StaffGroups },
      },
    },
    async (request) => ({
      groups: await listStaffGroups(context, request.params.id, callerOf(request).scope),
    }),
  );

  api.post(
    '/v1/parishes/:id/groups',
    {
      config: { access: 'staff' },
      schema: {
        summary: 'Create a group',
        params: IdParams,
        body: NewGroup,
        response: { 200: StaffGroup },
      },
    },
    (request) => createGroup(context, callerOf(request), request.params.id, request.body),
  );

  api.patch(
    '/v1/groups/:id',
    {
      config: { access: 'staff', parishOf: 'groups' },
      schema: {
        summary: 'Edit, archive or bring back a group',
        params: IdParams,
        body: GroupEdit,
        response: { 200: StaffGroup },
      },
    },
    (request) => editGroup(context, callerOf(request), request.params.id, request.body),
  );

  api.get(
    '/v1/groups/:id/members',
    {
      config: { access: 'staff-or-leader', parishOf: 'groups' },
      schema: {
        summary: 'A page of those who are in a group or ask to join, by name only',
        params: IdParams,
        querystring: PageQuery,
        response: { 200: GroupMembers },
      },
    },
    ({ params, query }) => listGroupMembers(context, params.id, query),
  );

  api.post(
    '/v1/groups/:id/members',
    {
      config: { access: 'staff-or-leader', parishOf: 'groups' },
      schema: {
        summary: 'Add someone by name and email, unless they left the group themselves',
        params: IdParams,
        body: NewGroupMember,
        response: { 200: Done },
      },
    },
    async (request) => {
      await addGroupMember(context, callerOf(request), request.params.id, request.body);
      return {};
    },
  );

  api.put(
    '/v1/groups/:id/members/:userId',
    {
      config: { access: 'staff-or-leader', parishOf: 'groups' },
      schema: { summary: 'Approve a request', params: PersonParams, response: { 200: Done } },
    },
    async (request) => {
      await approveGroupMember(
        context,
        callerOf(request),
        request.params.id,
        request.params.userId,
      );
      return {};
    },
  );

  api.delete(
    '/v1/groups/:id/members/:userId/request',
    {
      config: { access: 'staff-or-leader', parishOf: 'groups' },
      schema: {
        summary: 'Decline a request, unless it has been approved',
        params: PersonParams,
        response: { 200: Done },
      },
    },
    async (request) => {
      await declineRequest(context, callerOf(request), request.params.id, request.params.userId);
      return {};
    },
  );

  api.delete(
    '/v1/groups/:id/members/:userId',
    {
      config: { access: 'staff-or-leader', parishOf: 'groups' },
      schema: {
        summary: 'Remove a member, or decline a request',
        params: PersonParams,
        response: { 200: Done },
      },
    },
    async (request) => {
      await removeGroupMember(context, callerOf(request), request.params.id, request.params.userId);
      return {};
    },
  );
}
