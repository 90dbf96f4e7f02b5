import type { Channels } from '@parish/contract';
import { Refusal } from '../../../refusal';
import type { Account } from './change-account';

/** A channel can be turned on only by someone who has verified an address for it. */
export function changeChannels(
  account: Account,
  current: Channels,
  changes: Partial<Channels>,
): Channels {
  const { push = current.push, email = current.email, sms = current.sms } = changes;

  if (sms && !current.sms && !account.phone) {
    throw new Refusal('verify_phone', 'Verify your phone');
  }
  if (email && !current.email && !account.email) {
    throw new Refusal('verify_email', 'Verify your email');
  }
  return { push, email, sms };
}
