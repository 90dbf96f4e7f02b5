import type { Database } from '../../../db/database';
import { replyTo } from '../../parishes/details/reply-to';
import { flyerOfMessage } from '../flyers/flyer-pages';

/** What members and staff alike are told of a message. */
export function selectMessages(db: Database) {
  return db
    .selectFrom('messages')
    .innerJoin('parishes', 'parishes.id', 'messages.parishId')
    .leftJoin('groups', 'groups.id', 'messages.groupId')
    .select([
      'messages.id',
      'messages.number',
      'messages.parishId',
      'parishes.name as parishName',
      'messages.groupId',
      'groups.name as groupName',
      'messages.title',
      'messages.body',
      'messages.sentAt',
      flyerOfMessage.as('flyer'),
      replyTo.as('replyTo'),
    ]);
}
