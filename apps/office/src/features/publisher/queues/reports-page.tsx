import { useServices } from '../../../data/services';
import { EmptyState } from '../../../ui/empty-state';
import { Page } from '../../../ui/page';
import { PagedList } from '../../../ui/paged-list';
import { ReportList } from '../../time-reports/report-list';
import { LocalDate } from '../local-date';
import { ParishCard } from './parish-card';

export function ReportsPage() {
  const { api } = useServices();

  return (
    <Page
      title="Reported times"
      description="What people say about parishes that have no staff. Anyone can send a report, so check it with the parish before you change its times."
    >
      <PagedList
        queryKey={['publisher', 'reports']}
        load={api.listReportedParishes}
        searchLabel="Search by parish, city or ZIP"
        noun={{ one: 'parish', many: 'parishes' }}
        empty={
          <EmptyState title="No reports are waiting">
            A parish that has staff gets its own.
          </EmptyState>
        }
      >
        {({ parishes }) =>
          parishes.map((parish) => (
            <ParishCard key={parish.id} parish={parish}>
              <ReportList
                parishId={parish.id}
                reports={parish.reports}
                timesPath={`/publisher/parishes/${parish.id}/times`}
                When={LocalDate}
              />
            </ParishCard>
          ))
        }
      </PagedList>
    </Page>
  );
}
