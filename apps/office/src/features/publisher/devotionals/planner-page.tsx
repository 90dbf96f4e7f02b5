import {
  ActionIcon,
  Button,
  Group,
  Stack,
  Table,
  Text,
  Title,
  VisuallyHidden,
} from '@mantine/core';
import { LocalDate, type EditableDevotional } from '@parish/contract';
import { light as palette } from '@parish/presentation/palettes';
import { calendarDay } from '@parish/liturgy/calendar';
import { addMonths, monthOf, monthRange, weeksOfMonth } from '@parish/liturgy/dates';
import { IoCheckmark, IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { Link, useSearchParams } from 'react-router';
import { dayName, monthName } from '../../../ui/dates';
import { Page } from '../../../ui/page';
import { QueryState } from '../../../ui/query-state';
import { useToday } from '../use-today';
import classes from './planner.module.css';
import { Readiness } from './readiness';
import { useDevotionals } from './use-devotionals';

const weekdayNames = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export function PlannerPage() {
  const [address, setAddress] = useSearchParams();
  const today = useToday();
  const month = monthOf(LocalDate.catch(today).parse(`${address.get('month') ?? ''}-01`));
  const devotionals = useDevotionals(monthRange(month));

  return (
    <Page
      title="Devotionals"
      description="Choose a day to write from its celebration and scripture."
      actions={
        <Button component={Link} to="import">
          Import devotionals
        </Button>
      }
      wide
    >
      <Readiness />

      <Stack gap="xs">
        <Group gap="xs">
          <Title order={2} flex={1} aria-live="polite">
            {monthName(`${month}-01`)}
          </Title>
          <ActionIcon
            variant="default"
            size="xl"
            aria-label="Previous month"
            onClick={() => setAddress({ month: addMonths(month, -1) })}
          >
            <IoChevronBack />
          </ActionIcon>
          <ActionIcon
            variant="default"
            size="xl"
            aria-label="Next month"
            onClick={() => setAddress({ month: addMonths(month, 1) })}
          >
            <IoChevronForward />
          </ActionIcon>
        </Group>
        <QueryState query={devotionals}>
          {(written) => <Month month={month} written={written} />}
        </QueryState>
      </Stack>
    </Page>
  );
}

function Month({ month, written }: { month: string; written: EditableDevotional[] }) {
  const themes = new Map(written.map(({ date, en }) => [date, en.theme]));

  return (
    <Table.ScrollContainer type="native" minWidth="44rem">
      <table className={classes.month} aria-label={monthName(`${month}-01`)}>
        <thead>
          <tr>
            {weekdayNames.map((name) => (
              <th key={name} className="rubric">
                {name}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {weeksOfMonth(month).map((week) => (
            <tr key={week[0]}>
              {week.map((date) => (
                <td key={date}>
                  {monthOf(date) === month && <Day date={date} theme={themes.get(date)} />}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </Table.ScrollContainer>
  );
}

/** A written day is filled with its liturgical colour, so that the gaps stand out. */
function Day({ date, theme }: { date: string; theme: string | undefined }) {
  const today = useToday();
  const celebration = calendarDay(date, 'us', 'en')?.celebrations[0];
  if (!celebration) return null;

  const { ink, tint } = palette.liturgical[celebration.colour];

  return (
    <Link
      to={date}
      className={classes.day}
      style={{ background: theme && tint }}
      aria-current={date === today && 'date'}
    >
      <VisuallyHidden>
        {dayName(date)}, {theme ? 'written' : 'not written'}:
      </VisuallyHidden>
      <Group justify="space-between" c={ink} fw={600} aria-hidden>
        {Number(date.slice(8))}
        {theme && <IoCheckmark />}
      </Group>
      {theme ? (
        <Text ff="heading" fw={600} size="sm" lineClamp={3}>
          {theme}
        </Text>
      ) : (
        <Text c="dimmed" size="xs" lineClamp={3}>
          {celebration.title}
        </Text>
      )}
    </Link>
  );
}
