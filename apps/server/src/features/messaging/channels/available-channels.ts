import type { Channels } from '@parish/contract';
import type { Senders } from '../../../gateways/senders';

export function availableChannels({ pushSender, mailer, smsSender }: Senders): Channels {
  return { push: Boolean(pushSender), email: Boolean(mailer), sms: Boolean(smsSender) };
}
