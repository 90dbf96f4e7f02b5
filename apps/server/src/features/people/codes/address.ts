import type { NewChallenge } from '@parish/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { hashWithKey } from '../../../auth/tokens';
import type { Context } from '../../../context';
import type { AddressKind } from '../../../db/tables';
import { Refusal } from '../../../refusal';

/** An email address in lower case, or a phone number in E.164. */
export interface Address {
  kind: AddressKind;
  address: string;
}

export function readAddress(context: Context, { email, phone = '' }: NewChallenge): Address {
  if (email) return { kind: 'email', address: email };

  const countries = context.settings.SMS_COUNTRIES;
  const number = parsePhoneNumberFromString(phone, countries[0]);
  if (!number?.isValid()) throw new Refusal('bad_phone', 'The phone must be a phone number');

  // The country and not the prefix: +1 includes Caribbean numbers that earn fraudsters money.
  if (!number.country || !countries.includes(number.country)) {
    throw new Refusal('country_not_served', 'The phone is in a country to which we send no texts');
  }
  return { kind: 'phone', address: number.number };
}

export function hashAddress({ settings }: Context, address: string): string {
  return hashWithKey(settings.SECRET_KEY, `address ${address}`);
}
