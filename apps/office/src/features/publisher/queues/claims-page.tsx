import { useServices } from '../../../data/services';
import { EmptyState } from '../../../ui/empty-state';
import { Page } from '../../../ui/page';
import { PagedList } from '../../../ui/paged-list';
import { ClaimCard } from './claim-card';

export function ClaimsPage() {
  const { api } = useServices();

  return (
    <Page
      title="Claims"
      description="Call the parish’s listed number, never the claimant’s own. Anyone can type a secretary’s name, so also ask whether the sign-in address is really theirs."
    >
      <PagedList
        queryKey={['publisher', 'claims']}
        load={api.listWaitingClaims}
        searchLabel="Search by parish, city or ZIP"
        noun={{ one: 'claim', many: 'claims' }}
        empty={
          <EmptyState title="No claims are waiting">
            Anyone who taps “I work here” in the app will show here.
          </EmptyState>
        }
      >
        {({ claims }) => claims.map((claim) => <ClaimCard key={claim.id} claim={claim} />)}
      </PagedList>
    </Page>
  );
}
