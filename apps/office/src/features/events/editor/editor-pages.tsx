import { EditTarget, loadEditable } from '@parish/editing';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useParams, useSearchParams } from 'react-router';
import { useServices } from '../../../data/services';
import { NotFoundPage } from '../../../shell/dead-ends';
import { Page } from '../../../ui/page';
import { QueryState } from '../../../ui/query-state';
import { useChosenDate } from '../event-queries';
import { EventEditor } from './event-editor';

export function NewEventPage() {
  const date = useChosenDate();

  return (
    <Page title="New event" back={{ to: `..?date=${date}`, label: 'Events' }}>
      <EventEditor />
    </Page>
  );
}

export function EditEventPage() {
  const { api } = useServices();
  const date = useChosenDate();
  const [search] = useSearchParams();
  const target = EditTarget.safeParse({
    ...Object.fromEntries(search),
    id: useParams().eventId,
  }).data;

  const query = useQuery({
    queryKey: ['editable-event', target],
    queryFn: target ? () => loadEditable(api, target) : skipToken,
    // Nothing is remembered, so that editing never begins from an old version.
    gcTime: 0,
  });

  if (!target) return <NotFoundPage />;

  return (
    <Page title="Edit event" back={{ to: `..?date=${date}`, label: 'Events' }}>
      <QueryState query={query}>
        {(event) => <EventEditor target={target} event={event} />}
      </QueryState>
    </Page>
  );
}
