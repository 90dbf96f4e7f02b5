import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshOnFocus } from '../../data/use-refresh-on-focus';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { HeaderButton } from '../../ui/header-button';
import { pagedList } from '../../ui/paged-list';
import { QueryFallback } from '../../ui/query-fallback';
import { ListScreen, Screen } from '../../ui/screen';
import { SignInPrompt } from '../account/sign-in-prompt';
import { useUser } from '../account/use-user';
import { FindYourParish } from '../favorites/find-your-parish';
import { useOwnParishes } from '../favorites/use-own-parishes';
import { InboxFilters } from './inbox-filters';
import { MessageRow } from './message-row';
import { inboxKey, refreshInbox, unreadKey, useInbox } from './use-inbox';
import { useSenders } from './use-senders';

export function InboxScreen() {
  const { t } = useTranslation();

  if (useUser()) return <Inbox />;

  return (
    <Screen title={t('messages.title')} actions={<GroupsButton />}>
      <SignInPrompt message={t('messages.signIn')} />
    </Screen>
  );
}

function Inbox() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const senders = useSenders();
  const [senderId, setSenderId] = useState<string>();
  const sender = senders.find(({ id }) => id === senderId);
  const inbox = useInbox(sender?.filter ?? {});

  useRefreshOnFocus(inboxKey);
  useRefreshOnFocus(unreadKey);

  return (
    <ListScreen
      title={t('messages.title')}
      hasSavedContent={inbox.data !== undefined}
      actions={<GroupsButton />}
      {...pagedList(inbox)}
      onRefresh={() => refreshInbox(queryClient)}
      data={inbox.data?.pages.flatMap((page) => page.messages)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MessageRow message={item} />}
      ListHeaderComponent={
        <InboxFilters senders={senders} selected={sender} onSelect={setSenderId} />
      }
      ListEmptyComponent={
        inbox.data ? <NoMessages from={sender?.name} /> : <QueryFallback query={inbox} />
      }
    />
  );
}

function GroupsButton() {
  const { t } = useTranslation();
  const router = useRouter();

  return <HeaderButton label={t('groups.title')} onPress={() => router.push('/groups')} />;
}

function NoMessages({ from }: { from: string | undefined }) {
  const { t } = useTranslation();
  const router = useRouter();

  if (useOwnParishes().length === 0) return <FindYourParish />;

  if (from) {
    return <EmptyState icon="mail-outline" message={t('messages.noneFrom', { name: from })} />;
  }

  return (
    <EmptyState icon="mail-outline" message={t('messages.none')}>
      <Button
        variant="outlined"
        label={t('messages.browseGroups')}
        onPress={() => router.push('/groups')}
      />
    </EmptyState>
  );
}
