import { Group, Stack, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { limits } from '@parish/contract';
import { pageSize, type PageQuery } from '@parish/contract/office';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { EmptyState } from './empty-state';
import { formatCount } from './numbers';
import { PageNumbers } from './page-numbers';
import { QueryState } from './query-state';

interface PagedListProps<Reply> {
  queryKey: string[];
  load: (query: PageQuery) => Promise<Reply>;
  /** In milliseconds, for a list that changes by itself. */
  refetchInterval?: number;
  searchLabel: string;
  noun: { one: string; many: string };
  /** A control beside the search field. What it chooses belongs in `queryKey`. */
  filter?: ReactNode;
  /** Shown when there is nothing to search. Leave it out while the filter narrows the list. */
  empty?: ReactNode;
  children: (reply: Reply) => ReactNode;
}

/** A list too long to load at once, with a search field above it and page numbers below. */
export function PagedList<Reply extends { total: number }>({
  queryKey,
  load,
  refetchInterval,
  searchLabel,
  noun,
  filter,
  empty,
  children,
}: PagedListProps<Reply>) {
  const [typed, setTyped] = useState('');
  const [page, setPage] = useState(1);
  const [q] = useDebouncedValue(typed.trim(), 200);

  // Another order or filter starts from the first page.
  const [pagedKey, setPagedKey] = useState(queryKey.join());
  if (pagedKey !== queryKey.join()) {
    setPagedKey(queryKey.join());
    setPage(1);
  }

  const query = useQuery({
    queryKey: [...queryKey, q, page],
    queryFn: () => load({ q, page }),
    placeholderData: keepPreviousData,
    refetchInterval,
  });
  const total = query.data?.total ?? 0;
  const lastPage = Math.max(1, Math.ceil(total / pageSize));

  // The last row of the last page was removed.
  if (query.data && page > lastPage) setPage(lastPage);

  if (empty && query.isSuccess && !query.isPlaceholderData && total === 0 && q === '') return empty;

  return (
    <Stack>
      <Group align="flex-end">
        <TextInput
          type="search"
          label={searchLabel}
          leftSection={<IoSearchOutline aria-hidden />}
          maxLength={limits.searchMaxLength}
          w="24rem"
          value={typed}
          onChange={(event) => {
            setTyped(event.currentTarget.value);
            setPage(1);
          }}
        />
        {filter}
        <Text role="status" c="dimmed" ml="auto">
          {query.data && `${formatCount(total)} ${total === 1 ? noun.one : noun.many}`}
        </Text>
      </Group>

      <QueryState query={query}>
        {(reply) =>
          reply.total > 0 ? (
            children(reply)
          ) : (
            <EmptyState title="Nothing found">Check the spelling, or try fewer words.</EmptyState>
          )
        }
      </QueryState>

      <PageNumbers total={lastPage} value={page} onChange={setPage} />
    </Stack>
  );
}
