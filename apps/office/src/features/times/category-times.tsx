import { Button, Group, Table, Text, TextInput } from '@mantine/core';
import { limits, type Parish, type TimeCategory } from '@parish/contract';
import type { TimeRow } from '@parish/contract/office';
import { dotted } from '@parish/presentation';
import { useState } from 'react';
import { Section } from '../../ui/section';
import { categoryNames, languageName } from '../events/words';
import { marked, type DraftNote, type DraftRow, type ScheduleDraft } from './draft';
import { OutcomeBadge, RemoveButton } from './entry-marks';
import { TimeDialog } from './time-dialog';
import { byDayAndHour, daysOf, hoursOf } from './words';

interface Props {
  category: TimeCategory;
  parish: Parish;
  draft: ScheduleDraft;
  onChange: (changes: Partial<ScheduleDraft>) => void;
}

const blankRow: Omit<TimeRow, 'category'> = {
  eventId: null,
  weekdays: [],
  weeks: [],
  start: '',
  end: null,
  language: null,
  churchId: null,
  location: null,
  notes: null,
};

/** One heading of the notice board, with its times and standing notes. */
export function CategoryTimes({ category, parish, draft, onChange }: Props) {
  const [openRow, setOpenRow] = useState<DraftRow>();
  const rows = draft.rows.filter((row) => row.category === category).sort(byDayAndHour);
  const notes = draft.notes.filter((note) => note.category === category);

  const putRow = (row: DraftRow) => onChange({ rows: withEntry(draft.rows, row) });
  const putNote = (note: DraftNote) => onChange({ notes: withEntry(draft.notes, note) });

  return (
    <Section
      title={categoryNames[category]}
      actions={
        <Group gap="xs">
          <Button variant="subtle" onClick={() => setOpenRow(marked({ ...blankRow, category }))}>
            Add a time
          </Button>
          <Button variant="subtle" onClick={() => putNote(marked({ category, text: '' }))}>
            Add a note
          </Button>
        </Group>
      }
    >
      {rows.length + notes.length === 0 ? (
        <Text c="dimmed">No times yet.</Text>
      ) : (
        <Table verticalSpacing={4}>
          <Table.Tbody>
            {rows.map((row) => (
              <TimeLine
                key={row.key}
                row={row}
                parish={parish}
                onOpen={setOpenRow}
                onChange={putRow}
              />
            ))}
            {notes.map((note) => (
              <NoteLine key={note.key} note={note} onChange={putNote} />
            ))}
          </Table.Tbody>
        </Table>
      )}

      {openRow && (
        <TimeDialog
          title={categoryNames[category]}
          parish={parish}
          initial={openRow}
          onDone={(row) => {
            putRow({ ...openRow, ...row, isRemoved: false });
            setOpenRow(undefined);
          }}
          onClose={() => setOpenRow(undefined)}
        />
      )}
    </Section>
  );
}

interface TimeLineProps {
  row: DraftRow;
  parish: Parish;
  onOpen: (row: DraftRow) => void;
  onChange: (row: DraftRow) => void;
}

function TimeLine({ row, parish, onOpen, onChange }: TimeLineProps) {
  const church = parish.churches.find(({ id }) => id === row.churchId);
  const details = dotted(
    row.language && languageName(row.language),
    church?.name,
    row.location,
    row.notes,
  );
  const subject = `${daysOf(row)} ${hoursOf(row)}`;
  const struck = row.isRemoved ? 'line-through' : undefined;

  return (
    <Table.Tr>
      <Table.Th scope="row" w="28%" pl={0} fw={600} td={struck}>
        {daysOf(row)}
      </Table.Th>
      <Table.Td>
        <Group gap="xs">
          <Text td={struck}>{hoursOf(row)}</Text>
          <Text td={struck} c="dimmed">
            {details}
          </Text>
          <OutcomeBadge outcome={row.outcome} />
        </Group>
      </Table.Td>
      <Table.Td pr={0}>
        <Group gap={0} justify="end" wrap="nowrap">
          <Button
            variant="subtle"
            px="xs"
            aria-label={`Change ${subject}`}
            onClick={() => onOpen(row)}
          >
            Change
          </Button>
          <RemoveButton
            subject={subject}
            isRemoved={row.isRemoved}
            onChange={(isRemoved) => onChange({ ...row, isRemoved })}
          />
        </Group>
      </Table.Td>
    </Table.Tr>
  );
}

function NoteLine({ note, onChange }: { note: DraftNote; onChange: (note: DraftNote) => void }) {
  return (
    <Table.Tr>
      <Table.Td colSpan={2} pl={0}>
        <Group gap="xs" wrap="nowrap">
          {note.isRemoved ? (
            <Text td="line-through">{note.text}</Text>
          ) : (
            <TextInput
              flex={1}
              aria-label="Note"
              placeholder="Such as: Or by appointment"
              autoFocus={note.text === ''}
              maxLength={limits.standingNoteLength}
              value={note.text}
              onChange={({ target }) => onChange({ ...note, text: target.value })}
            />
          )}
          <OutcomeBadge outcome={note.outcome} />
        </Group>
      </Table.Td>
      <Table.Td pr={0} ta="end">
        <RemoveButton
          subject={`the note ${note.text}`}
          isRemoved={note.isRemoved}
          onChange={(isRemoved) => onChange({ ...note, isRemoved })}
        />
      </Table.Td>
    </Table.Tr>
  );
}

/** Replaces the entry that has its key, or else adds it. */
function withEntry<Entry extends { key: string }>(entries: Entry[], entry: Entry): Entry[] {
  const index = entries.findIndex(({ key }) => key === entry.key);

  return index === -1 ? [...entries, entry] : entries.with(index, entry);
}
