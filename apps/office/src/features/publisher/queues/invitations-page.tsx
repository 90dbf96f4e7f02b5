import { Button, Table, Text } from '@mantine/core';
import type { Invitation } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { EmptyState } from '../../../ui/empty-state';
import { ErrorText } from '../../../ui/error-text';
import { Page } from '../../../ui/page';
import { PagedList } from '../../../ui/paged-list';
import { toast } from '../../../ui/toast';
import { roleWords } from '../../staff/role-words';
import { LocalDate } from '../local-date';
import { ParishLink } from './parish-link';

export function InvitationsPage() {
  const { api } = useServices();

  return (
    <Page title="Invitations" description="Staff whom you appointed and who have never signed in.">
      <PagedList
        queryKey={['publisher', 'invitations']}
        load={api.listInvitations}
        searchLabel="Search by parish, city or ZIP"
        noun={{ one: 'person', many: 'people' }}
        empty={
          <EmptyState title="Nobody is awaited">
            To invite someone, open their parish under Parishes and appoint them.
          </EmptyState>
        }
      >
        {({ invitations }) => (
          <Table>
            <Table.Tbody>
              {invitations.map((invitation) => (
                <InvitationRow key={invitation.parish.id + invitation.userId} {...invitation} />
              ))}
            </Table.Tbody>
          </Table>
        )}
      </PagedList>
    </Page>
  );
}

function InvitationRow({ userId, email, role, parish, invitedAt }: Invitation) {
  const { api, queryClient } = useServices();
  const invite = useMutation({
    mutationFn: () => api.inviteAgain(parish.id, userId),
    onSuccess: () => {
      toast(`Invited ${email} again`);
      return queryClient.invalidateQueries({ queryKey: ['publisher', 'invitations'] });
    },
  });

  return (
    <Table.Tr>
      <Table.Th scope="row" fw={600} style={{ overflowWrap: 'anywhere' }}>
        {email}
        <Text>
          {roleWords[role].name} of <ParishLink parish={parish} />
        </Text>
        <Text size="sm" c="dimmed">
          Last invited: <LocalDate instant={invitedAt} />
        </Text>
        <ErrorText error={invite.error} />
      </Table.Th>
      <Table.Td ta="end">
        <Button
          variant="subtle"
          size="compact-md"
          loading={invite.isPending}
          onClick={() => invite.mutate()}
        >
          Invite again
        </Button>
      </Table.Td>
    </Table.Tr>
  );
}
