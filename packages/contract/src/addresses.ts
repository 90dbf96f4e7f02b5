import { z } from 'zod';

export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('must be an email address'));

/** A blank field is null. */
export const EmailOrNone = z
  .string()
  .trim()
  .nullable()
  .transform((text) => (text === '' ? null : text))
  .pipe(Email.nullable());

/** As people type it. The server reads it, and keeps it in E.164. */
export const TypedPhone = z.string().trim().min(7).max(30);

export type Address = { email: string } | { phone: string };
