import { Alert, Anchor } from '@mantine/core';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import { Link } from 'react-router';
import { dayName } from '../../../ui/dates';
import { useToday } from '../use-today';
import { useDevotionals } from './use-devotionals';

const daysWanted = 14;

/** Only an unbroken run from today counts: readers meet the first gap, whatever comes after it. */
export function Readiness() {
  const from = useToday();
  const to = addDays(from, daysWanted - 1);
  const { data: written } = useDevotionals({ from, to });
  if (!written) return null;

  const daysReady = datesBetween(from, to).findIndex(
    (day) => !written.some(({ date }) => date === day),
  );
  if (daysReady === -1)
    return <Alert role="status" color="green" title={`The next ${daysWanted} days are ready`} />;

  const firstGap = addDays(from, daysReady);

  return (
    <Alert color="yellow" title={`Fewer than ${daysWanted} days are ready`}>
      {daysReady === 0
        ? 'Today has no devotional. '
        : `They run out after ${dayName(addDays(firstGap, -1))}. `}
      On a day without one, readers get only a line of scripture and the day’s saint, if it has one.{' '}
      <Anchor component={Link} to={firstGap} inherit>
        Write the next one
      </Anchor>
    </Alert>
  );
}
