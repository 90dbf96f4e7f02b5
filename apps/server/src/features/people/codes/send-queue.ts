// Each process has its own connections to the providers, so it needs no queue shared with others.
import pLimit, { type Limit } from 'p-limit';
import type { AddressKind } from '../../../db/tables';
import { Refusal } from '../../../refusal';

/** Half of the mailer's connections for codes, which leaves the rest to other networks. */
const sendsAtOnce = 3;

/** Room for everyone on the church's Wi-Fi to ask at the same moment. */
const maxQueued = 500;

const queues = new Map<string, { enqueue: Limit; size: number }>();

/** Runs `send` after the codes of the same kind that this network asked for earlier. */
export async function inNetworkQueue<Result>(
  networkHash: string,
  kind: AddressKind,
  send: () => Promise<Result>,
): Promise<Result> {
  const key = `${kind} ${networkHash}`;
  const queue = queues.get(key) ?? { enqueue: pLimit(sendsAtOnce), size: 0 };
  if (queue.size >= maxQueued) {
    throw new Refusal('busy', 'Too many codes are waiting to be sent. Try again in a moment');
  }

  queues.set(key, queue);
  queue.size++;

  try {
    return await queue.enqueue(send);
  } finally {
    queue.size--;
    if (queue.size === 0) queues.delete(key);
  }
}
