import { Button, Group, NativeSelect, Paper, Stack, Text, TextInput } from '@mantine/core';
import { EventDate, massKeyOf, type Occurrence, type WaitingIntention } from '@parish/contract';
import { useIntentionMoves } from '@parish/editing';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { ErrorText } from '../../ui/error-text';
import { toast } from '../../ui/toast';
import { refreshEvents } from '../events/event-queries';
import { RemoveButton } from './remove-button';
import { intentionsMassName, massName } from './words';

/** Asks where each intention goes whose Mass was cancelled or deleted. */
export function WaitingList({ intentions }: { intentions: WaitingIntention[] }) {
  const { api, queryClient } = useServices();
  const { parish } = useGrant();
  const moves = useIntentionMoves({
    api,
    parishId: parish.id,
    onMoved: (count) => toast(count === 1 ? 'Intention moved' : `${count} intentions moved`),
    refresh: () => refreshEvents(queryClient),
  });
  const offered = intentions.filter(({ offer }) => offer);

  return (
    <Stack gap="sm">
      <ErrorText error={moves.error} />
      {offered.length > 1 && (
        <Button w="fit-content" loading={moves.isPending} onClick={() => moves.mutate(offered)}>
          Move all {offered.length} to their next free Mass
        </Button>
      )}
      {intentions.map((intention) => (
        <WaitingCard
          key={intention.id}
          intention={intention}
          isBusy={moves.isPending}
          onMove={(offer) => moves.mutate([{ ...intention, offer }])}
        />
      ))}
    </Stack>
  );
}

interface CardProps {
  intention: WaitingIntention;
  isBusy: boolean;
  onMove: (mass: Occurrence) => void;
}

function WaitingCard({ intention, isBusy, onMove }: CardProps) {
  const { api } = useServices();
  const { parish } = useGrant();
  const [from, setFrom] = useState<string>();
  const [chosenKey, setChosenKey] = useState('');
  const isChoosing = from !== undefined;

  const query = useQuery({
    queryKey: ['events', parish.id, 'free-masses', from],
    queryFn: () => api.listFreeMasses(parish.id, { from: `${from}T00:00` }),
    enabled: EventDate.safeParse(from).success,
  });
  const free = query.data?.occurrences ?? [];
  const chosen = free.find((mass) => massKeyOf(mass) === chosenKey) ?? free[0];
  const destination = isChoosing ? chosen : intention.offer;

  return (
    <Paper withBorder p="sm" role="group" aria-label={intention.text}>
      <Text fw={600}>{intention.text}</Text>
      <Text size="sm" c="dimmed">
        Was {intentionsMassName(intention)}
      </Text>
      {isChoosing ? (
        <Group gap="xs" mt="xs">
          <TextInput
            type="date"
            label="From"
            autoFocus
            value={from}
            onChange={({ target }) => setFrom(target.value)}
          />
          <NativeSelect
            label="Free Mass"
            flex="1 1 14rem"
            data={free.map((mass) => ({ value: massKeyOf(mass), label: massName(mass) }))}
            value={chosen ? massKeyOf(chosen) : ''}
            onChange={({ target }) => setChosenKey(target.value)}
          />
        </Group>
      ) : (
        <Text size="sm" mt={4}>
          {destination ? `Next free: ${massName(destination)}` : 'No later Mass is free.'}
        </Text>
      )}
      <ErrorText error={query.error} />
      <Group gap="xs" mt="xs">
        {destination && (
          <Button size="sm" variant="outline" disabled={isBusy} onClick={() => onMove(destination)}>
            Move it there
          </Button>
        )}
        {!isChoosing && (
          <Button size="sm" variant="subtle" onClick={() => setFrom(intention.start.slice(0, 10))}>
            Choose another Mass
          </Button>
        )}
        <RemoveButton intention={intention} />
      </Group>
    </Paper>
  );
}
