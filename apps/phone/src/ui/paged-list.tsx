import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { QueryFallback } from './query-fallback';

/** The props by which a `ListScreen` refreshes, and fetches the next page as its end comes near. */
export function pagedList(query: UseInfiniteQueryResult) {
  async function fetchNextPage() {
    // A query makes one fetch at a time, so a refresh that is under way is left to finish first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });

    await query.fetchNextPage({ cancelRefetch: false });
  }

  const nextPage = { error: query.isFetching ? null : query.error, refetch: fetchNextPage };

  return {
    onRefresh: () => query.refetch(),
    onEndReached: () => {
      if (query.hasNextPage) void fetchNextPage();
    },
    ListFooterComponent: query.hasNextPage ? <QueryFallback query={nextPage} /> : undefined,
  };
}
