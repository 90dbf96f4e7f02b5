import { Button, Table } from '@mantine/core';
import type { SentMessage } from '@parish/contract';
import { type Missed, pageSize } from '@parish/contract/office';
import { totalTally } from '@parish/editing';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../data/services';
import { confirm } from '../../../ui/confirm';
import { ErrorText } from '../../../ui/error-text';
import { formatCount } from '../../../ui/numbers';
import { PageNumbers } from '../../../ui/page-numbers';
import { QueryState } from '../../../ui/query-state';
import { Section } from '../../../ui/section';
import { CountedRow, NamedRow } from './missed-rows';
import { showReport } from './use-report';

export function MissedSection({ message }: { message: SentMessage }) {
  const { api, queryClient } = useServices();
  const { parishId, id, status } = message;
  const [page, setPage] = useState(1);

  // The status and the count are in the key, so that the list follows a message that is going out.
  const query = useQuery({
    queryKey: ['messages', parishId, id, 'missed', status, totalTally(message).failed, page],
    queryFn: () => api.listMissed(parishId, id, { page }),
    placeholderData: keepPreviousData,
  });
  const { total = 0, sendable = 0 } = query.data ?? {};
  const lastPage = Math.max(1, Math.ceil(total / pageSize));

  // Sending again has shortened the list.
  if (query.data && page > lastPage) setPage(lastPage);

  const resend = useMutation({
    mutationFn: () => api.sendToMissed(parishId, id),
    onSuccess: (changed) => showReport(queryClient, changed),
  });

  async function askToResend() {
    const agreed = await confirm({
      title: sendable === 1 ? 'Try 1 copy again?' : `Try ${formatCount(sendable)} copies again?`,
      message:
        'Nobody gets the same copy twice. It leaves out dead addresses, those who said no, and anyone who has had a later message from you.',
      confirmLabel: 'Send now',
    });
    if (agreed) resend.mutate();
  }

  const action = sendable > 0 && (
    <Button loading={resend.isPending} onClick={() => void askToResend()}>
      Send to those it missed
    </Button>
  );

  return (
    <Section title="Whom it missed" actions={action}>
      <ErrorText error={resend.error} />
      <QueryState query={query}>
        {(missed) => <MissedTable missed={missed} onEdited={() => void query.refetch()} />}
      </QueryState>
      <PageNumbers total={lastPage} value={page} onChange={setPage} />
    </Section>
  );
}

function MissedTable({ missed, onEdited }: { missed: Missed; onEdited: () => void }) {
  return (
    <Table horizontalSpacing={4}>
      <Table.Tbody>
        {missed.people.map((person, index) => (
          <NamedRow key={index} person={person} onEdited={onEdited} />
        ))}
        {missed.others.map((miss) => (
          <CountedRow key={`${miss.channel} ${miss.reason}`} miss={miss} />
        ))}
      </Table.Tbody>
    </Table>
  );
}
