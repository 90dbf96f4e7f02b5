import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Awaiting } from './awaiting';

/** The props by which a `ListScreen` refreshes, and fetches the next page as its end comes near. */
export function pagedList(query: UseInfiniteQueryResult) {
  const nextPage = {
    error: query.isFetching ? null : query.error,
    refetch: () => query.fetchNextPage({ cancelRefetch: false }),
  };

  return {
    onRefresh: () => query.refetch(),
    onEndReached: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    ListFooterComponent: query.hasNextPage ? <Awaiting query={nextPage} /> : undefined,
  };
}
