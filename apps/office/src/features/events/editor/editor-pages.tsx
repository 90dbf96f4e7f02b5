import { EditTarget, useEditableEvent } from '@parish/editing';
import { useParams, useSearchParams } from 'react-router';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { NotFoundPage } from '../../../ui/error-pages';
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
  const { parish } = useGrant();
  const date = useChosenDate();
  const [search] = useSearchParams();
  const target = EditTarget.safeParse({
    ...Object.fromEntries(search),
    id: useParams().eventId,
  }).data;

  const query = useEditableEvent(api, target);
  const isOfAnotherParish = query.data !== undefined && query.data.parishId !== parish.id;

  if (!target || isOfAnotherParish) return <NotFoundPage />;

  return (
    <Page title="Edit event" back={{ to: `..?date=${date}`, label: 'Events' }}>
      <QueryState query={query}>
        {(event) => <EventEditor target={target} event={event} />}
      </QueryState>
    </Page>
  );
}
