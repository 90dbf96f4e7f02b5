import { Button, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { limits, timeCategories, type Parish } from '@parish/contract';
import { Section } from '../../ui/section';
import { CategoryMark } from '../events/category-mark';
import { categoryNames } from '../events/words';
import { marked, withEntry, type DraftNote, type ScheduleDraft } from './draft';
import { OutcomeBadge, RemoveButton } from './entry-marks';
import { PerpetualTicks } from './perpetual-ticks';

interface Props {
  parish: Parish;
  draft: ScheduleDraft;
  onChange: (changes: Partial<ScheduleDraft>) => void;
}

export function NotesSection({ parish, draft, onChange }: Props) {
  const putNote = (note: DraftNote) => onChange({ notes: withEntry(draft.notes, note) });

  return (
    <Section title="Standing notes">
      <PerpetualTicks parish={parish} rows={draft.rows} onChange={(rows) => onChange({ rows })} />
      {draft.notes.map((note) => (
        <NoteLine key={note.key} note={note} onChange={putNote} />
      ))}
      <Group>
        <Button variant="default" onClick={() => putNote(marked({ category: 'mass', text: '' }))}>
          Add a note
        </Button>
      </Group>
    </Section>
  );
}

function NoteLine({ note, onChange }: { note: DraftNote; onChange: (note: DraftNote) => void }) {
  return (
    <Group gap="xs" maw="60rem">
      <NativeSelect
        aria-label="Shown under"
        leftSection={<CategoryMark category={note.category} />}
        leftSectionPointerEvents="none"
        disabled={note.isRemoved}
        data={timeCategories.map((value) => ({ value, label: categoryNames[value] }))}
        value={note.category}
        onChange={({ target }) =>
          onChange({ ...note, category: timeCategories[target.selectedIndex] ?? note.category })
        }
      />
      {note.isRemoved ? (
        <Text flex="1 1 14rem" td="line-through">
          {note.text}
        </Text>
      ) : (
        <TextInput
          flex="1 1 14rem"
          aria-label="Note"
          placeholder="Such as: Or by appointment"
          autoFocus={note.text === ''}
          maxLength={limits.standingNoteLength}
          value={note.text}
          onChange={({ target }) => onChange({ ...note, text: target.value })}
        />
      )}
      <OutcomeBadge outcome={note.outcome} />
      <RemoveButton
        subject={`the note ${note.text}`}
        isRemoved={note.isRemoved}
        onChange={(isRemoved) => onChange({ ...note, isRemoved })}
      />
    </Group>
  );
}
