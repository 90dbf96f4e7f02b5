import { Badge, Button, Checkbox, Flex, Group, Table, Text } from '@mantine/core';
import { wallTimeAt } from '@parish/contract';
import type { Contact } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { confirm } from '../../../ui/confirm';
import { dateWithYear } from '../../../ui/dates';
import { ErrorText } from '../../../ui/error-text';
import { toast } from '../../../ui/toast';
import { refreshContacts } from '../refresh-contacts';
import { addressOf, formatPhone, nameOf } from '../words';
import classes from './contact-table.module.css';

const sourceWords: Record<Contact['source'], string> = {
  imported: 'Imported',
  entered: 'Entered by hand',
  'join-page': 'Joined on the web',
  text: 'Joined by text',
  group: 'Added for group emails only',
};

const deadEmailWords = {
  unknown: 'There is no such mailbox. Check the spelling, or ask for a new address.',
  bounced: 'Email to this address bounced. Check the spelling, or ask for a new address.',
  complained: 'They reported an email from Parish Community as spam.',
};

interface ContactRowProps {
  contact: Contact;
  isTicked: boolean;
  onTick: (isTicked: boolean) => void;
  onEdit: () => void;
}

export function ContactRow({ contact, isTicked, onTick, onEdit }: ContactRowProps) {
  const { api, queryClient } = useServices();
  const { parish } = useGrant();
  const name = nameOf(contact);
  const addresses = [contact.email, contact.phone && formatPhone(contact.phone)].filter(
    (address) => address && address !== name,
  );
  const addedOn = dateWithYear(wallTimeAt(new Date(contact.addedAt), parish.timezone));

  const removal = useMutation({
    mutationFn: () => api.removeContact(parish.id, contact.id),
    onSuccess: () => {
      toast(`Removed ${name}`);
      onTick(false);
      return refreshContacts(queryClient);
    },
  });

  async function askToRemove() {
    const agreed = await confirm({
      title: 'Remove this contact?',
      message: `${name} will get no more messages, unless they follow the parish in the app or joined a group themselves. Take them off your own list too, or the next import adds them again.`,
      confirmLabel: 'Remove',
    });
    if (agreed) removal.mutate();
  }

  return (
    <Table.Tr>
      <Table.Td>
        <Checkbox
          size="md"
          aria-label={`Select ${name}`}
          checked={isTicked}
          onChange={(event) => onTick(event.currentTarget.checked)}
        />
      </Table.Td>
      <Table.Th scope="row" fw={600}>
        {name}
        <Flex wrap="wrap" columnGap="sm">
          {addresses.map((address) => (
            <Text key={address} size="sm">
              {address}
            </Text>
          ))}
        </Flex>
        {contact.emailDeadCause && <Text size="sm">{deadEmailWords[contact.emailDeadCause]}</Text>}
        <Text size="sm" c="dimmed">
          {sourceWords[contact.source]}, {addedOn}
        </Text>
        <ErrorText error={removal.error} />
      </Table.Th>
      <Table.Td>
        <Channels contact={contact} />
      </Table.Td>
      <Table.Td maw="14rem">
        <Text size="sm">{contact.groups.map((group) => group.name).join(', ')}</Text>
      </Table.Td>
      <Table.Td>
        <Group className={classes.actions} justify="flex-end" gap="xs" wrap="nowrap">
          <Button
            variant="subtle"
            size="compact-md"
            aria-label={`Edit ${addressOf(contact)}`}
            onClick={onEdit}
          >
            Edit
          </Button>
          <Button
            variant="subtle"
            size="compact-md"
            aria-label={`Remove ${addressOf(contact)}`}
            loading={removal.isPending}
            onClick={() => void askToRemove()}
          >
            Remove
          </Button>
        </Group>
      </Table.Td>
    </Table.Tr>
  );
}

function Channels({ contact }: { contact: Contact }) {
  const { email, phone, unsubscribed, emailDeadCause, getsTexts } = contact;

  return (
    <Group gap={4}>
      {email && !unsubscribed && !emailDeadCause && <Badge color="green">Email</Badge>}
      {emailDeadCause && <Badge color="red">Email stopped</Badge>}
      {email && unsubscribed && <Badge color="yellow">Unsubscribed</Badge>}
      {getsTexts && <Badge color="green">Texts</Badge>}
      {phone && !getsTexts && <Badge variant="default">No texts</Badge>}
    </Group>
  );
}
