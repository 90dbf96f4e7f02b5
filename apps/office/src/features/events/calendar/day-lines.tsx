import { Text, VisuallyHidden } from '@mantine/core';
import type { Occurrence } from '@parish/contract';
import { calendarDay, isHolyDay } from '@parish/liturgy/calendar';
import type { CalendarDay } from '@parish/liturgy/vocabulary';
import { light } from '@parish/presentation/palettes';
import { useGrant } from '../../../data/use-grant';
import { clockTime } from '../../../ui/dates';
import { CategoryMark } from '../category-mark';
import { categoryNames } from '../words';
import classes from './calendar.module.css';

const linesInDay = 3;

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
  const liturgicalDay = calendarDay(day, parish.calendarRegion, 'en');
  const title = liturgicalDay && feastNameOf(liturgicalDay);
  if (!title) return null;

  const [{ colour }] = liturgicalDay.celebrations;

  return (
    <Text
      size="xs"
      fw={600}
      mb={2}
      lineClamp={3}
      c={light.liturgical[colour].ink}
      title={title}
      className={classes.feast}
    >
      {title}
    </Text>
  );
}

/** Undefined for a weekday, a memorial and a Sunday in Ordinary Time. */
function feastNameOf(day: CalendarDay): string | undefined {
  const [{ title, rank }] = day.celebrations;

  // The Missal's names for these are too long for a cell.
  if (day.season === 'triduum' && day.weekday === 'thursday') return 'Holy Thursday';
  if (day.season === 'triduum' && day.weekday === 'friday') return 'Good Friday';

  const isFeast = ['easter triduum', 'solemnity', 'feast'].includes(rank) || isHolyDay(day);
  const isGreatSunday = day.weekday === 'sunday' && rank !== 'sunday';

  return isFeast || isGreatSunday ? title : undefined;
}

function Line({ day, occurrence }: { day: string; occurrence: Occurrence }) {
  const { title, category, start, allDay, localDate, cancelled } = occurrence;
  const briefTime = clockTime(start)
    .replace(/:00|\s|M/g, '')
    .toLowerCase();
  const hasTime = !allDay && localDate === day;
  const markSaysIt = hasTime && title === categoryNames[category];

  return (
    <div className={classes.line} title={title} data-cancelled={cancelled}>
      <CategoryMark category={category} />
      <Text
        size="xs"
        truncate
        className={classes.words}
        td={cancelled ? 'line-through' : undefined}
      >
        {hasTime && <b>{briefTime} </b>}
        {markSaysIt ? <VisuallyHidden>{title}</VisuallyHidden> : title}
        {cancelled && <VisuallyHidden>, cancelled</VisuallyHidden>}
      </Text>
    </div>
  );
}
