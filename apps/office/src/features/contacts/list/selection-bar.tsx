import { Button, Group, NativeSelect, Text } from '@mantine/core';
import type { StaffGroup } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../data/services';
import { confirm } from '../../../ui/confirm';
import { ErrorText } from '../../../ui/error-text';
import { formatCount } from '../../../ui/numbers';
import { StickyBar } from '../../../ui/sticky-bar';
import { toast } from '../../../ui/toast';
import { refreshContacts } from '../refresh-contacts';
import { contactCount } from '../words';
import { reportAddition } from './report-addition';
import type { FoundContacts, Selection } from './use-selection';

interface SelectionBarProps {
  selection: Selection;
  found: FoundContacts;
  groups: StaffGroup[];
}

export function SelectionBar({ selection, found, groups }: SelectionBarProps) {
  const [groupId, setGroupId] = useState('');
  const group = groups.length === 1 ? groups[0] : groups.find(({ id }) => id === groupId);
  const choices = groups.map(({ id, name }) => ({ value: id, label: name }));
  const prompt = groups.length > 0 ? 'Choose a group' : 'No groups yet';

  return (
    <StickyBar>
      <Group gap="xs">
        <Group gap="xs" mr="auto">
          <Text role="status" fw={600}>
            {formatCount(selection.count)} selected
          </Text>
          {!selection.isAll && found.total > found.contacts.length && (
            <Button variant="subtle" size="compact-md" onClick={selection.selectAll}>
              Select all {formatCount(found.total)}
            </Button>
          )}
          <Button variant="subtle" size="compact-md" onClick={selection.clear}>
            Clear
          </Button>
        </Group>
        <NativeSelect
          aria-label="Group"
          w={{ base: '100%', sm: '14rem' }}
          data={[{ value: '', label: prompt, disabled: true }, ...choices]}
          value={group?.id ?? ''}
          onChange={(event) => setGroupId(event.currentTarget.value)}
        />
        {group && <GroupButtons group={group} selection={selection} />}
      </Group>
    </StickyBar>
  );
}

function GroupButtons({ group, selection }: { group: StaffGroup; selection: Selection }) {
  const { api, queryClient } = useServices();

  async function finish() {
    await refreshContacts(queryClient);
    selection.clear();
  }

  const addition = useMutation({
    mutationFn: () => api.addContactsToGroup(group.id, selection.request),
    onSuccess: async (outcome) => {
      await finish();
      reportAddition(outcome, group.name);
    },
  });
  const removal = useMutation({
    mutationFn: () => api.removeContactsFromGroup(group.id, selection.request),
    onSuccess: async ({ removed }) => {
      await finish();
      toast(`Took ${contactCount(removed)} out of ${group.name}`);
    },
  });

  async function add() {
    const question = {
      title: `Add all ${contactCount(selection.count)}?`,
      message: `They will get the messages of ${group.name}.`,
      confirmLabel: 'Add',
    };
    if (!selection.isAll || (await confirm(question))) addition.mutate();
  }

  async function takeOut() {
    const agreed = await confirm({
      title: `Take ${contactCount(selection.count)} out?`,
      message: `They will not get the messages of ${group.name}, and will need approval to rejoin it.`,
      confirmLabel: 'Take out',
    });
    if (agreed) removal.mutate();
  }

  return (
    <>
      <Button variant="default" loading={removal.isPending} onClick={() => void takeOut()}>
        Take out
      </Button>
      <Button loading={addition.isPending} onClick={() => void add()}>
        Add to group
      </Button>
      <ErrorText error={addition.error ?? removal.error} />
    </>
  );
}
