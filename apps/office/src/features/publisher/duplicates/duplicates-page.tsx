import { Alert, Button, Group, Stack } from '@mantine/core';
import type { DuplicatePair } from '@parish/contract/office';
import { useState } from 'react';
import { useServices } from '../../../data/services';
import { EmptyState } from '../../../ui/empty-state';
import { ErrorText } from '../../../ui/error-text';
import { Page } from '../../../ui/page';
import { PagedList } from '../../../ui/paged-list';
import { PairCard } from './pair-card';
import { useSetDistinct } from './queries';

export function DuplicatesPage() {
  const { api } = useServices();
  const [keptApart, setKeptApart] = useState<DuplicatePair>();

  return (
    <Page
      title="Duplicates"
      description="These pairs may be one church listed twice, likeliest first. Merging keeps people’s favorites and the links to both."
    >
      <PagedList
        queryKey={['publisher', 'duplicates']}
        load={api.listDuplicates}
        searchLabel="Search by name, city or ZIP"
        noun={{ one: 'pair', many: 'pairs' }}
        empty={
          <EmptyState title="No likely duplicates">
            Look again after you import a directory.
          </EmptyState>
        }
      >
        {({ pairs }) => (
          <Stack>
            {pairs.map((pair) => (
              <PairCard
                key={pair.parishes.map(({ id }) => id).join()}
                pair={pair}
                onKeptApart={() => setKeptApart(pair)}
              />
            ))}
          </Stack>
        )}
      </PagedList>
      {keptApart && <KeptApart pair={keptApart} onDone={() => setKeptApart(undefined)} />}
    </Page>
  );
}

/** Offers an undo, since the pair is no longer in the list. */
function KeptApart({ pair, onDone }: { pair: DuplicatePair; onDone: () => void }) {
  const [one, other] = pair.parishes;
  const undoing = useSetDistinct(pair, onDone);

  return (
    <Alert
      role="status"
      color="green"
      pos="sticky"
      bottom="1rem"
      withCloseButton
      closeButtonLabel="Close"
      onClose={onDone}
    >
      <Group justify="space-between">
        {one.name} and {other.name} will stay two parishes.
        <ErrorText error={undoing.error} />
        <Button variant="default" loading={undoing.isPending} onClick={() => undoing.mutate(false)}>
          Undo
        </Button>
      </Group>
    </Alert>
  );
}
