import { randomUUID } from 'node:crypto';
import type { Outcome } from '@parish/server/gateways/outcome';
import type { Push, PushSender } from '@parish/server/gateways/push-sender';
import type { Faults } from './faults';

/** Takes any string for a token. */
export function createMemoryPushSender(faults: Faults) {
  const pushes: Push[] = [];
  const tokensByTicket = new Map<string, string>();
  const uninstalled = new Set<string>();
  const throttled = new Set<string>();

  function keep({ to, title, body, data }: Push): Outcome {
    const providerId = randomUUID();

    pushes.push({ to, title, body, data });
    tokensByTicket.set(providerId, to);
    return { status: 'accepted', providerId };
  }

  function receiptFor(token: string): Outcome {
    if (uninstalled.has(token)) return { status: 'refused', reason: 'Uninstalled', gone: true };
    if (throttled.has(token)) return { status: 'deferred', reason: 'Too many pushes' };
    return { status: 'accepted' };
  }

  const sender: PushSender = {
    send: (batch) => Promise.resolve(batch.map((push) => faults.attempt(push.to) ?? keep(push))),

    receipts(ids) {
      const receipts = new Map<string, Outcome>();

      for (const id of ids) {
        const token = tokensByTicket.get(id);
        if (token !== undefined) receipts.set(id, receiptFor(token));
      }
      return Promise.resolve(receipts);
    },
  };

  function reportGoneInReceipts(token: string) {
    uninstalled.add(token);
  }

  function deferInReceipts(token: string) {
    throttled.add(token);
  }

  return { sender, pushes, reportGoneInReceipts, deferInReceipts };
}
