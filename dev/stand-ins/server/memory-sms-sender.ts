import { randomUUID } from 'node:crypto';
import type { Outcome } from '@parish/server/gateways/outcome';
import type { Sms, SmsSender } from '@parish/server/gateways/sms-sender';
import type { Faults } from './faults';

export type SentText = Pick<Sms, 'to' | 'body'>;

export function createMemorySmsSender(faults: Faults) {
  const texts: SentText[] = [];
  const lastTexts = new Map<string, Sms & { providerId: string }>();
  const genuineSignature = randomUUID();

  function keep(sms: Sms): Outcome {
    const providerId = randomUUID();

    texts.push({ to: sms.to, body: sms.body });
    lastTexts.set(sms.to, { ...sms, providerId });
    return { status: 'accepted', providerId };
  }

  const sender: SmsSender = {
    send: (sms) => Promise.resolve(faults.attempt(sms.to) ?? keep(sms)),
    isGenuineCallback: ({ signature }) => signature === genuineSignature,
  };

  /** The request that Twilio would make to the inbound webhook when someone texts us. */
  function inboundRequest(from: string, body: string) {
    return {
      method: 'POST' as const,
      headers: {
        'content-type': 'application/x-www-form-urlencoded',
        'x-twilio-signature': genuineSignature,
      },
      body: String(new URLSearchParams({ MessageSid: randomUUID(), From: from, Body: body })),
    };
  }

  return {
    sender,
    texts,
    genuineSignature,
    inboundRequest,
    lastTextTo: (to: string) => lastTexts.get(to),
  };
}
