import { z } from 'zod';
import { Email, EmailOrNone } from './addresses';
import { Channels } from './channels';
import { Id } from './fields';
import { limits } from './limits';
import { Instant } from './replies';

export const Group = z.object({
  id: Id,
  parishId: Id,
  name: z.string(),
  description: z.string(),
  /** Also true of a private group, so a group is open exactly when this is false. */
  byApproval: z.boolean(),
  /** Only its members see it, and only staff or its leaders add to it. */
  isPrivate: z.boolean().default(false),
  archived: z.boolean(),
});
export type Group = z.infer<typeof Group>;

export const groupKinds = ['open', 'byApproval', 'private'] as const;
export type GroupKind = (typeof groupKinds)[number];

export function groupKindOf(group: { byApproval: boolean; isPrivate?: boolean }): GroupKind {
  if (group.isPrivate) return 'private';
  return group.byApproval ? 'byApproval' : 'open';
}

export function groupKindFields(kind: GroupKind): Pick<Group, 'byApproval' | 'isPrivate'> {
  return { byApproval: kind !== 'open', isPrivate: kind === 'private' };
}

export const Groups = z.object({ groups: z.array(Group) });

/** A group as its leaders and its parish's staff see it. */
export const StaffGroup = Group.extend({
  /** Replies go here as well as to the parish. */
  email: z.string().nullable().default(null),
  version: z.number().int(),
  memberCount: z.number().int(),
  requestCount: z.number().int(),
});
export type StaffGroup = z.infer<typeof StaffGroup>;

export const StaffGroups = z.object({ groups: z.array(StaffGroup) });

export const NewGroup = z.object({
  name: z.string().trim().min(1).max(limits.nameLength),
  description: z.string().trim().max(limits.descriptionLength).default(''),
  byApproval: z.boolean().default(false),
  isPrivate: z.boolean().optional(),
  /** An edit that leaves it out keeps it. */
  email: EmailOrNone.optional(),
});
export type NewGroup = z.input<typeof NewGroup>;

/** It has no defaults: a field that was forgotten must not throw a group open. */
export const GroupEdit = NewGroup.extend({
  description: NewGroup.shape.description.unwrap(),
  byApproval: z.boolean(),
  /** Left out, it stays as it is. */
  isPrivate: z.boolean().optional(),
  archived: z.boolean(),
  /** The version that was edited. If it is no longer the latest, the edit is refused. */
  version: z.int32(),
});
export type GroupEdit = z.input<typeof GroupEdit>;

const MembershipStatus = z.enum(['member', 'requested']);

export const Membership = Channels.extend({
  userId: Id,
  groupId: Id,
  groupName: z.string(),
  parishId: Id,
  parishName: z.string(),
  status: MembershipStatus,
  joinedAt: Instant,
});
export type Membership = z.infer<typeof Membership>;

export const Memberships = z.object({
  memberships: z.array(Membership),
  /** The private groups that the user may see. No parish's public list has them. */
  privateGroups: z.array(Group).default([]),
});

export const UnfavoritePreview = z.object({ hasGroups: z.boolean() });

export const NewGroupMember = z.object({
  name: z.string().trim().min(1).max(limits.nameLength),
  email: Email,
});
export type NewGroupMember = z.infer<typeof NewGroupMember>;

/** Staff and leaders see who is in a group by name only. */
export const GroupMember = z.object({
  userId: Id,
  displayName: z.string().nullable(),
  status: MembershipStatus,
  joinedAt: Instant,
});
export type GroupMember = z.infer<typeof GroupMember>;

export const GroupMembers = z.object({
  members: z.array(GroupMember),
  nextCursor: z.string().nullable(),
});
