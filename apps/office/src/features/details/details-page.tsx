import { Text } from '@mantine/core';
import { parishFeedPath, parishPagePath } from '@parish/contract';
import { useGrant } from '../../data/use-grant';
import { Page } from '../../ui/page';
import { PublicLink } from '../../ui/public-link';
import { QueryState } from '../../ui/query-state';
import { Section } from '../../ui/section';
import { DetailsForm } from './details-form';
import { OtherChurches } from './other-churches';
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

function PublicLinks({ parishId }: { parishId: string }) {
  return (
    <Section title="Links to share">
      <Text>Both follow the times that you enter under Events, and neither needs the app.</Text>
      <PublicLink label="Public page" path={parishPagePath(parishId)} />
      <PublicLink label="Calendar feed" path={parishFeedPath(parishId)} />
    </Section>
  );
}
