import { Anchor, Button, Table, Text } from '@mantine/core';
import type { SentMessage } from '@parish/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { EmptyState } from '../../ui/empty-state';
import { Page } from '../../ui/page';
import { ParishTime } from '../../ui/parish-time';
import { QueryState } from '../../ui/query-state';
import { Section } from '../../ui/section';
import { ShowMore } from '../../ui/show-more';
import { DraftList } from './drafts/draft-list';
import { DeliverySummary } from './report/delivery-summary';
import { HeldBanners } from './report/held-banners';
import { audienceWords } from './report/words';
import { senderOf } from './sender-of';

export function MessagesPage() {
  const { api } = useServices();
  const { parish } = useGrant();
  const query = useInfiniteQuery({
    queryKey: ['messages', parish.id],
    queryFn: ({ pageParam }) => api.listSentMessages(parish.id, { cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.messages),
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.messages.some(({ status }) => status === 'queued') ? 10_000 : false,
  });

  return (
    <Page
      title="Messages"
      description="Write once. Each person gets it by notification, email or text, as they chose."
      actions={
        <Button component={Link} to="new">
          New message
        </Button>
      }
    >
      <HeldBanners messages={query.data ?? []} />
      <DraftList />
      <Section title="Sent">
        <QueryState query={query}>{(messages) => <MessageTable messages={messages} />}</QueryState>
      </Section>
      <ShowMore query={query} />
    </Page>
  );
}

function MessageTable({ messages }: { messages: SentMessage[] }) {
  const { role } = useGrant();

  if (messages.length === 0) {
    return (
      <EmptyState title="No messages sent yet">
        Choose New message to write to{' '}
        {role === 'leader' ? 'your group' : 'the whole parish or to one group'}.
      </EmptyState>
    );
  }

  return (
    <Table>
      <Table.Thead>
        <Table.Tr>
          <Table.Th w="50%">Message</Table.Th>
          <Table.Th w="22%">To</Table.Th>
          <Table.Th>Delivery</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {messages.map((message) => (
          <MessageRow key={message.id} message={message} />
        ))}
      </Table.Tbody>
    </Table>
  );
}

function MessageRow({ message }: { message: SentMessage }) {
  return (
    <Table.Tr>
      <Table.Td>
        <Anchor component={Link} to={message.id} fw={600}>
          {message.title}
        </Anchor>
        <Text size="sm" c="dimmed">
          <ParishTime instant={message.sentAt} /> · {senderOf(message)}
        </Text>
      </Table.Td>
      <Table.Td>{audienceWords(message)}</Table.Td>
      <Table.Td>
        <DeliverySummary message={message} />
      </Table.Td>
    </Table.Tr>
  );
}
