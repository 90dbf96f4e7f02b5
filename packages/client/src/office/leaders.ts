import { Done } from '@parish/contract';
import { Leader, Leaders, type NewLeader } from '@parish/contract/office';
import { path } from '../path';
import type { Send } from '../send';

export function leaderRequests(send: Send) {
  return {
    listLeaders: (groupId: string) => send(path`/v1/groups/${groupId}/leaders`, Leaders),

    appointLeader: (groupId: string, json: NewLeader) =>
      send(path`/v1/groups/${groupId}/leaders`, Leader, { method: 'post', json }),

    removeLeader: (groupId: string, userId: string) =>
      send(path`/v1/groups/${groupId}/leaders/${userId}`, Done, { method: 'delete' }),
  };
}
