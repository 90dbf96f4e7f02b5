import { Checkbox, Group, Text } from '@mantine/core';
import { limits } from '@parish/contract';
import { useWhenField, type EventDraft } from '@parish/editing';
import type { Control } from 'react-hook-form';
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
  const when = useWhenField(control);
  const { allDay, fault } = when;

  return (
    <Section title="When">
      <Group>
        <ClockInput
          type="date"
          label="Starts on"
          value={when.startDate}
          onChange={when.setStartDate}
        />
        {!allDay && (
          <ClockInput
            type="time"
            label="Start time"
            value={when.startTime}
            onChange={when.setStartTime}
          />
        )}
        {!allDay && (
          <ClockInput
            type="time"
            label="End time"
            value={when.endTime}
            onChange={when.setEndTime}
          />
        )}
      </Group>
      <ErrorText error={fault && faults[fault]} />
      <Checkbox
        size="md"
        label="All day"
        checked={allDay}
        onChange={({ target }) => when.setAllDay(target.checked)}
      />
      <Checkbox
        size="md"
        label="Runs overnight, or for several days"
        checked={when.endsLater}
        onChange={({ target }) => when.setEndsLater(target.checked)}
      />
      {when.endsLater && (
        <Group>
          <ClockInput type="date" label="Ends on" value={when.endDate} onChange={when.setEndDate} />
        </Group>
      )}
      <Text size="sm" c="dimmed">
        Times are the parish’s own ({timezone.replaceAll('_', ' ')}).
      </Text>
    </Section>
  );
}
