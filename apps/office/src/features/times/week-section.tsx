import { Button, Text } from '@mantine/core';
import { weekdays, type Parish, type Weekday } from '@parish/contract';
import { formatWeekday } from '@parish/presentation';
import { useState, type KeyboardEvent } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Section } from '../../ui/section';
import { isPerpetual, newRow, withEntry, type DraftRow, type ScheduleDraft } from './draft';
import { TimeCard } from './time-card';
import { TimeDialog } from './time-dialog';
import { useComingChanges } from './use-coming-changes';
import classes from './week.module.css';

interface Props {
  parish: Parish;
  draft: ScheduleDraft;
  onChange: (changes: Partial<ScheduleDraft>) => void;
}

export function WeekSection({ parish, draft: { rows }, onChange }: Props) {
  const [openRow, setOpenRow] = useState<DraftRow>();
  const comingChangeOf = useComingChanges(parish);
  const timed = rows
    .filter((row) => !isPerpetual(row))
    .sort((a, b) => a.start.localeCompare(b.start));

  function choose(row: DraftRow) {
    if (row.isRemoved) onChange({ rows: withEntry(rows, { ...row, isRemoved: false }) });
    else setOpenRow(row);
  }

  function columnOf(weekday: Weekday) {
    const name = formatWeekday(weekday, 'weekday', 'en-US');
    const ofDay = timed.filter((row) => row.weekdays.includes(weekday));

    return (
      <div
        key={weekday}
        role="group"
        aria-label={name}
        className={classes.day}
        onKeyDown={moveFocus}
      >
        <h3 className={classes.dayName}>{name}</h3>
        {ofDay.map((row) => (
          <TimeCard
            key={row.key}
            row={row}
            dayName={name}
            comingChange={comingChangeOf(row)}
            parish={parish}
            onClick={() => choose(row)}
          />
        ))}
        <Button
          variant="subtle"
          size="sm"
          px="xs"
          className={classes.add}
          leftSection={<IoAdd aria-hidden />}
          aria-label={`Add a time on ${name}`}
          onClick={() => setOpenRow(newRow({ weekdays: [weekday] }))}
        >
          Add
        </Button>
      </div>
    );
  }

  return (
    <Section title="The week">
      <div className={classes.frame}>
        <div className={classes.week}>{weekdays.map(columnOf)}</div>
      </div>
      <Text size="sm" c="dimmed">
        Choose a time to change, duplicate or remove it. Arrow keys move between times and days.
      </Text>

      {openRow && (
        <TimeDialog
          parish={parish}
          rows={rows}
          opened={openRow}
          onDone={(changed) => {
            onChange({ rows: changed });
            setOpenRow(undefined);
          }}
          onClose={() => setOpenRow(undefined)}
        />
      )}
    </Section>
  );
}

function moveFocus(event: KeyboardEvent) {
  const day = event.currentTarget;
  const buttonsOf = (column: Element | null) => [...(column?.querySelectorAll('button') ?? [])];
  const place = buttonsOf(day).findIndex((button) => button === event.target);
  const levelIn = (column: Element | null) => buttonsOf(column)[place] ?? buttonsOf(column).at(-1);

  const neighbours: Partial<Record<string, HTMLElement>> = {
    ArrowUp: buttonsOf(day)[place - 1],
    ArrowDown: buttonsOf(day)[place + 1],
    ArrowLeft: levelIn(day.previousElementSibling),
    ArrowRight: levelIn(day.nextElementSibling),
  };
  const next = neighbours[event.key];
  if (!next || event.altKey || event.ctrlKey || event.metaKey) return;

  event.preventDefault();
  next.focus();
}
