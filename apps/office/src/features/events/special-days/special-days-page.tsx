import { Anchor, Badge, Button, Group, Table } from '@mantine/core';
import type { SpecialDay } from '@parish/contract';
import { useState } from 'react';
import { Link } from 'react-router';
import { useParishToday } from '../../../data/use-parish-today';
import { dayName, shortDay } from '../../../ui/dates';
import { Page } from '../../../ui/page';
import { QueryState } from '../../../ui/query-state';
import { Section } from '../../../ui/section';
import { ClockInput } from '../editor/clock-input';
import { useSpecialDays } from './queries';

export function SpecialDaysPage() {
  const query = useSpecialDays();
  const [date, setDate] = useState(useParishToday());

  return (
    <Page
      title="Special days"
      description="Until you save a holy day, people see its regular times marked as not confirmed."
    >
      <Section title="The year ahead">
        <QueryState query={query}>
          {({ days }) => (
            <Table>
              <Table.Tbody>
                {days.map((day) => (
                  <DayRow key={day.date} {...day} />
                ))}
              </Table.Tbody>
            </Table>
          )}
        </QueryState>
      </Section>

      <Section title="Snow, or any other day">
        <Group align="end" gap="sm">
          <ClockInput type="date" label="Date" value={date} onChange={setDate} />
          <Button component={Link} to={date} variant="default">
            Change or close this day
          </Button>
        </Group>
      </Section>
    </Page>
  );
}

function DayRow({ date, firstDate, name, closed, confirmed }: SpecialDay) {
  return (
    <Table.Tr>
      <Table.Th scope="row" pl={0}>
        <Anchor component={Link} to={date} ff="heading" fw={600} fz="lg" underline="hover">
          {name ?? dayName(date)}
        </Anchor>
      </Table.Th>
      <Table.Td c="dimmed">
        {firstDate !== date && `${shortDay(firstDate)} to `}
        {shortDay(date)}, {date.slice(0, 4)}
      </Table.Td>
      <Table.Td ta="right" pr={0}>
        {closed && <Badge>Closed</Badge>}
        {!closed && confirmed && <Badge color="green">Confirmed</Badge>}
        {!closed && !confirmed && <Badge color="yellow">To plan</Badge>}
      </Table.Td>
    </Table.Tr>
  );
}
