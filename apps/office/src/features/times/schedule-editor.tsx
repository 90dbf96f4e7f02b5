import { Alert, Button, Fieldset, Group, Stack, Text } from '@mantine/core';
import type { Parish } from '@parish/contract';
import type { Schedule } from '@parish/contract/office';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { ErrorText } from '../../ui/error-text';
import { QueryState } from '../../ui/query-state';
import { RestoredDraftNotice } from '../../ui/restored-draft-notice';
import { scheduleFieldWords } from './draft-words';
import { NotesSection } from './notes-section';
import { PasteSection } from './paste-section';
import { useScheduleEditor } from './use-schedule-editor';
import { WeekSection } from './week-section';

export function ScheduleEditor({ parishId }: { parishId: string }) {
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['events', parishId, 'schedule'],
    queryFn: () => Promise.all([api.getParish(parishId), api.getSchedule(parishId)]),
    // The editor starts from the first reply that it sees, which must not be an old one.
    gcTime: 0,
  });

  return (
    <QueryState query={query}>
      {([parish, schedule]) => <LoadedEditor parish={parish} schedule={schedule} />}
    </QueryState>
  );
}

function LoadedEditor({ parish, schedule }: { parish: Parish; schedule: Schedule }) {
  const editor = useScheduleEditor(parish.id, schedule);
  const isBlank = !editor.hasChanges && editor.draft.rows.length === 0;
  const isListed = parish.hasStaff && parish.timesListedAt && !parish.timesConfirmedAt;

  return (
    // The reply replaces the draft, so whatever was typed meanwhile would be lost.
    <Fieldset variant="unstyled" miw={0} disabled={editor.reading.isPending || editor.isSaving}>
      <Stack gap="xl">
        <RestoredDraftNotice
          restored={editor.restored}
          describe={(draft) => scheduleFieldWords(draft, parish)}
        />
        {isListed && (
          <Alert title="These times came from a directory">
            Correct them or paste your own. Saving tells parishioners that the parish has confirmed
            them.
          </Alert>
        )}
        <PasteSection editor={editor} />
        <WeekSection parish={parish} draft={editor.draft} onChange={editor.correct} />
        <NotesSection parish={parish} draft={editor.draft} onChange={editor.correct} />
        <Group
          pos="sticky"
          bottom={0}
          py="sm"
          bg="var(--mantine-color-body)"
          wrap="nowrap"
          style={{ borderTop: '1px solid var(--hairline)', zIndex: 2 }}
        >
          <Button
            flex="none"
            disabled={editor.isUnread || isBlank}
            loading={editor.isSaving}
            onClick={editor.save}
          >
            {editor.hasChanges ? 'Save these times' : 'These times are right'}
          </Button>
          {editor.isUnread && <Text c="dimmed">First press “Read it”, or clear the text.</Text>}
          <ErrorText error={editor.problem} />
        </Group>
      </Stack>
    </Fieldset>
  );
}
