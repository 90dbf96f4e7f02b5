import { Channels, Done, Groups, IdParams, Membership, Memberships } from '@parish/contract';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { leaveGroup, withdrawRequest } from '../choices/leave-group';
import { listGroups, listPrivateGroups } from './groups';
import { listMemberships, setGroupChannels, setMembership } from './memberships';

export function groupMemberRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/parishes/:id/groups',
    {
      config: { access: 'anyone' },
      schema: {
        summary: "A parish's groups, other than private ones",
        params: IdParams,
        response: { 200: Groups },
      },
    },
    async ({ params }) => ({ groups: await listGroups(context, params.id) }),
  );

  api.get(
    '/v1/me/memberships',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'My groups, and my requests to join', response: { 200: Memberships } },
    },
    async (request) => {
      const { userId } = callerOf(request);

      return {
        memberships: await listMemberships(context, userId),
        privateGroups: await listPrivateGroups(context, userId),
      };
    },
  );

  api.put(
    '/v1/me/memberships/:id',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Join a group, or choose how its messages arrive',
        params: IdParams,
        body: Channels.partial().nullish(),
        response: { 200: Membership },
      },
    },
    (request) =>
      setMembership(context, callerOf(request).userId, request.params.id, request.body ?? {}),
  );

  api.put(
    '/v1/me/memberships/:id/channels',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: "Choose how a group's messages arrive, without ever joining it",
        params: IdParams,
        body: Channels.partial(),
        response: { 200: Membership },
      },
    },
    (request) =>
      setGroupChannels(context, callerOf(request).userId, request.params.id, request.body),
  );

  api.delete(
    '/v1/me/memberships/:id/request',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Withdraw my request, unless it has been approved',
        params: IdParams,
        response: { 200: Done },
      },
    },
    async (request) => {
      await withdrawRequest(context, callerOf(request).userId, request.params.id);
      return {};
    },
  );

  api.delete(
    '/v1/me/memberships/:id',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Leave a group', params: IdParams, response: { 200: Done } },
    },
    async (request) => {
      await leaveGroup(context, callerOf(request).userId, request.params.id);
      return {};
    },
  );
}
