import { List, Stack, Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import type { GroupAddition } from '@parish/contract/office';
import { formatCount } from '../../../ui/numbers';
import { toast } from '../../../ui/toast';
import { contactCount, nameOf } from '../words';

/** A toast, unless someone was left out. That needs a dialog, which stays until it is read. */
export function reportAddition(outcome: GroupAddition, groupName: string): void {
  const { added, alreadyIn, leftCount, left } = outcome;
  const already =
    alreadyIn > 0 ? ` It already had ${formatCount(alreadyIn)} of those selected.` : '';
  const summary = `Added ${contactCount(added)} to ${groupName}.${already}`;

  if (leftCount === 0) {
    toast(summary);
    return;
  }

  modals.open({
    title: `${contactCount(leftCount)} not added`,
    children: (
      <Stack gap="sm">
        <Text>
          They left {groupName} themselves, so only they can rejoin it. They can now do so without
          approval.
        </Text>
        <List fw={600}>
          {left.map((contact) => (
            <List.Item key={contact.id}>{nameOf(contact)}</List.Item>
          ))}
          {leftCount > left.length && (
            <List.Item>and {formatCount(leftCount - left.length)} more</List.Item>
          )}
        </List>
        <Text>{summary}</Text>
      </Stack>
    ),
  });
}
