import { Button, Group, TextInput } from '@mantine/core';
import { EventDate, type Occurrence } from '@parish/contract';
import type { FreeMassesQuery } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { useParishToday } from '../../data/use-parish-today';
import { ErrorText } from '../../ui/error-text';

interface Props {
  onDate: (date: string) => void;
  onFound: (mass: Occurrence) => void;
}

export function FreeMassFinder({ onDate, onFound }: Props) {
  const { api } = useServices();
  const { parish } = useGrant();
  const today = useParishToday();
  const [from, setFrom] = useState(today);

  const search = useMutation({
    // It waits for the cells that are being saved, which are no longer free.
    scope: { id: 'intentions' },
    mutationFn: (on: FreeMassesQuery['on']) =>
      api.listFreeMasses(parish.id, { on, from: `${EventDate.catch(today).parse(from)}T00:00` }),
    onSuccess: ({ occurrences: [first] }) => first && onFound(first),
  });
  const hasFoundNone = search.data?.occurrences.length === 0;

  function changeDate(date: string) {
    setFrom(date);
    onDate(date);
  }

  return (
    <Group gap="sm" align="flex-end">
      <TextInput
        type="date"
        label="From"
        value={from}
        onChange={({ target }) => changeDate(target.value)}
      />
      <Button onClick={() => search.mutate('anyDay')}>Next free Mass</Button>
      <Button variant="default" onClick={() => search.mutate('sunday')}>
        Next free Sunday Mass
      </Button>
      <ErrorText error={hasFoundNone ? 'None is free from that date.' : search.error} />
    </Group>
  );
}
