import { InboxMessage, type Inbox } from '@parish/contract';
import { useQuery, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { savedQuery } from '../../data/saved-query';
import { useServices } from '../../data/use-services';
import { QueryFallback } from '../../ui/query-fallback';
import { Screen } from '../../ui/screen';
import { TextLink } from '../../ui/text-link';
import { SignInPrompt } from '../account/sign-in-prompt';
import { useUser } from '../account/use-user';
import { MessageText } from './message-text';
import { ReplyButton } from './reply-button';
import { inboxKey, messageKey } from './use-inbox';

export function MessageScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();

  if (user) return <Message id={id} />;

  return (
    <Screen title={t('messages.detailTitle')}>
      <SignInPrompt message={t('messages.signIn')} />
    </Screen>
  );
}

function Message({ id }: { id: string }) {
  const { t } = useTranslation();
  const { query, message } = useMessage(id);

  return (
    <Screen title={t('messages.detailTitle')} hasSavedContent={message !== undefined}>
      {message ? <OpenedMessage message={message} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

function OpenedMessage({ message }: { message: InboxMessage }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { readMarks } = useServices();
  const { id, groupId } = message;

  const onOpen = useEffectEvent(() => {
    if (message.readAt === null) readMarks.add(message);
  });
  useEffect(() => onOpen(), [id]);

  return (
    <>
      <MessageText message={message} />
      {message.replyTo.length > 0 && <ReplyButton message={message} />}
      {groupId !== null && (
        <TextLink
          label={t('groups.settingsTitle')}
          onPress={() => router.push(`/groups/${groupId}`)}
        />
      )}
    </>
  );
}

/** A message that the inbox lists opens at once, with or without a signal. */
function useMessage(id: string) {
  const { api, device, queryClient } = useServices();
  const query = useQuery(
    savedQuery(device.cache, {
      queryKey: messageKey(id),
      schema: InboxMessage,
      fetch: () => api.getMessage(id),
    }),
  );

  return { query, message: findListed(queryClient, id) ?? query.data };
}

function findListed(queryClient: QueryClient, id: string) {
  return queryClient
    .getQueriesData<InfiniteData<Inbox>>({ queryKey: inboxKey })
    .flatMap(([, inbox]) => inbox?.pages ?? [])
    .flatMap((page) => page.messages)
    .find((message) => message.id === id);
}
