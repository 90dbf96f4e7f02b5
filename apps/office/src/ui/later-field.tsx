import { Checkbox, Group, Stack, Text, TextInput } from '@mantine/core';
import { laterTimeField } from '@parish/editing';
import { timeInZone } from '@parish/presentation';
import type { Ref } from 'react';
import { useClock } from '../data/clock';
import { useGrant } from '../data/use-grant';
import { ErrorText } from './error-text';

interface LaterFieldProps {
  /** Such as "Send later". */
  label: string;
  /** A time on the parish's clock, or null for now. */
  value: string | null;
  onChange: (value: string | null) => void;
  isInvalid: boolean;
  /** Lets a form move the focus here. */
  dateRef?: Ref<HTMLInputElement>;
}

export function LaterField({ label, value, onChange, isInvalid, dateRef }: LaterFieldProps) {
  const { timezone } = useGrant().parish;
  const now = useClock().now();
  const later = laterTimeField({ value, onChange, now, timezone });

  return (
    <Stack gap="xs">
      <Checkbox
        size="md"
        label={label}
        checked={later.isOn}
        onChange={({ target }) => later.setIsOn(target.checked)}
      />
      {later.isOn && (
        <>
          <Group>
            <TextInput
              ref={dateRef}
              type="date"
              label="Date"
              min={later.today}
              value={later.date}
              onChange={({ target }) => later.setDate(target.value)}
            />
            <TextInput
              type="time"
              label="Time"
              value={later.time}
              onChange={({ target }) => later.setTime(target.value)}
            />
          </Group>
          <Text size="sm" c="dimmed">
            By the parish’s clock, which now shows {timeInZone(now, timezone, 'en-US')}.
          </Text>
          {isInvalid && !later.hasPassed && <ErrorText error="Choose a date and a time." />}
          {later.hasPassed && <ErrorText error="That time has passed." />}
        </>
      )}
    </Stack>
  );
}
