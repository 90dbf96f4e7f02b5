import { Badge, Button } from '@mantine/core';
import type { ImportOutcome } from '@parish/contract/office';

const unmentioned = { color: 'yellow', label: 'Not in the text' };

const badges = {
  added: { color: 'green', label: 'New' },
  updated: { color: 'green', label: 'Changed' },
  kept: unmentioned,
  removed: unmentioned,
};

export function OutcomeBadge({ outcome }: { outcome?: ImportOutcome }) {
  if (!outcome || outcome === 'unchanged') return null;

  return (
    <Badge color={badges[outcome].color} miw="fit-content">
      {badges[outcome].label}
    </Badge>
  );
}

interface RemoveButtonProps {
  /** Tells this button from the others for a screen reader. */
  subject: string;
  isRemoved: boolean;
  onChange: (isRemoved: boolean) => void;
}

export function RemoveButton({ subject, isRemoved, onChange }: RemoveButtonProps) {
  const action = isRemoved ? 'Put back' : 'Remove';

  return (
    <Button
      variant="subtle"
      w="7rem"
      px="xs"
      aria-label={`${action} ${subject}`}
      onClick={() => onChange(!isRemoved)}
    >
      {action}
    </Button>
  );
}
