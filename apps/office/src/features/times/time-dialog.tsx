import { Button, Checkbox, Group, SimpleGrid, TextInput } from '@mantine/core';
import {
  isWholeYear,
  limits,
  timeCategories,
  weekdays,
  weeksOfMonth,
  type Parish,
} from '@parish/contract';
import type { TimeRow } from '@parish/contract/office';
import { describeSeason } from '@parish/presentation';
import { useRef, useState, type BaseSyntheticEvent } from 'react';
import { FormDialog } from '../../ui/form-dialog';
import { GrowingTextarea } from '../../ui/growing-textarea';
import { ChooseMany, ChooseOne } from '../events/editor/choices';
import { ChurchSelect, LanguageSelect } from '../events/editor/detail-selects';
import { SeasonFields } from '../events/editor/season-fields';
import { categoryNames, shortDayName, weekNames } from '../events/words';
import { duplicateOf, withEntry, type DraftRow } from './draft';
import { rowForRestOfYear } from './rest-of-year';
import { hoursOf } from './words';

interface Props {
  parish: Parish;
  rows: DraftRow[];
  /** One of the rows, or a new one. */
  opened: DraftRow;
  onDone: (rows: DraftRow[]) => void;
  onClose: () => void;
}

export function TimeDialog({ parish, rows, opened, onDone, onClose }: Props) {
  const [row, setRow] = useState(opened);
  const [keepsRest, setKeepsRest] = useState(true);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const startField = useRef<HTMLInputElement>(null);

  const change = (changes: Partial<TimeRow>) => setRow({ ...row, ...changes });
  const isNew = !rows.some(({ key }) => key === row.key);
  const rest = rowForRestOfYear(rows, row);
  const fault = faultOf(row);

  async function submit(event: BaseSyntheticEvent) {
    event.preventDefault();
    setWasSubmitted(true);
    if (fault) return;

    // Of two rows of one event, the first keeps the event, and with it people's reminders.
    const others = rest && keepsRest ? [rest, ...rows.filter(({ key }) => key !== rest.key)] : rows;
    onDone(withEntry(others, row));
  }

  function duplicate() {
    setRow(duplicateOf(row));
    startField.current?.focus();
  }

  return (
    <FormDialog
      title={isNew ? 'Add a time' : 'Change this time'}
      submitLabel="Done"
      hasWork={row !== opened}
      isSaving={false}
      error={wasSubmitted ? fault : null}
      onSubmit={submit}
      onClose={onClose}
    >
      {!isNew && (
        <Group gap="xs">
          <Button variant="default" size="sm" onClick={duplicate}>
            Duplicate
          </Button>
          <Button
            variant="default"
            size="sm"
            onClick={() => onDone(withEntry(rows, { ...opened, isRemoved: true }))}
          >
            {opened.weekdays.length > 1 ? `Remove on all ${opened.weekdays.length} days` : 'Remove'}
          </Button>
        </Group>
      )}
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        <ChooseOne
          label="Kind"
          options={timeCategories}
          nameOf={(category) => categoryNames[category]}
          chosen={row.category}
          onChange={(category) => change({ category })}
        />
        <TextInput
          ref={startField}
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
      </SimpleGrid>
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
      <SeasonFields season={row.season} onChange={(season) => change({ season })} />
      {rest && (
        <Checkbox
          label={`Keep ${hoursOf(rest)} for the rest of the year, ${describeSeason(rest.season, 'en')}`}
          checked={keepsRest}
          onChange={({ target }) => setKeepsRest(target.checked)}
        />
      )}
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

function faultOf({ category, weekdays, season, start, end }: TimeRow): string | null {
  if (start === '') return 'Give the time at which it starts.';
  if (weekdays.length === 0) return 'Choose at least one day.';
  if (season && isWholeYear(season)) return 'Correct the season.';

  const endsTooSoon = end !== null && end <= start && category !== 'adoration';
  return endsTooSoon ? 'It must end after it starts.' : null;
}
