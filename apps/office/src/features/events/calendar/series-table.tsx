import { Anchor, NativeSelect, Table, Text } from '@mantine/core';
import { EventDetails, type StaffEvent } from '@parish/contract';
import { formOfEvent, isPerpetualAdoration, laterPieces } from '@parish/editing';
import { describeRule } from '@parish/presentation';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { EmptyState } from '../../../ui/empty-state';
import { ErrorText } from '../../../ui/error-text';
import { QueryState } from '../../../ui/query-state';
import { Section } from '../../../ui/section';
import { seriesQuery, useEventChange } from '../event-queries';
import { categoryOptions, describePiece, timesOf } from '../words';

export function SeriesTable() {
  const { api } = useServices();
  const { parish } = useGrant();
  const query = useQuery(seriesQuery(api, parish.id));

  return (
    <Section title="Repeating events">
      <QueryState query={query}>
        {({ events }) =>
          events.length === 0 ? (
            <EmptyState title="Nothing repeats yet">
              <Anchor component={Link} to="../times" inherit>
                Paste your schedule
              </Anchor>
              , or import the calendar that you already keep.
            </EmptyState>
          ) : (
            <Table>
              <Table.Thead>
                <Table.Tr>
                  <Table.Th>Event</Table.Th>
                  <Table.Th>Repeats</Table.Th>
                  <Table.Th w="12rem">Time</Table.Th>
                  <Table.Th w="11rem">Kind</Table.Th>
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {events.map((event) => (
                  <SeriesRow key={event.id} event={event} />
                ))}
              </Table.Tbody>
            </Table>
          )
        }
      </QueryState>
    </Section>
  );
}

function SeriesRow({ event }: { event: StaffEvent }) {
  const { api } = useServices();
  const { parish } = useGrant();
  const change = useEventChange();
  const isPerpetual = isPerpetualAdoration(formOfEvent(event, parish.timezone));

  function correct(chosen: string) {
    const category = EventDetails.shape.category.parse(chosen);
    change.mutate({
      send: () => api.editEvent(event.id, { ...event, category }),
      done: 'Kind changed',
    });
  }

  return (
    <Table.Tr>
      <Table.Td>
        <Anchor component={Link} to={`${event.id}?scope=all`}>
          {event.title}
        </Anchor>
        {laterPieces(event).map((piece) => (
          <Text key={piece.id} size="sm" c="dimmed">
            {describePiece(piece, parish.timezone)}
          </Text>
        ))}
      </Table.Td>
      <Table.Td>
        {isPerpetual
          ? 'Perpetual, shown as a standing note'
          : describeRule(event, parish.timezone, 'en')}
      </Table.Td>
      <Table.Td>{isPerpetual ? 'All day' : timesOf(event)}</Table.Td>
      <Table.Td>
        <NativeSelect
          size="sm"
          aria-label={`Kind of ${event.title}`}
          data={categoryOptions}
          value={event.category}
          onChange={({ target }) => correct(target.value)}
        />
        <ErrorText error={change.error} />
      </Table.Td>
    </Table.Tr>
  );
}
