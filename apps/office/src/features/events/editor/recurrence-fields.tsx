import { Alert, Paper, Text } from '@mantine/core';
import { limits, type Recurrence } from '@parish/contract';
import {
  choiceOf,
  isFinishedRecurrence,
  isPerpetualAdoration,
  recurrenceFor,
  repeatChoices,
  useNextStarts,
  type EventDraft,
} from '@parish/editing';
import { describeRecurrence } from '@parish/presentation';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { fullDate } from '../../../ui/dates';
import { ErrorText } from '../../../ui/error-text';
import { Section } from '../../../ui/section';
import { ChooseOne } from './choices';
import { PatternFields } from './pattern-fields';
import { SeasonFields } from './season-fields';

const choiceNames = {
  custom: 'By its own rule, kept as it is',
  once: 'Once',
  daily: 'Daily',
  weekdays: 'Every weekday',
  weekly: 'Weekly',
  monthlyByWeekday: 'Monthly',
  monthlyByDate: 'Monthly by date',
  yearly: 'Yearly',
};

const unfinished = `Choose at least one day, an interval of 1 or more, and 1 to ${limits.ruleCount} times if it stops after a number.`;

export function RecurrenceFields({ control }: { control: Control<EventDraft> }) {
  const { value: recurrence, onChange } = useController({ control, name: 'recurrence' }).field;
  const { value: season = null, onChange: setSeason } = useController({
    control,
    name: 'season',
  }).field;
  const [category, when] = useWatch({ control, name: ['category', 'when'] });
  const { start } = when;
  const isPerpetual = isPerpetualAdoration({ category, when, recurrence, season });
  const isFinished = isFinishedRecurrence(recurrence);

  return (
    <Section title="Repeats">
      <ChooseOne<keyof typeof choiceNames>
        label="How often"
        options={recurrence.kind === 'custom' ? ['custom', ...repeatChoices] : repeatChoices}
        nameOf={(choice) => choiceNames[choice]}
        chosen={choiceOf(recurrence) ?? 'custom'}
        onChange={(choice) =>
          onChange(choice === 'custom' ? recurrence : recurrenceFor(choice, start, recurrence))
        }
      />
      {'ending' in recurrence && (
        <PatternFields pattern={recurrence} firstDate={start.slice(0, 10)} onChange={onChange} />
      )}
      {recurrence.kind !== 'once' && <SeasonFields season={season} onChange={setSeason} />}
      {!isFinished && <ErrorText error={unfinished} />}
      {isPerpetual && (
        <Alert title="This is Perpetual Adoration">
          It shows as a standing note beside your times, and “near me” finds it. It is not listed in
          the calendar.
        </Alert>
      )}
      {isFinished && !isPerpetual && recurrence.kind !== 'once' && (
        <Preview start={start} recurrence={recurrence} season={season} />
      )}
    </Section>
  );
}

interface PreviewProps {
  start: string;
  recurrence: Recurrence;
  season: string | null;
}

/** The recurrence in words, and the dates that the server makes of it. */
function Preview({ start, recurrence, season }: PreviewProps) {
  const { api } = useServices();
  const { parish } = useGrant();
  const { data, error } = useNextStarts(api, parish.id, start, recurrence, season);

  return (
    <Paper withBorder p="sm">
      <Text fw={600} aria-live="polite">
        {describeRecurrence(recurrence, start, 'en')}
      </Text>
      {data?.starts.map((each) => (
        <Text key={each} c="dimmed">
          {fullDate(each)}
        </Text>
      ))}
      {data?.starts.length === 0 && <Text c="dimmed">All its dates are past.</Text>}
      <ErrorText error={error} />
    </Paper>
  );
}
