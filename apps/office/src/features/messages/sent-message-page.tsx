import { Table, Text } from '@mantine/core';
import { channels, type SentMessage } from '@parish/contract';
import { reportIntervalMs } from '@parish/editing';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { formatCount } from '../../ui/numbers';
import { Page } from '../../ui/page';
import { ParishTime } from '../../ui/parish-time';
import { QueryState } from '../../ui/query-state';
import { Section } from '../../ui/section';
import { channelNames } from './channel-names';
import { senderOf } from './sender-of';

export function SentMessagePage() {
  const { api } = useServices();
  const { parish } = useGrant();
  const { messageId = '' } = useParams();
  const query = useQuery({
    queryKey: ['messages', parish.id, messageId],
    queryFn: () => api.getSentMessage(parish.id, messageId),
    refetchInterval: ({ state }) => reportIntervalMs(state.data),
  });

  return <QueryState query={query}>{(message) => <Report message={message} />}</QueryState>;
}

function Report({ message }: { message: SentMessage }) {
  const byline = (
    <>
      Sent to {message.groupName ?? 'the whole parish'} by {senderOf(message)} on{' '}
      <ParishTime instant={message.sentAt} />
    </>
  );

  return (
    <Page title={message.title} description={byline} back={{ to: '..', label: 'Messages' }}>
      <Text ff="heading" size="lg" maw="42rem" style={{ whiteSpace: 'pre-wrap' }}>
        {message.body}
      </Text>

      <Section title="Delivery">
        <Table maw="42rem" horizontalSpacing={4}>
          <Table.Thead>
            <Table.Tr>
              <Table.Th>By</Table.Th>
              <Table.Th ta="right">Delivered</Table.Th>
              <Table.Th ta="right">On the way</Table.Th>
              <Table.Th ta="right">Failed</Table.Th>
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {channels.map((channel) => (
              <Table.Tr key={channel}>
                <Table.Th scope="row" style={{ whiteSpace: 'nowrap' }}>
                  {channelNames[channel]}
                </Table.Th>
                <Table.Td ta="right">{formatCount(message.deliveries[channel].delivered)}</Table.Td>
                <Table.Td ta="right">{formatCount(message.deliveries[channel].pending)}</Table.Td>
                <Table.Td ta="right">{formatCount(message.deliveries[channel].failed)}</Table.Td>
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
        <Text c="dimmed">
          Read in the app by {formatCount(message.read)} of {formatCount(message.recipients)}.
          Opened emails are not tracked.
        </Text>
      </Section>
    </Page>
  );
}
