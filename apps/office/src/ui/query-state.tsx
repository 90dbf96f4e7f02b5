import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { ErrorText } from './error-text';
import { Loading } from './loading';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Loading, then the data or a way to try again. A failed refresh leaves the data in place. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);

  if (query.error) {
    return (
      <Stack align="center" p="xl">
        <ErrorText error={query.error} />
        <Button variant="default" onClick={() => query.refetch()}>
          Try again
        </Button>
      </Stack>
    );
  }

  return <Loading />;
}
