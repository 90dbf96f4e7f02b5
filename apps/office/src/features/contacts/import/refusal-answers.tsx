import { NativeSelect, Stack, Text } from '@mantine/core';
import type { ColumnCorrection, ContactColumn, Meaning } from '@parish/contract/office';
import { formatCount } from '../../../ui/numbers';
import classes from './columns.module.css';

interface RefusalAnswersProps {
  column: ContactColumn;
  corrected: ColumnCorrection['answers'];
  onChange: (corrected: ColumnCorrection['answers']) => void;
}

const meanings: { value: Meaning; label: string }[] = [
  { value: 'yes', label: 'Email them' },
  { value: 'no', label: 'They said no: never email' },
  { value: 'skip', label: 'Leave out of this import' },
];

const unanswered = { value: '', label: 'Choose…', disabled: true };

export function RefusalAnswers({ column, corrected, onChange }: RefusalAnswersProps) {
  function answer(value: string, chosen: string) {
    const meaning = meanings.find((each) => each.value === chosen)?.value;
    const others = corrected.filter((each) => each.value !== value);

    if (meaning) onChange([...others, { value, meaning }]);
  }

  return (
    <Stack gap="xs" className={classes.answers}>
      {column.answers.map(({ value, rows, meaning: understood }) => {
        const meaning = corrected.find((each) => each.value === value)?.meaning ?? understood;
        const label = value || '(blank)';

        return (
          <div key={value} className={classes.line}>
            <Text>
              {label}{' '}
              <Text span c="dimmed" size="sm">
                · {formatCount(rows)} {rows === 1 ? 'row' : 'rows'}
              </Text>
            </Text>
            <NativeSelect
              aria-label={`${label} under ${column.heading} means`}
              data={meaning ? meanings : [unanswered, ...meanings]}
              value={meaning ?? ''}
              error={!meaning}
              onChange={({ target }) => answer(value, target.value)}
            />
          </div>
        );
      })}
    </Stack>
  );
}
