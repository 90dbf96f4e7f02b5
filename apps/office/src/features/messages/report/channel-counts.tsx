import { Table, Text } from '@mantine/core';
import { channels, type SentMessage } from '@parish/contract';
import { formatCount } from '../../../ui/numbers';
import { Section } from '../../../ui/section';
import { channelNames } from '../channel-names';
import { hasUnreportedAudiences } from './words';

export function ChannelCounts({ message }: { message: SentMessage }) {
  const { deliveries, textsDelivered, read, recipients } = message;

  return (
    <Section title="Delivery">
      <Table maw="42rem" horizontalSpacing={4}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>By</Table.Th>
            <Table.Th ta="right">Sent</Table.Th>
            <Table.Th ta="right">To go</Table.Th>
            <Table.Th ta="right">Missed</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {channels.map((channel) => (
            <Table.Tr key={channel}>
              <Table.Th scope="row" style={{ whiteSpace: 'nowrap' }}>
                {channelNames[channel]}
              </Table.Th>
              <Table.Td ta="right">{formatCount(deliveries[channel].delivered)}</Table.Td>
              <Table.Td ta="right">{formatCount(deliveries[channel].pending)}</Table.Td>
              <Table.Td ta="right">{formatCount(deliveries[channel].failed)}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>

      {recipients > 0 && (
        <Text>
          Read by {formatCount(read)} of {formatCount(recipients)} who have the app.
        </Text>
      )}
      <Text c="dimmed" maw="42rem">
        “Sent” means that the provider took it. Opened emails are not tracked.
        {textsDelivered > 0 &&
          ` Carriers report ${formatCount(textsDelivered)} of the texts as delivered.`}
        {hasUnreportedAudiences(message) &&
          ' Someone who is also in another of its audiences may be counted there instead.'}
      </Text>
    </Section>
  );
}
