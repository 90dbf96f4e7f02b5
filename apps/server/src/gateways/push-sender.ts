import type { Outcome } from './outcome';

export interface Push {
  /** One device's token. */
  to: string;
  title: string;
  /** The sender shortens a body that would not fit. */
  body: string;
  /** A few ids, which tell the app what to open. */
  data: Record<string, unknown>;
}

export interface PushSender {
  /** Takes any number of pushes, and gives an outcome for each, in their order. */
  send(pushes: Push[]): Promise<Outcome[]>;
  /** What Apple or Google said, by `providerId`. An id with no receipt yet is left out. */
  receipts(ids: string[]): Promise<Map<string, Outcome>>;
}
