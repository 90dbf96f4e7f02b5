import { type Addressing, AllowanceProblems, audienceKey, SentMessage } from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function sendingRequests(send: Send) {
  return {
    listAllowanceProblems: (parishId: string, { groupId, alsoTo }: Addressing = {}) =>
      send(path`/v1/parishes/${parishId}/allowance/problems`, AllowanceProblems, {
        searchParams: { groupId: groupId ?? undefined, alsoTo: alsoTo?.map(audienceKey).join() },
      }),

    stopMessage: (parishId: string, messageId: string) =>
      send(path`/v1/parishes/${parishId}/messages/${messageId}/stop`, SentMessage, {
        method: 'post',
      }),

    releaseMessage: (parishId: string, messageId: string) =>
      send(path`/v1/parishes/${parishId}/messages/${messageId}/release`, SentMessage, {
        method: 'post',
      }),
  };
}
