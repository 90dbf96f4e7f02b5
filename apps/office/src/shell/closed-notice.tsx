import { Alert } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../data/services';
import { useGrant } from '../data/use-grant';

/** Above every page of a parish that the publisher has closed. */
export function ClosedNotice() {
  const { api } = useServices();
  const { parish } = useGrant();
  const { data: isClosed } = useQuery({
    queryKey: ['parish-closed', parish.id],
    queryFn: async () => (await api.getParish(parish.id)).closedAt !== undefined,
  });

  if (!isClosed) return null;

  return (
    <Alert title="This parish is marked as closed" maw="90rem" mb="xl">
      It is left out of search, and its times are not shown. If that is a mistake, ask the app’s
      publisher to reopen it.
    </Alert>
  );
}
