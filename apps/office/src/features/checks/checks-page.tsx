import { keyOfCheck } from '@parish/contract';
import { useGrant } from '../../data/use-grant';
import { EmptyState } from '../../ui/empty-state';
import { Page } from '../../ui/page';
import { ParishTime } from '../../ui/parish-time';
import { QueryState } from '../../ui/query-state';
import { Section } from '../../ui/section';
import { ReportList } from '../time-reports/report-list';
import { useReports } from '../time-reports/use-reports';
import { CheckEntry } from './check-entry';
import { useChecks } from './use-checks';

export function ChecksPage() {
  const { parish } = useGrant();
  const checksQuery = useChecks();
  const reportsQuery = useReports();
  // An earlier reply must not pass for an all-clear.
  const failed = { data: undefined, error: checksQuery.error, refetch: checksQuery.refetch };

  return (
    <Page
      title="Schedule checks"
      description="What people have reported, and your next three weeks held against the Church’s calendar."
    >
      <QueryState query={reportsQuery}>
        {({ reports }) => (
          <>
            {reports.length > 0 && (
              <Section title="Reported by people using the app">
                <ReportList
                  parishId={parish.id}
                  reports={reports}
                  timesPath={`/parishes/${parish.id}/times`}
                  When={ParishTime}
                />
              </Section>
            )}

            <QueryState query={checksQuery.error ? failed : checksQuery}>
              {({ checks }) =>
                checks.length + reports.length === 0 ? (
                  <EmptyState title="Nothing to check">
                    A holy day without its times, or a series about to end, will show here.
                  </EmptyState>
                ) : (
                  checks.map((check) => <CheckEntry key={keyOfCheck(check)} check={check} />)
                )
              }
            </QueryState>
          </>
        )}
      </QueryState>
    </Page>
  );
}
