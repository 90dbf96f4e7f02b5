import { Button, Table, Text } from '@mantine/core';
import type { Miss, MissedPerson } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { ErrorText } from '../../../ui/error-text';
import { formatCount } from '../../../ui/numbers';
import { ContactDialog } from '../../contacts/contact-dialog';
import { formatPhone } from '../../contacts/words';
import { channelNames } from '../channel-names';
import { explainMiss } from './words';

export function NamedRow({ person, onEdited }: { person: MissedPerson; onEdited: () => void }) {
  const { api } = useServices();
  const { parish } = useGrant();
  const { name, channel, contact } = person;
  const address = contact && (channel === 'sms' ? formatPhone(contact.address) : contact.address);

  const opening = useMutation({ mutationFn: (id: string) => api.getContact(parish.id, id) });

  function closeDialog() {
    opening.reset();
    onEdited();
  }

  return (
    <Table.Tr>
      <Table.Th scope="row" fw={600} w="38%" style={{ overflowWrap: 'anywhere' }}>
        {name || address}
        {name && <Text size="sm">{address}</Text>}
        <ErrorText error={opening.error} />
      </Table.Th>
      <ReasonCell miss={person} />
      <Table.Td ta="end">
        {contact && (
          <Button
            variant="subtle"
            size="compact-md"
            aria-label={`Edit ${contact.address}`}
            loading={opening.isPending}
            onClick={() => opening.mutate(contact.id)}
          >
            Edit
          </Button>
        )}
        {opening.data && <ContactDialog contact={opening.data} onClose={closeDialog} />}
      </Table.Td>
    </Table.Tr>
  );
}

export function CountedRow({ miss }: { miss: Miss & { count: number } }) {
  return (
    <Table.Tr>
      <Table.Th scope="row" fw={600} w="38%">
        {miss.count === 1 ? '1 person' : `${formatCount(miss.count)} people`}
        <Text size="sm" c="dimmed">
          Not named, for their privacy
        </Text>
      </Table.Th>
      <ReasonCell miss={miss} />
      <Table.Td />
    </Table.Tr>
  );
}

function ReasonCell({ miss }: { miss: Miss }) {
  return (
    <Table.Td>
      {explainMiss(miss)}
      <Text size="sm" c="dimmed">
        {channelNames[miss.channel]}
      </Text>
    </Table.Td>
  );
}
