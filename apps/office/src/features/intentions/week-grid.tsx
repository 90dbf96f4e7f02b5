import { Text, Title } from '@mantine/core';
import { type Intention, massKeyOf, type Occurrence } from '@parish/contract';
import type { IntentionWeek } from '@parish/contract/office';
import { dotted } from '@parish/presentation';
import { useRef } from 'react';
import { useParishToday } from '../../data/use-parish-today';
import { clockTime, shortDay } from '../../ui/dates';
import classes from './grid.module.css';
import { ClosedRow, MassRow } from './mass-row';
import { RemoveButton } from './remove-button';
import type { Cells } from './use-cells';
import { massDetails } from './words';

/** Picks the cell that has the focus when a week opens. */
export type FocusChoice = (masses: Occurrence[]) => Occurrence | undefined;

interface Props {
  week: IntentionWeek;
  cells: Cells;
  focus?: FocusChoice;
  /** Called for a step past the week's first or last Mass. */
  onLeave: (step: number) => void;
  onPaste: (lines: string[], masses: Occurrence[]) => void;
}

export function openMassesOf({ days }: IntentionWeek): Occurrence[] {
  return days.flatMap(({ masses }) => masses).filter(({ cancelled }) => !cancelled);
}

export function WeekGrid({ week, cells, focus, onLeave, onPaste }: Props) {
  const today = useParishToday();
  const fields = useRef(new Map<string, HTMLTextAreaElement | null>());
  const open = openMassesOf(week);
  const focused = focus?.(open);

  function stepFrom(mass: Occurrence, step: number) {
    const next = open[open.indexOf(mass) + step];

    if (next) fields.current.get(massKeyOf(next))?.focus();
    else onLeave(step);
  }

  return (
    <div className={classes.week}>
      {week.days.map(({ date, celebration, masses, withoutMass }) => (
        <div key={date} className={classes.day} data-today={date === today}>
          <div className={classes.date}>
            <Title order={3} fz="md">
              {shortDay(date)}
            </Title>
            <Text size="xs" c="dimmed">
              {celebration}
            </Text>
          </div>
          <div>
            {masses.map((mass) =>
              mass.cancelled ? (
                <ClosedRow
                  key={massKeyOf(mass)}
                  time={clockTime(mass.start)}
                  details={massDetails(mass)}
                >
                  Cancelled. {mass.intention && `“${mass.intention}” needs another Mass.`}
                </ClosedRow>
              ) : (
                <MassRow
                  key={massKeyOf(mass)}
                  ref={(field) => void fields.current.set(massKeyOf(mass), field)}
                  mass={mass}
                  cells={cells}
                  autoFocus={mass === focused}
                  onStep={(step) => stepFrom(mass, step)}
                  onPasteLines={(lines) => onPaste(lines, open.slice(open.indexOf(mass)))}
                />
              ),
            )}
            {withoutMass.map((intention) => (
              <RowWithoutMass key={intention.id} intention={intention} />
            ))}
            {masses.length + withoutMass.length === 0 && (
              <Text c="dimmed" py="xs">
                No Mass
              </Text>
            )}
          </div>
        </div>
      ))}
    </div>
  );
}

function RowWithoutMass({ intention }: { intention: Intention }) {
  const { start, title, churchName, text, waiting } = intention;

  return (
    <ClosedRow time={clockTime(start)} details={dotted(title, churchName)}>
      No longer in the calendar. “{text}” {waiting ? 'needs another Mass.' : 'was its intention.'}
      {!waiting && <RemoveButton intention={intention} />}
    </ClosedRow>
  );
}
