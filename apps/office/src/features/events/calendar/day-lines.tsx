import { Text, VisuallyHidden } from '@mantine/core';
import type { Occurrence } from '@parish/contract';
import { calendarDay } from '@parish/liturgy/calendar';
import { light } from '@parish/presentation/palettes';
import { useGrant } from '../../../data/use-grant';
import { clockTime } from '../../../ui/dates';
import { CategoryMark } from '../category-mark';
import classes from './calendar.module.css';

const linesInDay = 3;

const namedRanks = ['easter triduum', 'primary liturgical days', 'solemnity', 'feast'];

/** What a day of the month shows. On a full day, the usual times give way to the unusual ones. */
export function DayLines({ day, occurrences }: { day: string; occurrences: Occurrence[] }) {
  const isUsual = ({ routine, cancelled }: Occurrence) => routine && !cancelled;
  const unusualFirst = occurrences.toSorted((a, b) => Number(isUsual(a)) - Number(isUsual(b)));
  const hidden = unusualFirst.slice(linesInDay);
  const shown = occurrences.filter((each) => !hidden.includes(each));

  return (
    <>
      <Feast day={day} />
      {shown.map((each) => (
        <Line key={each.eventId + each.originalStart} day={day} occurrence={each} />
      ))}
      {hidden.length > 0 && (
        <Text size="xs" c="dimmed">
          {hidden.length} more
        </Text>
      )}
    </>
  );
}

function Feast({ day }: { day: string }) {
  const { parish } = useGrant();
  const celebration = calendarDay(day, parish.calendarRegion, 'en')?.celebrations[0];
  if (!celebration || !namedRanks.includes(celebration.rank)) return null;

  const { title, colour } = celebration;

  return (
    <Text
      size="xs"
      fw={600}
      mb={2}
      lineClamp={2}
      c={light.liturgical[colour].ink}
      title={title}
      className={classes.feast}
    >
      {title}
    </Text>
  );
}

function Line({ day, occurrence }: { day: string; occurrence: Occurrence }) {
  const { title, category, start, allDay, localDate, cancelled } = occurrence;
  const briefTime = clockTime(start)
    .replace(/:00|\s|M/g, '')
    .toLowerCase();

  return (
    <div className={classes.line} title={title}>
      <CategoryMark category={category} />
      <Text size="xs" truncate td={cancelled ? 'line-through' : undefined}>
        {!allDay && localDate === day && <b>{briefTime} </b>}
        <span className={classes.title}>{title}</span>
        {cancelled && <VisuallyHidden>, cancelled</VisuallyHidden>}
      </Text>
    </div>
  );
}
