import { Anchor, Button, Group, Paper, Table, Text } from '@mantine/core';
import { reasonToKeep, type ComparedParish, type DuplicatePair } from '@parish/contract/office';
import { addressOf } from '@parish/presentation';
import { Link } from 'react-router';
import { confirm } from '../../../ui/confirm';
import { clockTime, weekdayName } from '../../../ui/dates';
import { ErrorText } from '../../../ui/error-text';
import { formatCount } from '../../../ui/numbers';
import { useMerge, useSetDistinct, type Choice } from './queries';

const kmPerMile = 1.609;
const feetPerMile = 5_280;

const facts: Record<string, (parish: ComparedParish, other: ComparedParish) => string> = {
  Address: addressOf,
  Phone: ({ phone }) => phone ?? 'None',
  Website: ({ website }) => website ?? 'None',
  People: peopleOf,
  'Masses this week': massesOf,
};

export function PairCard({ pair, onKeptApart }: { pair: DuplicatePair; onKeptApart: () => void }) {
  const [one, other] = pair.parishes;
  const merging = useMerge();
  const parting = useSetDistinct(pair, onKeptApart);
  const isBusy = merging.isPending || parting.isPending;

  async function askToMerge(choice: Choice) {
    const { kept, duplicate } = choice;
    const agreed = await confirm({
      title: `Keep ${kept.name}?`,
      message: `${duplicate.name}, ${addressOf(duplicate)}, will be merged into it, with its members and links. Its other times are added, unless the kept parish’s times were entered by hand. This cannot be undone.`,
      confirmLabel: 'Merge',
    });
    if (agreed) merging.mutate(choice);
  }

  return (
    <Paper component="section" aria-label={`${one.name} and ${other.name}`} withBorder p="sm">
      <Table layout="fixed" verticalSpacing={6} style={{ overflowWrap: 'anywhere' }}>
        <Table.Thead>
          <Table.Tr>
            <Table.Td w="20%" />
            {pair.parishes.map(({ id, name }) => (
              <Table.Th key={id} scope="col" ff="heading" fz="lg" tt="none" lts={0}>
                <Anchor component={Link} to={`/publisher/parishes/${id}`} underline="hover" inherit>
                  {name}
                </Anchor>
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {Object.entries(facts).map(([label, describe]) => (
            <Table.Tr key={label}>
              <Table.Th scope="row" c="dimmed" fw="normal">
                {label}
              </Table.Th>
              <Table.Td>{describe(one, other)}</Table.Td>
              <Table.Td>{describe(other, one)}</Table.Td>
            </Table.Tr>
          ))}
          <Table.Tr>
            <Table.Td />
            <KeepCell kept={one} duplicate={other} isBusy={isBusy} onChoose={askToMerge} />
            <KeepCell kept={other} duplicate={one} isBusy={isBusy} onChoose={askToMerge} />
          </Table.Tr>
        </Table.Tbody>
      </Table>

      <Group justify="space-between" px="xs">
        <Text c="dimmed">{distanceOf(pair)}</Text>
        <ErrorText error={merging.error ?? parting.error} />
        <Button variant="subtle" disabled={isBusy} onClick={() => parting.mutate(true)}>
          Not the same
        </Button>
      </Group>
    </Paper>
  );
}

interface KeepCellProps extends Choice {
  isBusy: boolean;
  onChoose: (choice: Choice) => Promise<void>;
}

function KeepCell({ isBusy, onChoose, ...choice }: KeepCellProps) {
  const obstacle = reasonToKeep(choice.duplicate);
  if (obstacle) return <Table.Td c="dimmed">{obstacle}.</Table.Td>;

  return (
    <Table.Td>
      <Button
        variant="default"
        aria-label={`Keep this one: ${choice.kept.name}`}
        disabled={isBusy}
        onClick={() => void onChoose(choice)}
      >
        Keep this one
      </Button>
    </Table.Td>
  );
}

function peopleOf({ memberCount, staffCount }: ComparedParish) {
  return `${formatCount(memberCount)} ${memberCount === 1 ? 'member' : 'members'}, ${staffCount} staff`;
}

function massesOf({ masses }: ComparedParish, other: ComparedParish) {
  if (masses.length === 0) return 'None';

  const onlyHere = masses.filter((start) => !other.masses.includes(start));
  if (onlyHere.length === 0) return `${masses.length}, all in common`;

  const times = onlyHere.map((start) => `${weekdayName(start)} ${clockTime(start)}`).join(', ');
  if (other.masses.length === 0) return times;

  return `${masses.length}, with ${masses.length - onlyHere.length} in common. Only here: ${times}`;
}

function distanceOf({ distanceKm }: DuplicatePair) {
  if (distanceKm === null) return 'Distance unknown';
  if (distanceKm === 0) return 'At the same position';

  const miles = distanceKm / kmPerMile;
  if (miles >= 0.1) return `${miles.toFixed(1)} miles apart`;

  return `${Math.ceil((miles * feetPerMile) / 10) * 10} feet apart`;
}
