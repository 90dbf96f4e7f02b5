import { Alert, Anchor, Button } from '@mantine/core';
import { Link, useSearchParams } from 'react-router';
import { Page } from '../../ui/page';
import { Calendar } from './calendar/calendar';
import { SeriesTable } from './calendar/series-table';
import { useChosenDate, useFeeds } from './event-queries';
import { HeldEvents } from './import/held-events';

export function EventsPage() {
  const [, setSearch] = useSearchParams();
  const date = useChosenDate();
  const { feeds = [], disagreements = [] } = useFeeds().data ?? {};
  const failing = feeds.filter(({ failure }) => failure);

  return (
    <Page
      wide
      title="Events"
      actions={
        <>
          <Button component={Link} to="import" variant="default">
            Import a calendar
          </Button>
          <Button component={Link} to={`new?date=${date}`}>
            New event
          </Button>
        </>
      }
    >
      {failing.map(({ id, name, host }) => (
        <Alert key={id} title={`${name ?? host} cannot be read`}>
          Its events stay as they last were.{' '}
          <Anchor component={Link} to="import" inherit>
            See why
          </Anchor>
        </Alert>
      ))}
      {disagreements.length > 0 && (
        <Alert title="A followed calendar disagrees with a change made here">
          Parishioners see your change.{' '}
          <Anchor component={Link} to="import" inherit>
            Compare them
          </Anchor>
        </Alert>
      )}
      <HeldEvents />
      <Calendar
        firstDate={date}
        onChoose={(chosen) =>
          setSearch({ date: chosen }, { replace: true, preventScrollReset: true })
        }
      />
      <SeriesTable />
    </Page>
  );
}
