import { useGrant } from '../../data/use-grant';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { DetailsForm } from './details-form';
import { OtherChurches } from './other-churches';
import { PublicLinks } from './public-links';
import { useParishDetails } from './use-parish-details';

export function DetailsPage() {
  const query = useParishDetails(useGrant().parish.id);

  return (
    <Page
      title="Parish details"
      description="What people see when they find the parish. No directory import overwrites what you change here."
    >
      <QueryState query={query}>
        {(parish) => (
          <>
            <DetailsForm parish={parish} />
            <OtherChurches parish={parish} />
            <PublicLinks parishId={parish.id} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
