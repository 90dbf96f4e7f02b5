import { Done, type IntentionMove, WaitingIntentions } from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

export function waitingIntentionRequests(send: Send) {
  return {
    listWaitingIntentions: (parishId: string) =>
      send(path`/v1/parishes/${parishId}/waiting-intentions`, WaitingIntentions),

    moveIntentions: (parishId: string, moves: IntentionMove[]) =>
      send(path`/v1/parishes/${parishId}/waiting-intentions/moves`, Done, {
        method: 'post',
        json: { moves },
      }),
  };
}
