import { Group, NumberInput } from '@mantine/core';
import { weekdays, weeksOfMonth, type Ending, type Pattern } from '@parish/contract';
import { endingKinds, intervalUnits, suggestedEnding } from '@parish/editing';
import { useParishToday } from '../../../data/use-parish-today';
import { shortDayName, weekNames } from '../words';
import { ChooseMany, ChooseOne } from './choices';
import { ClockInput } from './clock-input';

interface Props {
  pattern: Pattern;
  firstDate: string;
  onChange: (pattern: Pattern) => void;
}

const endingNames = { never: 'Never', until: 'On a date', count: 'After a number' };

const wholeNumber = { allowDecimal: false, allowNegative: false, hideControls: true, w: '11rem' };

export function PatternFields({ pattern, firstDate, onChange }: Props) {
  const today = useParishToday();
  const { ending } = pattern;
  const setEnding = (changed: Ending) => onChange({ ...pattern, ending: changed });

  return (
    <>
      {pattern.kind === 'weekly' && (
        <ChooseMany
          label="Days"
          options={weekdays}
          nameOf={shortDayName}
          chosen={pattern.weekdays}
          onChange={(days) => onChange({ ...pattern, weekdays: days })}
        />
      )}
      {pattern.kind === 'monthlyByWeekday' && (
        <>
          <ChooseMany
            label="Which in the month"
            options={weeksOfMonth}
            nameOf={(week) => weekNames[week]}
            chosen={pattern.weeks}
            onChange={(weeks) => onChange({ ...pattern, weeks })}
          />
          <ChooseOne
            label="Day of the week"
            options={weekdays}
            nameOf={shortDayName}
            chosen={pattern.weekday}
            onChange={(weekday) => onChange({ ...pattern, weekday })}
          />
        </>
      )}
      <Group>
        <NumberInput
          {...wholeNumber}
          label={`Interval in ${intervalUnits[pattern.kind]}s`}
          value={pattern.interval || ''}
          onChange={(interval) => onChange({ ...pattern, interval: Number(interval) })}
        />
        <ChooseOne
          label="Stops"
          options={endingKinds}
          nameOf={(kind) => endingNames[kind]}
          chosen={ending.kind}
          onChange={(kind) => setEnding(suggestedEnding(kind, firstDate, today))}
        />
        {ending.kind === 'until' && (
          <ClockInput
            type="date"
            label="Last date"
            value={ending.date}
            onChange={(date) => setEnding({ kind: 'until', date })}
          />
        )}
        {ending.kind === 'count' && (
          <NumberInput
            {...wholeNumber}
            label="Number of times"
            value={ending.count || ''}
            onChange={(count) => setEnding({ kind: 'count', count: Number(count) })}
          />
        )}
      </Group>
    </>
  );
}
