import type { UseQueryResult } from '@tanstack/react-query';

/** The loading state of several queries that a screen shows as one. */
export function combinedStatus(queries: UseQueryResult[]) {
  const missing = queries.filter(({ data }) => data === undefined);

  return {
    isLoaded: missing.length === 0,
    /** Why a part is missing, once it has failed. */
    error: missing.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
