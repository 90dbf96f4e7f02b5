import type { NewMessage } from '@parish/contract';
import type { Context } from '../../../context';
import { replyTo } from '../../parishes/details/reply-to';
import { checkAudiences, type Sender } from '../delivery/audience';
import type { NoticeContent } from '../delivery/compose-email';
import { checkFlyer } from '../flyers/flyer-pages';

type Draft = Pick<NewMessage, 'groupId' | 'title' | 'body' | 'flyer'>;

/** What a message would say if it were sent now. */
export async function contentOfDraft(
  context: Context,
  sender: Sender,
  parishId: string,
  { groupId = null, title, body, flyer = [] }: Draft,
): Promise<NoticeContent> {
  await checkAudiences(context, sender, parishId, { groupId });

  const heading = await context.db
    .selectFrom('parishes')
    .leftJoin('groups', (join) => join.on('groups.id', '=', groupId))
    .select(['parishes.name as parishName', 'groups.name as groupName', replyTo.as('replyTo')])
    .where('parishes.id', '=', parishId)
    .executeTakeFirstOrThrow();

  return { ...heading, title, body, flyer: await checkFlyer(context.db, parishId, flyer) };
}
