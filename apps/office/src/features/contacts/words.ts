import type { NamedContact } from '@parish/contract/office';
import { formatCount } from '../../ui/numbers';

/** A North American number as "(217) 555-0142". Any other stays in E.164. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

export function addressOf({ email, phone }: NamedContact): string {
  return email ?? formatPhone(phone ?? '');
}

export function nameOf(contact: NamedContact): string {
  return contact.name || addressOf(contact);
}

export function contactCount(count: number): string {
  return count === 1 ? '1 contact' : `${formatCount(count)} contacts`;
}
