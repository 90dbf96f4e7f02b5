import { Badge, Button, Table, Text } from '@mantine/core';
import type { HoldCause } from '@parish/contract';
import type { Outgoing } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { confirm } from '../../../ui/confirm';
import { EmptyState } from '../../../ui/empty-state';
import { ErrorText } from '../../../ui/error-text';
import { Page } from '../../../ui/page';
import { PagedList } from '../../../ui/paged-list';
import { toast } from '../../../ui/toast';
import { tallyWords } from '../../messages/report/delivery-summary';
import { LocalDate } from '../local-date';
import { ParishLink } from './parish-link';

const queryKey = ['publisher', 'outgoing'];

const holdLabels: Record<HoldCause, string> = {
  late: 'Held: too late',
  dead_addresses: 'Held: many dead addresses',
};

export function OutgoingPage() {
  const { api } = useServices();

  return (
    <Page
      title="Sending"
      description="Messages that are going out or held. What they say and who gets them stay with the parish. Open a parish to change its allowance."
    >
      <PagedList
        queryKey={queryKey}
        load={api.listOutgoing}
        refetchInterval={5_000}
        searchLabel="Search by parish, city or ZIP"
        noun={{ one: 'message', many: 'messages' }}
        empty={
          <EmptyState title="Nothing is going out">
            A message is listed here until its last copy has gone.
          </EmptyState>
        }
      >
        {({ messages }) => (
          <Table>
            <Table.Tbody>
              {messages.map((message) => (
                <OutgoingRow key={message.id} {...message} />
              ))}
            </Table.Tbody>
          </Table>
        )}
      </PagedList>
    </Page>
  );
}

function OutgoingRow({ id, parish, sentAt, heldFor, tally }: Outgoing) {
  const { api, queryClient } = useServices();
  const stop = useMutation({
    mutationFn: () => api.stopOutgoing(id),
    onSuccess: () => {
      toast(`Stopped the message from ${parish.name}`);
      return queryClient.invalidateQueries({ queryKey });
    },
  });

  async function askToStop() {
    const agreed = await confirm({
      title: `Stop this message from ${parish.name}?`,
      message:
        'No more copies will go, to any of its audiences. To keep the parish from sending another, lower its allowance.',
      confirmLabel: 'Send no more',
    });
    if (agreed) stop.mutate();
  }

  return (
    <Table.Tr>
      <Table.Th scope="row" fw={600}>
        <ParishLink parish={parish} />
        <Text size="sm" c="dimmed">
          Begun <LocalDate instant={sentAt} />
        </Text>
        <ErrorText error={stop.error} />
      </Table.Th>
      <Table.Td>
        <Badge color={heldFor ? 'red' : 'violet'}>
          {heldFor ? holdLabels[heldFor] : 'Sending'}
        </Badge>
        <Text size="sm" c="dimmed">
          {tallyWords(tally)}
        </Text>
      </Table.Td>
      <Table.Td ta="end">
        <Button variant="default" loading={stop.isPending} onClick={() => void askToStop()}>
          Stop
        </Button>
      </Table.Td>
    </Table.Tr>
  );
}
