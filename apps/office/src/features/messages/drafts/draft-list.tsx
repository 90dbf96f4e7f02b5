import { Anchor, Table, Text } from '@mantine/core';
import type { MessageDraft } from '@parish/contract';
import { messageDraftsKey } from '@parish/editing';
import { missedCauseWords } from '@parish/presentation';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { clockTime, shortDay } from '../../../ui/dates';
import { ErrorText } from '../../../ui/error-text';
import { ParishTime } from '../../../ui/parish-time';
import { Section } from '../../../ui/section';

/** Draws nothing while the parish has no drafts. */
export function DraftList() {
  const { api } = useServices();
  const { parish } = useGrant();
  const { data, error } = useQuery({
    queryKey: messageDraftsKey(parish.id),
    queryFn: () => api.listMessageDrafts(parish.id),
  });

  if (!data?.drafts.length) return <ErrorText error={error && 'The drafts could not be loaded.'} />;

  return (
    <Section title="Drafts and scheduled">
      <Table>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="50%">Message</Table.Th>
            <Table.Th w="22%">To</Table.Th>
            <Table.Th>Status</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {data.drafts.map((draft) => (
            <DraftRow key={draft.id} draft={draft} />
          ))}
        </Table.Tbody>
      </Table>
    </Section>
  );
}

function DraftRow({ draft }: { draft: MessageDraft }) {
  const { id, title, savedAt, savedBy, groupName, alsoTo } = draft;

  return (
    <Table.Tr>
      <Table.Td>
        <Anchor component={Link} to={`drafts/${id}`} fw={600}>
          {title || 'No title yet'}
        </Anchor>
        <Text size="sm" c="dimmed">
          Saved <ParishTime instant={savedAt} />
          {savedBy && ` · ${savedBy}`}
        </Text>
      </Table.Td>
      <Table.Td>
        {groupName ?? 'Whole parish'}
        {alsoTo.length > 0 && ` and ${alsoTo.length} more`}
      </Table.Td>
      <Table.Td>
        <DraftStatus draft={draft} />
      </Table.Td>
    </Table.Tr>
  );
}

function DraftStatus({ draft: { status, sendAt, missed } }: { draft: MessageDraft }) {
  if (missed) {
    return (
      <>
        <Text c="red" fw={600}>
          Did not go
        </Text>
        <Text size="sm" c="dimmed">
          {missedCauseWords[missed.cause].en}
        </Text>
      </>
    );
  }
  if (status !== 'scheduled' || !sendAt) return 'Draft';

  return (
    <>
      Scheduled
      <Text size="sm" c="dimmed">
        {shortDay(sendAt)}, {clockTime(sendAt)}
      </Text>
    </>
  );
}
