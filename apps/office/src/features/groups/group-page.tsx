import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { StaffGroup } from '@parish/contract';
import { Link, useParams } from 'react-router';
import { useGrant } from '../../data/use-grant';
import { NotFoundPage } from '../../ui/error-pages';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { ShowMore } from '../../ui/show-more';
import { GroupDialog } from './group-dialog';
import { Leaders } from './leaders';
import { Roster } from './roster';
import { useGroupMembers, useGroups, useLeaders } from './use-groups';

export function GroupPage() {
  const { groupId = '' } = useParams();
  const query = useGroups();
  const members = useGroupMembers(groupId);
  const leaders = useLeaders(groupId);

  return (
    <QueryState query={query}>
      {(groups) => {
        const group = groups.find(({ id }) => id === groupId);
        return group ? (
          <GroupView group={group} members={members} leaders={leaders} />
        ) : (
          <NotFoundPage />
        );
      }}
    </QueryState>
  );
}

interface GroupViewProps {
  group: StaffGroup;
  members: ReturnType<typeof useGroupMembers>;
  leaders: ReturnType<typeof useLeaders>;
}

function GroupView({ group, members, leaders }: GroupViewProps) {
  const { role } = useGrant();
  const isStaff = role !== 'leader';
  const [isEditing, dialog] = useDisclosure();

  const actions = (
    <>
      {isStaff && (
        <Button variant="default" onClick={dialog.open}>
          Edit
        </Button>
      )}
      {role === 'admin' && !group.archived && (
        <Button variant="default" component={Link} to="contacts">
          Choose from contacts
        </Button>
      )}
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
      {isStaff && (
        <QueryState query={leaders}>
          {(listed) => <Leaders group={group} leaders={listed} />}
        </QueryState>
      )}
      <QueryState query={members}>
        {(people) => <Roster group={group} people={people} />}
      </QueryState>
      <ShowMore query={members} />
      {isEditing && <GroupDialog group={group} onClose={dialog.close} />}
    </Page>
  );
}
