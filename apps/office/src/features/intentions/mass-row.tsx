import { Badge, Text } from '@mantine/core';
import type { Occurrence } from '@parish/contract';
import { startLabel } from '@parish/presentation';
import type { ClipboardEvent, KeyboardEvent, ReactNode, Ref } from 'react';
import { GrowingTextarea } from '../../ui/growing-textarea';
import { CellProblem } from './cell-problem';
import classes from './grid.module.css';
import type { Cells } from './use-cells';
import { massDetails, massName } from './words';

interface Props {
  mass: Occurrence;
  cells: Cells;
  ref: Ref<HTMLTextAreaElement>;
  autoFocus: boolean;
  onStep: (step: number) => void;
  onPasteLines: (lines: string[]) => void;
}

const statusWords = { typing: '', saving: 'Saving…', failed: 'Not saved' };

export function MassRow({ mass, cells, ref, autoFocus, onStep, onPasteLines }: Props) {
  const edit = cells.editOf(mass);
  const hasFailed = edit?.status === 'failed';

  function onKeyDown(event: KeyboardEvent) {
    // An input method, as for Korean, uses these keys to choose a word.
    if (event.nativeEvent.isComposing) return;
    if (event.key === 'Escape' && edit?.status === 'typing') cells.discard(mass);

    const step = stepOf(event);
    if (step === 0) return;

    event.preventDefault();
    cells.save(mass);
    onStep(step);
  }

  function onPaste(event: ClipboardEvent) {
    const lines = event.clipboardData.getData('text').trimEnd().split(/\r?\n/);
    if (lines.length === 1) return;

    event.preventDefault();
    onPasteLines(lines);
  }

  return (
    <div className={classes.row}>
      <div className={classes.mass}>
        <Text fw={600}>{startLabel(mass, 'en')}</Text>
        <Text size="sm" c="dimmed">
          {massDetails(mass)}
        </Text>
        {mass.unconfirmed && <Badge>Not confirmed</Badge>}
      </div>
      <div>
        <GrowingTextarea
          ref={ref}
          minRows={1}
          aria-label={massName(mass)}
          autoFocus={autoFocus}
          spellCheck={false}
          value={cells.textOf(mass)}
          error={hasFailed}
          onChange={({ target }) => cells.type(mass, target.value)}
          onFocus={({ target }) =>
            target.setSelectionRange(target.value.length, target.value.length)
          }
          onBlur={() => edit?.status === 'typing' && cells.save(mass)}
          onKeyDown={onKeyDown}
          onPaste={onPaste}
        />
        {hasFailed && <CellProblem mass={mass} edit={edit} cells={cells} />}
      </div>
      <span aria-live="polite" className={classes.status} data-failed={hasFailed}>
        {edit ? statusWords[edit.status] : cells.isJustSaved(mass) && 'Saved'}
      </span>
    </div>
  );
}

function stepOf({ key, shiftKey }: KeyboardEvent): number {
  if (key === 'Enter') return shiftKey ? -1 : 1;
  if (key === 'ArrowDown' && !shiftKey) return 1;
  if (key === 'ArrowUp' && !shiftKey) return -1;

  return 0;
}

/** A Mass that is cancelled or gone, in which nothing can be typed. */
export function ClosedRow({
  time,
  details,
  children,
}: {
  time: string;
  details: string;
  children: ReactNode;
}) {
  return (
    <div className={classes.row}>
      <div className={classes.mass}>
        <Text fw={600} c="dimmed" td="line-through">
          {time}
        </Text>
        <Text size="sm" c="dimmed">
          {details}
        </Text>
      </div>
      <Text component="div" c="dimmed" className={classes.closed}>
        {children}
      </Text>
    </div>
  );
}
