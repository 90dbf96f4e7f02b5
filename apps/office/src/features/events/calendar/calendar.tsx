import { ActionIcon, Button, Group, Stack, Text, Title } from '@mantine/core';
import { EventDate, runsOn } from '@parish/contract';
import { addDays, addMonths, monthOf, monthRange } from '@parish/liturgy/dates';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { useParishToday } from '../../../data/use-parish-today';
import { monthName } from '../../../ui/dates';
import { QueryState } from '../../../ui/query-state';
import classes from './calendar.module.css';
import { DayPanel } from './day-panel';
import { MonthGrid } from './month-grid';

interface Props {
  firstDate: string;
  onChoose: (date: string) => void;
}

export function Calendar({ firstDate, onChoose }: Props) {
  const { api } = useServices();
  const { parish } = useGrant();
  const today = useParishToday();
  // The page's address changes too slowly for an arrow key that is held down.
  const [date, setDate] = useState(firstDate);
  const month = monthOf(date);
  const { from, to } = monthRange(month);

  const query = useQuery({
    queryKey: ['events', parish.id, 'month', month],
    queryFn: () =>
      api.listOccurrences({
        parishIds: [parish.id],
        from: addDays(from, -6),
        to: addDays(to, 6),
      }),
  });

  function choose(chosen: string) {
    if (!EventDate.safeParse(chosen).success) return;

    setDate(chosen);
    onChoose(chosen);
  }

  const turn = (months: number) => choose(`${addMonths(month, months)}-01`);

  // An empty month would say that there is no Mass. While one loads, it stays to keep the focus.
  const hasFailed = query.isLoadingError;
  const panel = (
    <QueryState query={query}>
      {({ occurrences }) => (
        <DayPanel
          key={date}
          date={date}
          occurrences={occurrences.filter((each) => runsOn(each, date))}
        />
      )}
    </QueryState>
  );

  return (
    <div className={classes.calendar}>
      <Stack gap="sm" className={classes.month}>
        <Group gap="xs">
          <Title order={2} mr="auto" aria-live="polite">
            {monthName(date)}
          </Title>
          <Button variant="default" size="sm" onClick={() => choose(today)}>
            Today
          </Button>
          <ActionIcon
            variant="default"
            size="input-sm"
            aria-label="Previous month"
            onClick={() => turn(-1)}
          >
            <IoChevronBack />
          </ActionIcon>
          <ActionIcon
            variant="default"
            size="input-sm"
            aria-label="Next month"
            onClick={() => turn(1)}
          >
            <IoChevronForward />
          </ActionIcon>
        </Group>
        {hasFailed ? (
          panel
        ) : (
          <>
            <MonthGrid date={date} occurrences={query.data?.occurrences ?? []} onChoose={choose} />
            <Text size="sm" c="dimmed">
              Arrow keys move between days, and Page Up and Page Down between months.
            </Text>
          </>
        )}
      </Stack>

      {!hasFailed && <div className={classes.panel}>{panel}</div>}
    </div>
  );
}
