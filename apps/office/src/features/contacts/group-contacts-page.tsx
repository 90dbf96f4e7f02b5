import { useParams } from 'react-router';
import { NotFoundPage } from '../../ui/error-pages';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { useGroups } from '../groups/use-groups';
import { ContactList } from './list/contact-list';

export function GroupContactsPage() {
  const { groupId } = useParams();

  return (
    <QueryState query={useGroups()}>
      {(groups) => {
        const group = groups.find(({ id }) => id === groupId);
        if (!group) return <NotFoundPage />;

        return (
          <Page
            title="Choose from contacts"
            description={`Tick those to put in ${group.name}, or to take out of it. They get its email until they choose otherwise.`}
            back={{ to: '..', label: group.name }}
          >
            <ContactList targetGroup={group} />
          </Page>
        );
      }}
    </QueryState>
  );
}
