import { calendarLimits } from '@parish/contract/office';
import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import type { FeedFetcher } from './feed-fetcher';

interface Options {
  timeoutMs?: number;
  /** Addresses on a private network that may be reached all the same. */
  allowIPAddressList?: string[];
}

/** The agents check the address of every connection, so neither DNS nor a redirect gets past them. */
export function createHttpFeedFetcher({
  timeoutMs = 20_000,
  allowIPAddressList = [],
}: Options = {}): FeedFetcher {
  const client = axios.create({
    adapter: 'http',
    httpAgent: new RequestFilteringHttpAgent({ allowIPAddressList }),
    httpsAgent: new RequestFilteringHttpsAgent({ allowIPAddressList }),
    // Through a proxy, the agents would see only the proxy's address.
    proxy: false,
    maxRedirects: 5,
    maxContentLength: calendarLimits.megabytes * 1024 * 1024,
    responseType: 'arraybuffer',
    headers: {
      accept: 'text/calendar, */*',
      'user-agent': 'Mozilla/5.0 (compatible; ParishCommunity)',
    },
  });

  return {
    async fetch(url) {
      try {
        const signal = AbortSignal.timeout(timeoutMs);

        return { bytes: (await client.get<Uint8Array>(url, { signal })).data };
      } catch (error) {
        return { reason: reasonOf(error) };
      }
    },
  };
}

function reasonOf(error: unknown): string {
  if (axios.isCancel(error)) return 'The calendar took too long to answer.';

  if (axios.isAxiosError(error) && error.message.includes('maxContentLength')) {
    return `The calendar is larger than ${calendarLimits.megabytes} MB.`;
  }

  const status = axios.isAxiosError(error) ? (error.response?.status ?? 0) : 0;
  if (status >= 400) return `The calendar’s address answered with error ${status}.`;

  return 'The calendar’s address could not be reached on the public internet.';
}
