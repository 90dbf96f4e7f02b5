import { Anchor, Badge, Button, Table } from '@mantine/core';
import { addressOf } from '@parish/contract';
import { Link } from 'react-router';
import { useServices } from '../../../data/services';
import { EmptyState } from '../../../ui/empty-state';
import { Page } from '../../../ui/page';
import { PagedList } from '../../../ui/paged-list';

export function ParishesPage() {
  const { api } = useServices();

  return (
    <Page
      title="Parishes"
      actions={
        <>
          <Button component={Link} to="import" variant="default">
            Import a directory
          </Button>
          <Button component={Link} to="new">
            Add a parish
          </Button>
        </>
      }
    >
      <PagedList
        queryKey={['publisher', 'parishes']}
        load={api.listDirectory}
        searchLabel="Search by name, city or ZIP"
        noun={{ one: 'parish', many: 'parishes' }}
        empty={
          <EmptyState title="No parishes yet">
            Add one, or import a whole directory from a spreadsheet.
          </EmptyState>
        }
      >
        {({ parishes }) => (
          <Table layout="fixed">
            <Table.Thead>
              <Table.Tr>
                <Table.Th w="40%">Parish</Table.Th>
                <Table.Th>Address</Table.Th>
                <Table.Th w="5rem">Staff</Table.Th>
              </Table.Tr>
            </Table.Thead>
            <Table.Tbody>
              {parishes.map((parish) => (
                <Table.Tr key={parish.id}>
                  <Table.Td>
                    <Anchor component={Link} to={parish.id} underline="hover" mr="xs">
                      {parish.name}
                    </Anchor>
                    {parish.closed && <Badge color="yellow">Closed</Badge>}
                  </Table.Td>
                  <Table.Td>{addressOf(parish)}</Table.Td>
                  <Table.Td c="dimmed">
                    {parish.staffCount === 0 ? 'None' : parish.staffCount}
                  </Table.Td>
                </Table.Tr>
              ))}
            </Table.Tbody>
          </Table>
        )}
      </PagedList>
    </Page>
  );
}
