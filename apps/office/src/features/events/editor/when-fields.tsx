import { Checkbox, Group, Text } from '@mantine/core';
import { addMinutes, limits, minutesBetween } from '@parish/contract';
import { faultOfWhen, movedRecurrence, type EventDraft, type When } from '@parish/editing';
import { addDays } from '@parish/liturgy/dates';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useGrant } from '../../../data/use-grant';
import { ErrorText } from '../../../ui/error-text';
import { Section } from '../../../ui/section';
import { ClockInput } from './clock-input';

const faults = {
  endsBeforeStart: 'It ends before it starts. If it runs overnight, say so below.',
  tooLong: `An event can last ${limits.eventLengthDays} days at most. To hold it again and again, make it repeat.`,
};

export function WhenFields({ control }: { control: Control<EventDraft> }) {
  const { timezone } = useGrant().parish;
  const { field } = useController({ control, name: 'when' });
  const { field: recurrence } = useController({ control, name: 'recurrence' });

  const { allDay, start, end } = field.value;
  const [startDate, startTime] = [start.slice(0, 10), start.slice(11)];
  const [endDate, endTime] = [end.slice(0, 10), end.slice(11)];
  const fault = faultOfWhen(field.value);

  // Shown unasked, the end date is taken for a series' last date. Once shown it stays, since a
  // date that is being typed may pass through the start date.
  const [wantsEndDate, setWantsEndDate] = useState(endDate !== startDate);
  const hasEndDate = wantsEndDate || endDate !== startDate;

  const change = (changes: Partial<When>) => field.onChange({ ...field.value, ...changes });

  const setEndDate = (date: string) => change({ end: `${date}T${endTime}` });

  function setEndsLater(endsLater: boolean) {
    setWantsEndDate(endsLater);
    setEndDate(endsLater ? addDays(startDate, 1) : startDate);
  }

  /** The event keeps its length. */
  function moveTo(moved: string) {
    change({ start: moved, end: addMinutes(moved, minutesBetween(start, end)) });
    recurrence.onChange(movedRecurrence(recurrence.value, start, moved));
  }

  return (
    <Section title="When">
      <Group>
        <ClockInput
          type="date"
          label="Starts on"
          value={startDate}
          onChange={(date) => moveTo(`${date}T${startTime}`)}
        />
        {!allDay && (
          <ClockInput
            type="time"
            label="Start time"
            value={startTime}
            onChange={(time) => moveTo(`${startDate}T${time}`)}
          />
        )}
        {!allDay && (
          <ClockInput
            type="time"
            label="End time"
            value={endTime}
            onChange={(time) => change({ end: `${endDate}T${time}` })}
          />
        )}
      </Group>
      <ErrorText error={fault && faults[fault]} />
      <Checkbox
        size="md"
        label="All day"
        checked={allDay}
        onChange={({ target }) => change({ allDay: target.checked })}
      />
      <Checkbox
        size="md"
        label="Runs overnight, or for several days"
        checked={hasEndDate}
        onChange={({ target }) => setEndsLater(target.checked)}
      />
      {hasEndDate && (
        <Group>
          <ClockInput type="date" label="Ends on" value={endDate} onChange={setEndDate} />
        </Group>
      )}
      <Text size="sm" c="dimmed">
        Times are the parish’s own ({timezone.replaceAll('_', ' ')}).
      </Text>
    </Section>
  );
}
