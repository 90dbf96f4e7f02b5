import { Button, Stack, Text, Title } from '@mantine/core';
import type { Occurrence } from '@parish/contract';
import { awaitsConfirmation } from '@parish/editing';
import { Link } from 'react-router';
import { dayName } from '../../../ui/dates';
import { ErrorText } from '../../../ui/error-text';
import { useParishWithChurches } from '../event-queries';
import { useDaySheet, useSpecialDaysPath } from '../special-days/queries';
import { TellParishButton, ToldStatus } from '../special-days/tell-parish';
import { OccurrenceRow } from './occurrence-row';

interface Props {
  date: string;
  occurrences: Occurrence[];
}

export function DayPanel({ date, occurrences }: Props) {
  const sheetPath = `${useSpecialDaysPath()}/${date}`;

  return (
    <Stack component="section" aria-label={dayName(date)} gap="sm">
      <Title order={2} lh="2.25rem">
        {dayName(date)}
      </Title>
      {occurrences.length === 0 && (
        <Text c="dimmed">Nothing is scheduled. Choose New event to add something.</Text>
      )}
      {occurrences.map((each) => (
        <OccurrenceRow key={each.eventId + each.originalStart} occurrence={each} date={date} />
      ))}

      <Button component={Link} to={sheetPath} variant="default">
        Change or close this day
      </Button>
      {occurrences.some(({ cancelled }) => cancelled) && <TellOfCancellation date={date} />}
    </Stack>
  );
}

function TellOfCancellation({ date }: { date: string }) {
  const { data: sheet, error } = useDaySheet(date);
  const parish = useParishWithChurches().data;
  if (!sheet || !parish) return <ErrorText error={error} />;

  // The message also says what is on, which nobody knows until the day is confirmed.
  if (awaitsConfirmation(sheet)) {
    return (
      <Text size="sm" c="dimmed">
        To tell the parish, first open this day and save its times.
      </Text>
    );
  }

  return (
    <>
      <TellParishButton sheet={sheet} parish={parish} />
      <Text size="sm" c="dimmed">
        <ToldStatus told={sheet.told} />
      </Text>
    </>
  );
}
