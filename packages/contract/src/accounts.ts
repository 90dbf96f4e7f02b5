import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { Email, TypedPhone } from './addresses';
import { Id } from './fields';
import { limits } from './limits';
import { ParishSummary } from './parishes';
import { Instant } from './replies';
import { Grant, type StaffRole } from './staff';

export const User = z.object({
  id: Id,
  displayName: z.string().nullable(),
  /** An address is kept only once it is verified. */
  email: z.string().nullable(),
  phone: z.string().nullable(),
  phoneVerified: z.boolean(),
  /** Their number has texted STOP, and gets no texts until it texts START. */
  smsStopped: z.boolean(),
  /** The language of the emails and texts that we write to them. */
  language: z.enum(languages),
  createdAt: Instant,
  isPublisher: z.boolean(),
  grants: z.array(Grant),
  /** The groups that they lead, other than archived ones. */
  ledGroups: z.array(z.object({ id: Id, parish: ParishSummary })).default([]),
});
export type User = z.infer<typeof User>;

export interface ParishRole {
  parish: ParishSummary;
  role: StaffRole | 'leader';
  /** Whom a new message is to at first: a leader's first group, or null for the whole parish. */
  firstAudience: string | null;
}

/** One for each parish where the user is staff or leads a group. Being staff includes leading. */
export function parishRolesOf({ grants, ledGroups }: User): ParishRole[] {
  const roles: ParishRole[] = grants.map((grant) => ({ ...grant, firstAudience: null }));

  for (const { id, parish } of ledGroups) {
    const isListed = roles.some((role) => role.parish.id === parish.id);
    if (!isListed) roles.push({ parish, role: 'leader', firstAudience: id });
  }

  return roles;
}

export const UserChanges = z
  .object({ displayName: z.string().trim().max(limits.nameLength), language: z.enum(languages) })
  .partial();
export type UserChanges = z.infer<typeof UserChanges>;

export const DeletionPreview = z.object({ parishesLeftWithoutAdmin: z.array(ParishSummary) });
export type DeletionPreview = z.infer<typeof DeletionPreview>;

export const SmsOffer = z.object({ isOpen: z.boolean() });

export const NewChallenge = z
  .object({
    email: Email.optional(),
    phone: TypedPhone.optional(),
    language: z.enum(languages).default('en'),
  })
  .refine(({ email, phone }) => (email === undefined) !== (phone === undefined), {
    error: 'must have either email or phone',
  });
export type NewChallenge = z.input<typeof NewChallenge>;

export const Challenge = z.object({ challengeId: Id });

/** People type or paste a code in groups, such as "123 456" or "123-456". */
export const TypedCode = z.string().overwrite((typed) => typed.replace(/[\s\u2010-\u2015-]/g, ''));

export const Code = TypedCode.regex(/^\d{6}$/, 'must be six digits');

const CodeProof = z.object({ challengeId: Id, code: Code });

export const SignInProof = z.union(
  [CodeProof, z.object({ linkToken: z.string().min(1).max(200) })],
  'must have a six-digit code and the request for it, or a sign-in link',
);
export type SignInProof = z.infer<typeof SignInProof>;

export const SignInQuery = z.object({ client: z.enum(['app', 'office']).default('app') });
export type SignInQuery = z.infer<typeof SignInQuery>;

export const Session = z.object({ token: z.string(), user: User });
export type Session = z.infer<typeof Session>;

export const AddressProof = CodeProof.extend({
  /** The answer to a `can_fold` refusal, which leaves the code unspent. */
  fold: z.boolean().optional(),
});
export type AddressProof = z.infer<typeof AddressProof>;

export const AddressKindParams = z.object({ kind: z.enum(['email', 'phone']) });

export const DeviceRegistration = z.object({
  token: z.string().min(1).max(200),
  platform: z.enum(['ios', 'android']),
  /** Who gets a push follows the favorites and groups held on the server, not this list. */
  parishIds: z.array(Id).max(limits.favoriteParishes),
});
export type DeviceRegistration = z.infer<typeof DeviceRegistration>;
