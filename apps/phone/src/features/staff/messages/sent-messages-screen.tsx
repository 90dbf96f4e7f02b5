import type { SentMessage } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { pagedList } from '../../../ui/paged-list';
import { QueryFallback } from '../../../ui/query-fallback';
import { Ruled } from '../../../ui/row';
import { ListScreen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useSentTime } from '../../messages/use-sent-time';
import { DraftList, useMessageDrafts } from './drafts/draft-list';
import { ProgressSummary } from './sending-status';
import { useSentMessages } from './use-sent-messages';

export function SentMessagesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { parishId } = useLocalSearchParams<{ parishId: string }>();
  const query = useSentMessages(parishId);
  const draftsQuery = useMessageDrafts(parishId);

  const noneSent = (
    <EmptyState icon="paper-plane-outline" message={t('staffMessages.noneSent')}>
      <Button
        label={t('staffMessages.compose')}
        onPress={() => router.push(`/staff/${parishId}/messages/new`)}
      />
    </EmptyState>
  );

  return (
    <ListScreen
      title={t('staffMessages.sentTitle')}
      hasSavedContent={query.data !== undefined}
      {...pagedList(query)}
      onRefresh={() => Promise.all([query.refetch(), draftsQuery.refetch()])}
      ListHeaderComponent={
        <DraftList parishId={parishId} drafts={draftsQuery.data?.drafts ?? []} />
      }
      data={query.data?.pages.flatMap((page) => page.messages)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SentRow message={item} />}
      ListEmptyComponent={query.data ? noneSent : <QueryFallback query={query} />}
    />
  );
}

function SentRow({ message }: { message: SentMessage }) {
  const { t } = useTranslation();
  const router = useRouter();
  const sent = useSentTime(message.sentAt);
  const { id, parishId, title, sentBy, byLeader, read, recipients } = message;
  const audiences = [message, ...message.alsoTo].map(
    ({ groupName }) => groupName ?? t('staffMessages.wholeParish'),
  );
  const to = message.isBulletin ? t('staffBulletins.byEmail') : audiences.join(', ');

  return (
    <Ruled>
      <Touchable
        onPress={() => router.push(`/staff/${parishId}/messages/${id}`)}
        style={{ paddingVertical: space.m }}
      >
        <Text variant="label" tone="accent">
          {dotted(to, byLeader && sentBy, sent.brief)}
        </Text>
        <Text variant="title">{title}</Text>
        <ProgressSummary message={message} />
        {recipients > 0 && (
          <Text variant="caption" tone="faded">
            {t('staffMessages.readBy', { read, recipients })}
          </Text>
        )}
      </Touchable>
    </Ruled>
  );
}
