import { keyOfCheck } from '@parish/contract';
import { EmptyState } from '../../ui/empty-state';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { CheckEntry } from './check-entry';
import { useChecks } from './use-checks';

export function ChecksPage() {
  const query = useChecks();

  return (
    <Page
      title="Schedule checks"
      description="Your next three weeks, held against the Church’s calendar."
    >
      <QueryState query={query}>
        {({ checks }) =>
          checks.length === 0 ? (
            <EmptyState title="Nothing to check">
              A holy day without its times, or a series about to end, will show here.
            </EmptyState>
          ) : (
            checks.map((check) => <CheckEntry key={keyOfCheck(check)} check={check} />)
          )
        }
      </QueryState>
    </Page>
  );
}
