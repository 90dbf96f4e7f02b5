/**
 * What became of one thing handed to a provider. Senders answer with this and never throw.
 * A reason is safe to store and to log: it holds neither an address nor a body.
 */
export type Outcome =
  /** The provider accepted it. It may not have been delivered yet. */
  | { status: 'accepted'; providerId?: string }
  /** Trying again cannot help. `gone` marks an unknown address, a STOP, or a dead push token. */
  | { status: 'refused'; reason: string; gone?: boolean }
  /** A passing fault of this one recipient, such as a full mailbox. It spends one of their tries. */
  | { status: 'deferred'; reason: string }
  | ChannelFault;

/** The provider would have said the same for any recipient, so nobody's try is spent. */
export interface ChannelFault {
  status: 'unavailable';
  /**
   * `throttled`: we are sending too fast. `down`: it does not answer, has a fault of its own, or our
   * quota is spent. `rejected`: it refuses our sender or our credentials.
   */
  cause: 'throttled' | 'down' | 'rejected';
  reason: string;
  /** The reply names our sender or account, so it is never put down to a recipient. */
  isCertain?: boolean;
}

const merit = { refused: 0, deferred: 1, unavailable: 2, accepted: 3 };

/** What became of a push to one person, given what became of it on each of their devices. */
export function bestOutcome(outcomes: Outcome[]): Outcome {
  return outcomes.reduce((best, next) => (merit[next.status] > merit[best.status] ? next : best));
}
