import { Button, Group, Text } from '@mantine/core';
import { isWrittenRow, limits, listsAnotherWeek, type ScheduleRow } from '@parish/contract';
import { editRow, removeBlock, replaceBlock, useScheduleFilling } from '@parish/editing';
import { useState } from 'react';
import { IoClose } from 'react-icons/io5';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { confirm } from '../../ui/confirm';
import { fullDate } from '../../ui/dates';
import { ErrorText } from '../../ui/error-text';
import type { BlockProps } from './block-props';
import classes from './editor.module.css';
import { IconButton } from './icon-button';
import { LimitedText } from './limited-text';

const replaceQuestion = {
  title: 'Replace these rows?',
  message: 'The calendar’s times take the place of what was typed in them.',
  confirmLabel: 'Replace',
};
const removeQuestion = {
  title: 'Remove this row?',
  message: 'What is written in it is removed too.',
  confirmLabel: 'Remove',
};

export function ScheduleFields({ block, firstDay, onChange, onCursor }: BlockProps) {
  const { api } = useServices();
  const { parish } = useGrant();
  const { rows = [] } = block;
  const [addedIndex, setAddedIndex] = useState<number>();

  const { fill, isWeekEmpty, error } = useScheduleFilling({
    api,
    week: { parishId: parish.id, firstDay },
    block,
    onChange,
    confirmReplacing: () => confirm(replaceQuestion),
  });

  function addRow() {
    setAddedIndex(rows.length);
    onChange({ rows: [...rows, { label: '', value: '' }] });
  }

  async function removeRow(row: ScheduleRow, index: number) {
    if (isWrittenRow(row) && !(await confirm(removeQuestion))) return;

    onChange({ rows: removeBlock(rows, index) });
  }

  return (
    <>
      {rows.length > 0 && (
        <div aria-hidden className={classes.scheduleRow}>
          <Text fw={600}>Day or name</Text>
          <Text fw={600}>Details</Text>
        </div>
      )}
      {rows.map((row, index) => (
        <div key={index} className={classes.scheduleRow} onFocus={() => onCursor(index)}>
          <LimitedText
            label={`Row ${index + 1}: day or name`}
            hideLabel
            minRows={1}
            autoFocus={index === addedIndex}
            value={row.label}
            limit={limits.titleLength}
            onChange={(label) =>
              onChange({ rows: replaceBlock(rows, index, editRow(row, { label })) })
            }
          />
          <LimitedText
            label={`Row ${index + 1}: details`}
            hideLabel
            minRows={1}
            value={row.value}
            limit={limits.scheduleValueLength}
            onChange={(value) =>
              onChange({ rows: replaceBlock(rows, index, editRow(row, { value })) })
            }
          />
          <IconButton
            icon={IoClose}
            label={`Remove row ${index + 1}`}
            onClick={() => void removeRow(row, index)}
          />
        </div>
      ))}

      <Group gap="xs">
        <Button
          size="sm"
          variant="default"
          disabled={rows.length >= limits.scheduleRows}
          onClick={addRow}
        >
          Add a row
        </Button>
        <Button size="sm" variant="default" onClick={() => void fill('en')}>
          Fill from the calendar
        </Button>
        <Button size="sm" variant="default" onClick={() => void fill('es')}>
          Fill in Spanish
        </Button>
      </Group>
      <Text role="status" size="sm" c="dimmed">
        {isWeekEmpty ? 'The calendar has nothing in' : 'Filling takes'} the week from{' '}
        {fullDate(firstDay)}.
      </Text>
      {listsAnotherWeek(block, firstDay) && (
        <Text size="sm" fw={600}>
          These rows are for another week.
        </Text>
      )}
      <ErrorText error={error} />
    </>
  );
}
