import type { ChannelFault } from './outcome';

/** For any failure but a 400, which alone is about what was sent. */
export function channelFaultOfHttpStatus(status: number, reason: string): ChannelFault {
  if (status === 429) return { status: 'unavailable', cause: 'throttled', reason };

  return { status: 'unavailable', cause: status >= 500 ? 'down' : 'rejected', reason };
}
