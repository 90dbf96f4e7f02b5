import {
  Done,
  GroupMembers,
  Groups,
  Membership,
  Memberships,
  StaffGroup,
  StaffGroups,
  UnfavoritePreview,
  type Channels,
  type GroupEdit,
  type NewGroup,
  type NewGroupMember,
  type PageQuery,
} from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function groupRequests(send: Send) {
  return {
    listGroups: (parishId: string) => send(path`/v1/parishes/${parishId}/groups`, Groups),

    listMemberships: () => send('/v1/me/memberships', Memberships),

    /** Joins the group, or changes how its messages arrive. */
    setMembership: (groupId: string, json: Partial<Channels> = {}) =>
      send(path`/v1/me/memberships/${groupId}`, Membership, { method: 'put', json }),

    setGroupChannels: (groupId: string, json: Partial<Channels>) =>
      send(path`/v1/me/memberships/${groupId}/channels`, Membership, { method: 'put', json }),

    withdrawRequest: (groupId: string) =>
      send(path`/v1/me/memberships/${groupId}/request`, Done, { method: 'delete' }),

    /** It gives up soon, because a tapped star is waiting for it. */
    previewUnfavorite: (parishId: string) =>
      send(path`/v1/me/favorites/${parishId}/removal-preview`, UnfavoritePreview, {
        totalTimeout: 2_000,
      }),

    leaveGroup: (groupId: string) =>
      send(path`/v1/me/memberships/${groupId}`, Done, { method: 'delete' }),

    listStaffGroups: (parishId: string) =>
      send(path`/v1/parishes/${parishId}/staff-groups`, StaffGroups),

    createGroup: (parishId: string, json: NewGroup) =>
      send(path`/v1/parishes/${parishId}/groups`, StaffGroup, { method: 'post', json }),

    editGroup: (groupId: string, json: GroupEdit) =>
      send(path`/v1/groups/${groupId}`, StaffGroup, { method: 'patch', json }),

    listGroupMembers: (groupId: string, searchParams: PageQuery = {}) =>
      send(path`/v1/groups/${groupId}/members`, GroupMembers, { searchParams }),

    addGroupMember: (groupId: string, json: NewGroupMember) =>
      send(path`/v1/groups/${groupId}/members`, Done, { method: 'post', json }),

    approveGroupMember: (groupId: string, userId: string) =>
      send(path`/v1/groups/${groupId}/members/${userId}`, Done, { method: 'put' }),

    declineRequest: (groupId: string, userId: string) =>
      send(path`/v1/groups/${groupId}/members/${userId}/request`, Done, { method: 'delete' }),

    removeGroupMember: (groupId: string, userId: string) =>
      send(path`/v1/groups/${groupId}/members/${userId}`, Done, { method: 'delete' }),
  };
}
