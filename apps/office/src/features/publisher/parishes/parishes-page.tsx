import { Button, NativeSelect } from '@mantine/core';
import { OverviewView } from '@parish/contract/office';
import { Link } from 'react-router';
import { useServices } from '../../../data/services';
import { EmptyState } from '../../../ui/empty-state';
import { Page } from '../../../ui/page';
import { PagedList } from '../../../ui/paged-list';
import { OverviewTable } from './overview-table';
import { useOverviewView } from './use-overview-view';

const staffChoices = [
  { value: 'any', label: 'All parishes' },
  { value: 'with', label: 'With staff' },
  { value: 'without', label: 'Without staff' },
];

export function ParishesPage() {
  const { api } = useServices();
  const { view, changeView } = useOverviewView();

  return (
    <Page
      title="Parishes"
      actions={
        <>
          <Button component={Link} to="import" variant="default">
            Import a directory
          </Button>
          <Button component={Link} to="import-times" variant="default">
            Import times
          </Button>
          <Button component={Link} to="new">
            Add a parish
          </Button>
        </>
      }
    >
      <PagedList
        queryKey={['publisher', 'parishes', view.staff, view.sort, view.order]}
        load={(query) => api.listDirectory({ ...query, ...view })}
        searchLabel="Search by name, city or ZIP"
        noun={{ one: 'parish', many: 'parishes' }}
        filter={
          <NativeSelect
            label="Show"
            data={staffChoices}
            value={view.staff}
            onChange={({ currentTarget }) =>
              changeView({ staff: OverviewView.shape.staff.parse(currentTarget.value) })
            }
          />
        }
        empty={
          view.staff === 'any' && (
            <EmptyState title="No parishes yet">
              Add one, or import a whole directory from a spreadsheet.
            </EmptyState>
          )
        }
      >
        {({ parishes }) => <OverviewTable parishes={parishes} />}
      </PagedList>
    </Page>
  );
}
