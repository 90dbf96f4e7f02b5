/** A reason is safe to store, show and log: it never holds the address, which is a secret. */
export type FetchedFeed = { bytes: Uint8Array } | { reason: string };

export interface FeedFetcher {
  /** Never throws. */
  fetch(url: string): Promise<FetchedFeed>;
}
