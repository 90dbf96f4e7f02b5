import { Email, Id, limits, requiredText, TypedPhone } from '@parish/contract';
import { z } from 'zod';
import type { AddressKind } from '../../../db/tables';

const Field = z.string().trim().max(1_000).default('');

/** The first form as it was sent. It is read loosely, so that a mistake can be shown in place. */
export const TypedDetails = z.object({
  /** Random for each showing of the form, and so the same when it is sent twice. */
  nonce: Id,
  name: Field,
  by: z.enum(['phone', 'email']),
  phone: Field,
  email: Field,
  agreesToTexts: z.literal('yes').optional(),
  /** Sent by the button for the other language, which only shows the form again. */
  switchesLanguage: z.literal('yes').optional(),
  // A form sends one ticked box as a value, and several as a list.
  groupId: z
    .union([Id.transform((id) => [id]), z.array(Id).max(limits.groupsPerParish)])
    .default([]),
});
export type TypedDetails = z.output<typeof TypedDetails>;

export type Mistake = 'name' | AddressKind | 'agreesToTexts';

/** A simple browser shows both fields, and its user may fill one in without choosing it. */
export function kindOf(typed: TypedDetails): AddressKind {
  const other = typed.by === 'phone' ? 'email' : 'phone';

  return !typed[typed.by] && typed[other] ? other : typed.by;
}

export function findMistakes(typed: TypedDetails): Mistake[] {
  const mistakes: Mistake[] = [];
  if (!requiredText(limits.nameLength).safeParse(typed.name).success) mistakes.push('name');

  if (kindOf(typed) === 'email') {
    if (!Email.safeParse(typed.email).success) mistakes.push('email');
  } else {
    if (!TypedPhone.safeParse(typed.phone).success) mistakes.push('phone');
    if (!typed.agreesToTexts) mistakes.push('agreesToTexts');
  }
  return mistakes;
}
