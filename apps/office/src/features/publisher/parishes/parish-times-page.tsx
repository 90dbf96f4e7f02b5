import { useParams } from 'react-router';
import { EmptyState } from '../../../ui/empty-state';
import { Page } from '../../../ui/page';
import { QueryState } from '../../../ui/query-state';
import { useParishDetails } from '../../details/use-parish-details';
import { ScheduleEditor } from '../../times/schedule-editor';

export function ParishTimesPage() {
  const { id = '' } = useParams();
  const details = useParishDetails(id);

  return (
    <QueryState query={details}>
      {(parish) => (
        <Page
          wide
          title="Regular times"
          description="Once you save them, no directory import changes this parish’s times."
          back={{ to: '..', label: parish.name }}
        >
          {parish.hasStaff ? (
            <EmptyState title="Its staff keep its times">Ask them to make any change.</EmptyState>
          ) : (
            <ScheduleEditor parishId={id} />
          )}
        </Page>
      )}
    </QueryState>
  );
}
