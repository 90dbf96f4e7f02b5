import { Group, TextInput } from '@mantine/core';
import { limits, weekdays, weeksOfMonth, type Parish } from '@parish/contract';
import type { TimeRow } from '@parish/contract/office';
import { useState, type BaseSyntheticEvent } from 'react';
import { FormDialog } from '../../ui/form-dialog';
import { GrowingTextarea } from '../../ui/growing-textarea';
import { ChooseMany } from '../events/editor/choices';
import { ChurchSelect, LanguageSelect } from '../events/editor/detail-selects';
import { shortDayName, weekNames } from '../events/words';

interface Props {
  title: string;
  parish: Parish;
  initial: TimeRow;
  onDone: (row: TimeRow) => void;
  onClose: () => void;
}

export function TimeDialog({ title, parish, initial, onDone, onClose }: Props) {
  const [row, setRow] = useState(initial);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const change = (changes: Partial<TimeRow>) => setRow({ ...row, ...changes });
  const fault = faultOf(row);

  async function submit(event: BaseSyntheticEvent) {
    event.preventDefault();
    setWasSubmitted(true);
    if (!fault) onDone(row);
  }

  return (
    <FormDialog
      title={title}
      submitLabel="Done"
      hasWork={row !== initial}
      isSaving={false}
      error={wasSubmitted ? fault : null}
      onSubmit={submit}
      onClose={onClose}
    >
      <Group grow align="end">
        <TextInput
          type="time"
          label="Starts"
          data-autofocus
          value={row.start}
          onChange={({ target }) => change({ start: target.value })}
        />
        <TextInput
          type="time"
          label="Ends (optional)"
          value={row.end ?? ''}
          onChange={({ target }) => change({ end: target.value || null })}
        />
      </Group>
      <ChooseMany
        label="Days"
        options={weekdays}
        nameOf={shortDayName}
        chosen={row.weekdays}
        onChange={(days) => change({ weekdays: days })}
      />
      <ChooseMany
        label="Only in these weeks of the month"
        options={weeksOfMonth}
        nameOf={(week) => weekNames[week]}
        chosen={row.weeks}
        onChange={(weeks) => change({ weeks })}
      />
      <ChurchSelect
        parish={parish}
        value={row.churchId}
        onChange={(churchId) => change({ churchId })}
      />
      <Group grow>
        <LanguageSelect value={row.language} onChange={(language) => change({ language })} />
        <TextInput
          label="Room or place"
          maxLength={limits.titleLength}
          value={row.location ?? ''}
          onChange={({ target }) => change({ location: target.value })}
        />
      </Group>
      <GrowingTextarea
        label="Notes"
        minRows={1}
        maxLength={limits.descriptionLength}
        value={row.notes ?? ''}
        onChange={({ target }) => change({ notes: target.value })}
      />
    </FormDialog>
  );
}

function faultOf({ category, weekdays, start, end }: TimeRow): string | null {
  if (start === '') return 'Give the time at which it starts.';
  if (weekdays.length === 0) return 'Choose at least one day.';

  const endsTooSoon = end !== null && end <= start && category !== 'adoration';
  return endsTooSoon ? 'It must end after it starts.' : null;
}
