import { Table } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { EmptyState } from '../../ui/empty-state';
import { Page } from '../../ui/page';
import { ParishTime } from '../../ui/parish-time';
import { QueryState } from '../../ui/query-state';
import { ShowMore } from '../../ui/show-more';

export function ActivityPage() {
  const { api } = useServices();
  const { parish } = useGrant();
  const query = useInfiniteQuery({
    queryKey: ['activity', parish.id],
    queryFn: ({ pageParam }) => api.listActivity(parish.id, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.activity),
  });

  return (
    <Page title="Activity" description="Who published, sent or changed what, here or on a phone.">
      <QueryState query={query}>
        {(activity) =>
          activity.length === 0 ? (
            <EmptyState title="Nothing has happened yet">
              Each change that staff make will be listed here.
            </EmptyState>
          ) : (
            <Table>
              <Table.Thead>
                <Table.Tr>
                  <Table.Th w="25%">When</Table.Th>
                  <Table.Th>What</Table.Th>
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {activity.map(({ id, at, author, action, subject }) => (
                  <Table.Tr key={id}>
                    <Table.Td c="dimmed">
                      <ParishTime instant={at} />
                    </Table.Td>
                    <Table.Td>
                      <b>{author}</b> {action} {subject && `“${subject}”`}
                    </Table.Td>
                  </Table.Tr>
                ))}
              </Table.Tbody>
            </Table>
          )
        }
      </QueryState>
      <ShowMore query={query} />
    </Page>
  );
}
