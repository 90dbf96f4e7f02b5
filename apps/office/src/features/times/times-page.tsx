import { Anchor } from '@mantine/core';
import { Link } from 'react-router';
import { useGrant } from '../../data/use-grant';
import { Page } from '../../ui/page';
import { ScheduleEditor } from './schedule-editor';

export function TimesPage() {
  const { parish } = useGrant();

  return (
    <Page
      wide
      title="Regular times"
      description={
        <>
          What happens every week or month, all year or for a season. Single dates, and series that
          end, are under{' '}
          <Anchor component={Link} to="../events" inherit>
            Events
          </Anchor>
          .
        </>
      }
    >
      <ScheduleEditor parishId={parish.id} />
    </Page>
  );
}
