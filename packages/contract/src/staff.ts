import { z } from 'zod';
import { Email } from './addresses';
import { Id } from './fields';
import { ParishSummary } from './parishes';

export const staffRoles = ['admin', 'editor'] as const;
export type StaffRole = (typeof staffRoles)[number];

export const Grant = z.object({ parish: ParishSummary, role: z.enum(staffRoles) });
export type Grant = z.infer<typeof Grant>;

/** Someone in the parish or the group that `id` names. */
export const PersonParams = z.object({ id: Id, userId: Id });

export const NewStaffMember = z.object({ email: Email, role: z.enum(staffRoles) });
export type NewStaffMember = z.infer<typeof NewStaffMember>;

export const RoleChange = NewStaffMember.pick({ role: true });

export const StaffMember = z.object({
  /** The same as `userId`. */
  id: Id,
  userId: Id,
  parishId: Id,
  role: z.enum(staffRoles),
  displayName: z.string().nullable(),
  /** Their present email, if they were appointed by one and have not removed it. */
  email: z.string().nullable(),
  /** Only for someone who had no email when their claim was approved. */
  phone: z.string().nullable(),
});
export type StaffMember = z.infer<typeof StaffMember>;

export const Staff = z.object({ staff: z.array(StaffMember) });

export function appointedAddress({ email, phone }: Pick<StaffMember, 'email' | 'phone'>): string {
  return email ?? phone ?? 'Someone who removed their address';
}
