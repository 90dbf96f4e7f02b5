import { Button } from '@mantine/core';
import { addressOf } from '@parish/presentation';
import { usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { Link, useParams } from 'react-router';
import { useServices } from '../../../data/services';
import { Page } from '../../../ui/page';
import { QueryState } from '../../../ui/query-state';
import { Section } from '../../../ui/section';
import { DetailsForm } from '../../details/details-form';
import { useParishDetails } from '../../details/use-parish-details';
import { ParishStaff } from '../../staff/parish-staff';
import { staffQuery } from '../../staff/use-staff';
import { AllowanceSection } from './allowance-section';
import { Closing } from './closing';

export function ParishPage() {
  const { api } = useServices();
  const { id = '' } = useParams();
  const details = useParishDetails(id);
  const entry = useQuery({
    queryKey: ['publisher', 'parish', id],
    queryFn: () => api.getDirectoryEntry(id),
  });
  usePrefetchQuery(staffQuery(api, id));

  return (
    <QueryState query={entry}>
      {(parish) => (
        <Page
          title={parish.name}
          description={addressOf(parish)}
          back={{ to: '..', label: 'Parishes' }}
          actions={
            <>
              {parish.staffCount === 0 && (
                <Button component={Link} to="times" variant="default">
                  Regular times
                </Button>
              )}
              <Closing parish={parish} />
            </>
          }
        >
          <ParishStaff parishId={id} />
          <Section title="Details">
            <QueryState query={details}>
              {(loaded) => <DetailsForm parish={loaded} forPublisher />}
            </QueryState>
          </Section>
          <AllowanceSection parishId={id} />
        </Page>
      )}
    </QueryState>
  );
}
