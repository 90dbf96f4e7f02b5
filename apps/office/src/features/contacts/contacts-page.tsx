import { Badge, Button, Table, Text } from '@mantine/core';
import type { Contact } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { Link } from 'react-router';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { confirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/empty-state';
import { ErrorText } from '../../ui/error-text';
import { Page } from '../../ui/page';
import { PagedList } from '../../ui/paged-list';
import { toast } from '../../ui/toast';

export function ContactsPage() {
  const { api } = useServices();
  const { parish } = useGrant();

  return (
    <Page
      title="Contacts"
      description="They get messages to the whole parish by email, whether or not they have the app."
      actions={
        <Button component={Link} to="import">
          Import contacts
        </Button>
      }
    >
      <PagedList
        queryKey={['contacts', parish.id]}
        load={(query) => api.listContacts(parish.id, query)}
        searchLabel="Search by name or email"
        noun={{ one: 'contact', many: 'contacts' }}
        empty={
          <EmptyState title="No contacts yet">
            Import the list that you already keep, and your first message reaches everyone on it.
          </EmptyState>
        }
      >
        {({ contacts }) => (
          <Table>
            <Table.Tbody>
              {contacts.map((contact) => (
                <ContactRow key={contact.id} parishId={parish.id} contact={contact} />
              ))}
            </Table.Tbody>
          </Table>
        )}
      </PagedList>
    </Page>
  );
}

function ContactRow({ parishId, contact }: { parishId: string; contact: Contact }) {
  const { api, queryClient } = useServices();
  const removal = useMutation({
    mutationFn: () => api.removeContact(parishId, contact.id),
    onSuccess: () => {
      toast(`Removed ${contact.email}`);
      return queryClient.invalidateQueries({ queryKey: ['contacts', parishId] });
    },
  });

  async function askToRemove() {
    const agreed = await confirm({
      title: 'Remove this contact?',
      message: `${contact.email} will get no more email, unless they follow the parish in the app. Take them off your own list too, or the next import adds them again.`,
      confirmLabel: 'Remove',
    });
    if (agreed) removal.mutate();
  }

  return (
    <Table.Tr>
      <Table.Th scope="row" fw={600}>
        {contact.name || contact.email}{' '}
        {contact.unsubscribed && <Badge color="yellow">Unsubscribed</Badge>}
        {contact.name && (
          <Text size="sm" c="dimmed">
            {contact.email}
          </Text>
        )}
        <ErrorText error={removal.error} />
      </Table.Th>
      <Table.Td ta="right">
        <Button
          variant="subtle"
          size="compact-md"
          aria-label={`Remove ${contact.email}`}
          loading={removal.isPending}
          onClick={() => void askToRemove()}
        >
          Remove
        </Button>
      </Table.Td>
    </Table.Tr>
  );
}
