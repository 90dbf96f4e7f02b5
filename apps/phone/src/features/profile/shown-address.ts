import type { User } from '@parish/contract';
import type { AddressKind } from '../sign-in/address-kinds';

/** A North American number is written as people there write it. Any other keeps its country code. */
export function shownAddress(user: User, kind: AddressKind) {
  if (kind === 'email') return user.email ?? undefined;

  return user.phone?.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}
