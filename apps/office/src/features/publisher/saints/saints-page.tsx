import { Anchor, Checkbox, Table } from '@mantine/core';
import type { SaintList } from '@parish/contract/office';
import { useState } from 'react';
import { Link } from 'react-router';
import { useServices } from '../../../data/services';
import { dateWithYear } from '../../../ui/dates';
import { Page } from '../../../ui/page';
import { PagedList } from '../../../ui/paged-list';

export function SaintsPage() {
  const { api } = useServices();
  const [isCorrectedOnly, setIsCorrectedOnly] = useState(false);
  const show = isCorrectedOnly ? 'corrected' : 'all';

  return (
    <Page
      title="Saints and feasts"
      description="The few sentences that the app shows for each. A model wrote them, so correct any that are wrong."
    >
      <PagedList
        queryKey={['publisher', 'saints', show]}
        load={(query) => api.listSaints({ ...query, show })}
        searchLabel="Search by name, in English or Spanish"
        noun={{ one: 'text', many: 'texts' }}
        filter={
          <Checkbox
            size="md"
            mb="xs"
            label="Corrected only"
            checked={isCorrectedOnly}
            onChange={(event) => setIsCorrectedOnly(event.currentTarget.checked)}
          />
        }
      >
        {({ saints }) => <SaintTable saints={saints} />}
      </PagedList>
    </Page>
  );
}

function SaintTable({ saints }: Pick<SaintList, 'saints'>) {
  return (
    <Table>
      <Table.Thead>
        <Table.Tr>
          <Table.Th w="9rem">Next kept</Table.Th>
          <Table.Th>Saint or feast</Table.Th>
          <Table.Th w="8rem">Text</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {saints.map(({ id, title, nextDate, isCorrected }) => (
          <Table.Tr key={id}>
            <Table.Td>{dateWithYear(nextDate)}</Table.Td>
            <Table.Td>
              <Anchor component={Link} to={id} underline="hover">
                {title}
              </Anchor>
            </Table.Td>
            <Table.Td c={isCorrected ? undefined : 'dimmed'}>
              {isCorrected ? 'Corrected' : 'Original'}
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
