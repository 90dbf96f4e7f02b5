import type { FeedFetcher } from '@parish/server/gateways/feed-fetcher';

/** Serves the calendars in `feeds`, by address, and reaches no network. */
export function createMemoryFeedFetcher(feeds: Map<string, string>): FeedFetcher {
  return {
    fetch(url) {
      const calendar = feeds.get(url);

      return Promise.resolve(
        calendar === undefined
          ? { reason: 'The calendar’s address answered with error 404.' }
          : { bytes: Buffer.from(calendar) },
      );
    },
  };
}
