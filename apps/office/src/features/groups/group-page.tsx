import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { StaffGroup } from '@parish/contract';
import { Link, useParams } from 'react-router';
import { NotFoundPage } from '../../ui/error-pages';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { ShowMore } from '../../ui/show-more';
import { GroupDialog } from './group-dialog';
import { Roster } from './roster';
import { useGroupMembers, useGroups } from './use-groups';

export function GroupPage() {
  const { groupId = '' } = useParams();
  const query = useGroups();
  const members = useGroupMembers(groupId);

  return (
    <QueryState query={query}>
      {(groups) => {
        const group = groups.find(({ id }) => id === groupId);
        return group ? <GroupView group={group} members={members} /> : <NotFoundPage />;
      }}
    </QueryState>
  );
}

interface GroupViewProps {
  group: StaffGroup;
  members: ReturnType<typeof useGroupMembers>;
}

function GroupView({ group, members }: GroupViewProps) {
  const [isEditing, dialog] = useDisclosure();

  const actions = (
    <>
      <Button variant="default" onClick={dialog.open}>
        Edit
      </Button>
      {!group.archived && (
        <Button component={Link} to={`/parishes/${group.parishId}/messages/new?group=${group.id}`}>
          Write to the group
        </Button>
      )}
    </>
  );

  return (
    <Page
      title={group.name}
      description={
        group.archived ? 'This group is archived. Edit it to bring it back.' : group.description
      }
      back={{ to: '..', label: 'Groups' }}
      actions={actions}
    >
      <QueryState query={members}>
        {(people) => <Roster group={group} people={people} />}
      </QueryState>
      <ShowMore query={members} />
      {isEditing && <GroupDialog group={group} onClose={dialog.close} />}
    </Page>
  );
}
