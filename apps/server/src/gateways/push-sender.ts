import type { Outcome } from './outcome';

/** It must fit in 4,096 bytes, as the words of `pushPreview` do. */
export interface Push {
  /** One device's token. */
  to: string;
  title: string;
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
