/**
 * What became of one thing handed to a provider. Senders answer with this and never throw.
 * A reason is safe to store and to log: it holds neither an address nor a body.
 */
export type Outcome =
  /** The provider accepted it. It may not have been delivered yet. */
  | { status: 'accepted'; providerId?: string }
  /** Trying again cannot help. `gone` marks a number that opted out, or a dead push token. */
  | { status: 'refused'; reason: string; gone?: boolean }
  /** Worth trying again later. */
  | { status: 'deferred'; reason: string };
