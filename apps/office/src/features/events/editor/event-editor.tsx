import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import type { StaffEvent } from '@parish/contract';
import { isStranded } from '@parish/editing';
import { describeRule, dotted } from '@parish/presentation';
import { useGrant } from '../../../data/use-grant';
import { fullDate } from '../../../ui/dates';
import { ErrorText } from '../../../ui/error-text';
import { categoryNames, timesOf } from '../words';
import { DetailFields } from './detail-fields';
import { RecurrenceFields } from './recurrence-fields';
import { RestoredEventNotice } from './restored-event-notice';
import { ScopeNotice } from './scope-notice';
import { TitleFields } from './title-fields';
import { useEventEditor, type Editing } from './use-event-editor';
import { WhenFields } from './when-fields';

const setbacks = {
  editedMeanwhile:
    'Someone else changed this event. Your changes are kept above, with theirs added. Check them and save again.',
  deletedMeanwhile: 'Someone else has deleted this event, or you may no longer change it.',
  dateGone: 'Someone else has changed this series, and it no longer has this date and time.',
  savedEarlier:
    'An earlier version of this draft is already on the calendar. Change it there, or save again to add this one as well.',
};

export function EventEditor({ target, event }: Editing) {
  const { form, restored, saving, save, saveAsNew } = useEventEditor({ target, event });
  const { control, formState } = form;
  const outcome = saving.data;
  const scope = target?.scope;
  const isOfSeries = scope === 'one' || Boolean(event?.rrule);
  const isUnfinished = Object.keys(formState.errors).length > 0;

  return (
    <form onSubmit={(submission) => void save(submission)}>
      <Stack gap="xl" maw="42rem">
        {restored && <RestoredEventNotice restored={restored} />}
        {event && scope && isOfSeries && <ScopeNotice event={event} scope={scope} />}
        <TitleFields control={control} />
        <WhenFields control={control} />
        {scope !== 'one' && <RecurrenceFields control={control} />}
        <DetailFields control={control} />

        {outcome && outcome.kind !== 'saved' && (
          <Alert title="Not saved yet">
            {setbacks[outcome.kind]}
            {outcome.kind === 'editedMeanwhile' && <TheirVersion event={outcome.theirs} />}
          </Alert>
        )}
        <ErrorText
          error={isUnfinished ? 'Not saved yet. Check what is marked above.' : saving.error}
        />
        <Group gap="sm">
          <Button type="submit" loading={saving.isPending}>
            Save
          </Button>
          {isStranded(outcome) && (
            <Button variant="default" onClick={() => void saveAsNew()}>
              Save as a new event
            </Button>
          )}
        </Group>
      </Stack>
    </form>
  );
}

function TheirVersion({ event }: { event: StaffEvent }) {
  const { title, category, start, location, notes } = event;
  const repeats = describeRule(event, useGrant().parish.timezone, 'en');

  return (
    <Text size="sm" mt="xs">
      <b>Their version:</b>{' '}
      {dotted(
        title,
        categoryNames[category],
        fullDate(start),
        timesOf(event),
        event.rrule && repeats,
        location,
        notes,
      )}
    </Text>
  );
}
