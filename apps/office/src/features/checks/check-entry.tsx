import { Button, Group, Text, Title } from '@mantine/core';
import type { DayCheck, EndingCheck, ScheduleCheck, UnconfirmedCheck } from '@parish/contract';
import { describeRule, dotted } from '@parish/presentation';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { dayName, fullDate } from '../../ui/dates';
import { ErrorText } from '../../ui/error-text';
import { Section } from '../../ui/section';
import { useEventChange, useEventsPath } from '../events/event-queries';
import { useSpecialDaysPath } from '../events/special-days/queries';
import { timesOf } from '../events/words';

export function CheckEntry({ check }: { check: ScheduleCheck }) {
  if (check.kind === 'seriesEnding') return <EndingEntry {...check} />;
  if (check.kind === 'unconfirmed') return <UnconfirmedEntry {...check} />;

  return <DayEntry {...check} />;
}

function DayEntry({ date, name, newTimes }: DayCheck) {
  const sheetPath = `${useSpecialDaysPath()}/${date}`;
  const detail = newTimes
    ? 'A regular time was added after you saved it, and is not confirmed.'
    : 'Its times are not confirmed yet.';

  return (
    <Entry rubric={dayName(date)} title={name} detail={detail}>
      <Button component={Link} to={sheetPath}>
        Set its times
      </Button>
    </Entry>
  );
}

function EndingEntry({ event, lastDate }: EndingCheck) {
  const { api } = useServices();
  const { parish } = useGrant();

  return (
    <Entry
      rubric={`Ends ${dayName(lastDate)}`}
      title={event.title}
      detail={dotted(describeRule(event, parish.timezone, 'en'), timesOf(event), event.location)}
    >
      <Answer send={() => api.extendSeries(event)} done="Series extended">
        Extend with no end date
      </Answer>
      <Answer
        variant="default"
        send={() => api.confirmEnding(event.id, lastDate)}
        done="The series will end"
      >
        Let it end
      </Answer>
    </Entry>
  );
}

function UnconfirmedEntry({ confirmedOn }: UnconfirmedCheck) {
  const { api } = useServices();
  const { parish } = useGrant();
  const eventsPath = useEventsPath();
  const detail = confirmedOn
    ? `People see that they were last confirmed on ${fullDate(confirmedOn)}.`
    : 'People see that the parish has not confirmed them yet.';

  return (
    <Entry rubric="Your times" title="Are they still right?" detail={detail}>
      <Answer send={() => api.confirmTimes(parish.id)} done="Times confirmed">
        Confirm our times
      </Answer>
      <Button component={Link} to={eventsPath} variant="default">
        Look them over
      </Button>
    </Entry>
  );
}

interface EntryProps {
  rubric: string;
  title: string;
  detail: string;
  children: ReactNode;
}

function Entry({ rubric, title, detail, children }: EntryProps) {
  return (
    <Section title={rubric}>
      <div>
        <Title order={3}>{title}</Title>
        <Text c="dimmed">{detail}</Text>
      </div>
      <Group gap="sm">{children}</Group>
    </Section>
  );
}

interface AnswerProps {
  send: () => Promise<unknown>;
  done: string;
  variant?: 'default';
  children: string;
}

function Answer({ send, done, ...button }: AnswerProps) {
  const { mutate, isPending, error } = useEventChange();

  return (
    <>
      <Button {...button} loading={isPending} onClick={() => mutate({ send, done })} />
      <ErrorText error={error} />
    </>
  );
}
