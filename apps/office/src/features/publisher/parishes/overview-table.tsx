import { Anchor, Badge, Table, Text, UnstyledButton } from '@mantine/core';
import type { Overview, OverviewView } from '@parish/contract/office';
import { addressOf } from '@parish/presentation';
import { IoArrowDown, IoArrowUp, IoSwapVertical } from 'react-icons/io5';
import { Link } from 'react-router';
import { formatCount } from '../../../ui/numbers';
import { LocalDate } from '../local-date';
import { useOverviewView } from './use-overview-view';

const orders = {
  asc: { name: 'ascending', Icon: IoArrowUp, opposite: 'desc' },
  desc: { name: 'descending', Icon: IoArrowDown, opposite: 'asc' },
} as const;

export function OverviewTable({ parishes }: Pick<Overview, 'parishes'>) {
  return (
    <Table.ScrollContainer minWidth="46rem" type="native">
      <Table layout="fixed">
        <Table.Thead>
          <Table.Tr>
            <SortingHeader sort="name" label="Parish" />
            <Table.Th w="4.5rem">Staff</Table.Th>
            <SortingHeader sort="members" label="Members" width="8rem" />
            <SortingHeader sort="bulletin" label="Last bulletin" width="9.5rem" />
            <SortingHeader sort="confirmation" label="Times confirmed" width="12rem" />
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
                <Text size="sm" c="dimmed">
                  {addressOf(parish)}
                </Text>
              </Table.Td>
              <Table.Td>{parish.staffCount === 0 ? 'None' : parish.staffCount}</Table.Td>
              <Table.Td>{formatCount(parish.members)}</Table.Td>
              <Table.Td>
                <LocalDate instant={parish.lastBulletinAt} />
              </Table.Td>
              <Table.Td>
                <LocalDate instant={parish.timesConfirmedAt} />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

interface SortingHeaderProps {
  sort: OverviewView['sort'];
  label: string;
  width?: string;
}

function SortingHeader({ sort, label, width }: SortingHeaderProps) {
  const { view, changeView } = useOverviewView();
  const current = view.sort === sort ? orders[view.order] : undefined;
  const Icon = current?.Icon ?? IoSwapVertical;

  // Names sort ascending at first, and the other columns descending.
  const nextOrder = current?.opposite ?? (sort === 'name' ? 'asc' : 'desc');

  return (
    <Table.Th w={width} aria-sort={current?.name}>
      <UnstyledButton
        fz="inherit"
        fw="inherit"
        tt="inherit"
        lts="inherit"
        onClick={() => changeView({ sort, order: nextOrder })}
      >
        {label}{' '}
        <Icon
          aria-hidden
          color={current ? 'var(--accent)' : 'var(--faded)'}
          style={{ verticalAlign: 'middle' }}
        />
      </UnstyledButton>
    </Table.Th>
  );
}
