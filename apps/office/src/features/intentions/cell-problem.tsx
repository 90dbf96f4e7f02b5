import { Button, Group } from '@mantine/core';
import { limits, type Occurrence } from '@parish/contract';
import { isClash } from '@parish/editing';
import { ErrorText } from '../../ui/error-text';
import type { CellEdit, Cells } from './use-cells';

interface Props {
  /** As it now stands, which may be newer than the edit's. */
  mass: Occurrence;
  edit: CellEdit;
  cells: Cells;
}

/** Why a cell is not saved, and what can be done about it. */
export function CellProblem({ mass, edit: { text, error }, cells }: Props) {
  const theirs = mass.intention;

  function saveOverTheirs(chosen: string) {
    cells.discard(mass);
    cells.type(mass, chosen);
    cells.save(mass);
  }

  if (text.length > limits.intentionLength) {
    return (
      <ErrorText
        error={`Shorten this to ${limits.intentionLength} characters. It has ${text.length}.`}
      />
    );
  }

  if (!isClash(error)) {
    return (
      <Group gap="xs">
        <ErrorText error={error} />
        <Choice label="Try again" onClick={() => cells.save(mass)} />
      </Group>
    );
  }

  return (
    <>
      <ErrorText
        error={
          theirs
            ? `A colleague has just written “${theirs}”.`
            : 'A colleague has just cleared this.'
        }
      />
      <Group gap="xs" mt={4}>
        <Choice label="Keep theirs" onClick={() => cells.discard(mass)} />
        <Choice label="Use mine" onClick={() => saveOverTheirs(text)} />
        {theirs && text && (
          <Choice label="Keep both" onClick={() => saveOverTheirs(`${theirs}; ${text}`)} />
        )}
      </Group>
    </>
  );
}

function Choice({ label, onClick }: { label: string; onClick: () => void }) {
  return (
    <Button variant="default" size="compact-sm" onClick={onClick}>
      {label}
    </Button>
  );
}
