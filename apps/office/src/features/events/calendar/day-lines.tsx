import { Text, VisuallyHidden } from '@mantine/core';
import type { Occurrence } from '@parish/contract';
import type { FeastDay } from '@parish/contract/office';
import { light } from '@parish/presentation/palettes';
import { clockTime } from '../../../ui/dates';
import { CategoryMark } from '../category-mark';
import { categoryNames } from '../words';
import classes from './calendar.module.css';

const linesInDay = 3;

interface Props {
  day: string;
  feast: FeastDay | undefined;
  occurrences: Occurrence[];
}

/** What a day of the month shows. On a full day, the usual times give way to the unusual ones. */
export function DayLines({ day, feast, occurrences }: Props) {
  const isUsual = ({ routine, cancelled }: Occurrence) => routine && !cancelled;
  const unusualFirst = occurrences.toSorted((a, b) => Number(isUsual(a)) - Number(isUsual(b)));
  const hidden = unusualFirst.slice(linesInDay);
  const shown = occurrences.filter((each) => !hidden.includes(each));

  return (
    <>
      {feast && <Feast {...feast} />}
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

function Feast({ title, colour }: FeastDay) {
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
