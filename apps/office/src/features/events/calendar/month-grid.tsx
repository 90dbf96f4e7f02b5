import { VisuallyHidden } from '@mantine/core';
import { runningOn, type Occurrence } from '@parish/contract';
import { addDays, addMonths, monthOf, sundayOnOrBefore, weeksOfMonth } from '@parish/liturgy/dates';
import { useRef, type KeyboardEvent } from 'react';
import { flushSync } from 'react-dom';
import { useParishToday } from '../../../data/use-parish-today';
import { dayName, monthName, weekdayName } from '../../../ui/dates';
import { CategoryKey } from '../category-mark';
import classes from './calendar.module.css';
import { DayLines } from './day-lines';
import { useFeasts } from './use-feasts';

interface Props {
  date: string;
  occurrences: Occurrence[];
  onChoose: (date: string) => void;
}

const moves: Partial<Record<string, (date: string) => string>> = {
  ArrowLeft: (date) => addDays(date, -1),
  ArrowRight: (date) => addDays(date, 1),
  ArrowUp: (date) => addDays(date, -7),
  ArrowDown: (date) => addDays(date, 7),
  Home: sundayOnOrBefore,
  End: (date) => addDays(sundayOnOrBefore(date), 6),
  PageUp: (date) => `${addMonths(monthOf(date), -1)}-01`,
  PageDown: (date) => `${addMonths(monthOf(date), 1)}-01`,
};

/** The whole month is one stop for the Tab key, and the next is the chosen day's first event. */
export function MonthGrid({ date, occurrences, onChoose }: Props) {
  const today = useParishToday();
  const chosenCell = useRef<HTMLTableCellElement>(null);
  const weeks = weeksOfMonth(monthOf(date));
  const feasts = useFeasts(monthOf(date));

  function moveByKey(event: KeyboardEvent) {
    const move = moves[event.key];
    if (!move || event.altKey || event.ctrlKey || event.metaKey) return;

    event.preventDefault();
    flushSync(() => onChoose(move(date)));
    chosenCell.current?.focus();
  }

  function cellOf(day: string) {
    const onDay = runningOn(day, occurrences);
    const feast = feasts.find((each) => each.date === day);

    return (
      <td
        key={day}
        ref={day === date ? chosenCell : undefined}
        role="gridcell"
        tabIndex={day === date ? 0 : -1}
        aria-selected={day === date}
        aria-current={day === today ? 'date' : undefined}
        data-outside={monthOf(day) !== monthOf(date)}
        className={classes.day}
        onClick={() => onChoose(day)}
        onKeyDown={moveByKey}
      >
        <VisuallyHidden>{dayName(day)}</VisuallyHidden>
        <span aria-hidden className={classes.number}>
          {Number(day.slice(8))}
        </span>
        <DayLines day={day} feast={feast} occurrences={onDay} />
      </td>
    );
  }

  return (
    <>
      <table role="grid" aria-label={monthName(date)} className={classes.grid}>
        <thead>
          <tr>
            {weeks[0]?.map((day) => (
              <th key={day} scope="col" className="rubric">
                {weekdayName(day)}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {weeks.map((week) => (
            <tr key={week[0]}>{week.map(cellOf)}</tr>
          ))}
        </tbody>
      </table>
      <CategoryKey />
    </>
  );
}
