import { z } from 'zod';
import { Claim } from '../claims';
import { Id } from '../fields';
import { limits } from '../limits';
import { Parish } from '../parishes';
import { Instant } from '../replies';
import { staffRoles } from '../staff';
import { TimeReport } from '../time-reports';

/** What the publisher needs to tell a parish from its namesakes, and to ring it. */
export const ListedParish = Parish.pick({
  id: true,
  name: true,
  street: true,
  city: true,
  region: true,
  postalCode: true,
  phone: true,
  website: true,
});
export type ListedParish = z.infer<typeof ListedParish>;

export const WaitingClaim = Claim.extend({
  /** The verified addresses of the account that would become an admin. */
  account: z.object({ email: z.string().nullable(), phone: z.string().nullable() }),
  parish: ListedParish,
  staffCount: z.number(),
  /** How many more claims to this parish are waiting. */
  otherClaims: z.number(),
});
export type WaitingClaim = z.infer<typeof WaitingClaim>;

export const WaitingClaims = z.object({ claims: z.array(WaitingClaim), total: z.number() });
export type WaitingClaims = z.infer<typeof WaitingClaims>;

export const TimeReports = z.object({ reports: z.array(TimeReport) });

export const DoneReports = z.object({
  ids: z.array(Id).min(1).max(limits.waitingReportsPerParish),
});

export const ReportedParishes = z.object({
  parishes: z.array(ListedParish.extend(TimeReports.shape)),
  total: z.number(),
});
export type ReportedParishes = z.infer<typeof ReportedParishes>;

export const Invitation = z.object({
  userId: Id,
  email: z.string(),
  role: z.enum(staffRoles),
  parish: ListedParish,
  /** Null for someone who was appointed without one. */
  invitedAt: Instant.nullable(),
});
export type Invitation = z.infer<typeof Invitation>;

export const Invitations = z.object({ invitations: z.array(Invitation), total: z.number() });
export type Invitations = z.infer<typeof Invitations>;

export const WaitingCounts = z.object({ claims: z.number(), reports: z.number() });
export type WaitingCounts = z.infer<typeof WaitingCounts>;
