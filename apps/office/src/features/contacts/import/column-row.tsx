import { Badge, NativeSelect, Stack, Text } from '@mantine/core';
import type { ColumnCorrection, ContactColumn } from '@parish/contract/office';
import { columnUses } from './column-uses';
import classes from './columns.module.css';
import { RefusalAnswers } from './refusal-answers';

interface ColumnRowProps {
  column: ContactColumn;
  correction: ColumnCorrection | undefined;
  onCorrect: (correction: ColumnCorrection) => void;
}

const options = [{ value: '', label: 'Not read' }, ...columnUses];

export function ColumnRow({ column, correction, onCorrect }: ColumnRowProps) {
  const { index, heading, samples, answers } = column;
  const { readAs } = correction ?? column;

  function chooseUse(chosen: string) {
    const use = columnUses.flatMap(({ items }) => items).find(({ value }) => value === chosen);

    onCorrect({ index, readAs: use?.value ?? null, answers: [] });
  }

  return (
    <Stack component="li" gap="sm" className={classes.column}>
      <div className={classes.line}>
        <div>
          <Text component="div" fw={600}>
            {heading}{' '}
            {raisesQuestion(column) && (
              <Badge color="yellow" ml="xs">
                Needs an answer
              </Badge>
            )}
          </Text>
          <Text c="dimmed" size="sm">
            {samples.length > 0 ? samples.join(' · ') : 'Empty'}
          </Text>
        </div>
        <NativeSelect
          aria-label={`Read ${heading} as`}
          data={options}
          value={readAs ?? ''}
          onChange={({ target }) => chooseUse(target.value)}
        />
      </div>

      {readAs === 'refusal' && answers.length > 0 && (
        <RefusalAnswers
          column={column}
          corrected={correction?.answers ?? []}
          onChange={(corrected) => onCorrect({ index, readAs, answers: corrected })}
        />
      )}
    </Stack>
  );
}

export function raisesQuestion({ answers }: ContactColumn): boolean {
  return answers.some(({ meaning }) => meaning === null);
}
