import { calendarDay, calendarRange } from '@parish/liturgy/calendar';
import { expect, test } from 'vitest';
import { calendarDifferences } from './calendar-differences';
import { referenceTable } from './reference-table';

const ourConventions = [
  {
    reason: 'We count Christmas Day and the days up to its Sunday as week 1.',
    what: 'christmas 1, not christmas 0',
  },
  {
    reason: 'We give Holy Thursday the season of its evening Mass.',
    id: 'thursday_of_the_lords_supper',
    what: 'triduum 0, not lent 6',
  },
  {
    reason: 'We give Holy Thursday the rank of its evening Mass.',
    id: 'thursday_of_the_lords_supper',
    what: 'rank 1.1, not 1.2',
  },
  {
    reason: 'Easter Sunday is in two seasons, and we show the one that it opens.',
    id: 'easter_sunday',
    what: 'easter 1, not triduum 1',
  },
];

const noRose = 'The table has no rose.';
const daytimeColour = "The table has the morning's colour. The day's only Mass is in white.";
const notYetInscribed = "The table gives today's saints to past years.";
const lacksUsDay = 'The table lacks this day of the US Missal.';

const gapsOfComputedTables = [
  { reason: noRose, id: 'advent_3_sunday', what: 'rose, not violet' },
  { reason: noRose, id: 'lent_4_sunday', what: 'rose, not violet' },
  { reason: daytimeColour, id: 'thursday_of_the_lords_supper', what: 'white, not violet' },
  { reason: daytimeColour, id: 'holy_saturday', what: 'white, not violet' },
  { reason: notYetInscribed, id: 'gregory_of_narek', what: 'only theirs', before: '2021' },
  { reason: notYetInscribed, id: 'hildegard', what: 'only theirs', before: '2021' },
  { reason: notYetInscribed, id: 'teresa_calcutta', what: 'only theirs', before: '2025' },
  { reason: notYetInscribed, id: 'newman', what: 'only theirs', before: '2026' },
  {
    reason: 'When two memorials become optional the Saturday is free, as the USCCB has it in 2026.',
    id: 'saturday_memorial_of_mary',
    what: 'only ours',
    month: '06',
  },
];

const gapsOfComputedUsTable = [
  { reason: lacksUsDay, id: 'day_of_prayer_for_the_unborn', what: 'white, not green' },
  { reason: lacksUsDay, id: 'independence_day', what: 'only ours' },
  { reason: lacksUsDay, id: 'thanksgiving_day', what: 'only ours' },
  {
    reason: 'The table lacks the white that the US allows for the dead.',
    id: 'commemoration_of_all_the_faithful_departed',
    what: 'white, not violet',
  },
];

const comparisons = [
  { table: 'calendar-us-usccb', region: 'us', known: ourConventions },
  { table: 'calendar-us-usccb', region: 'us-ascension-thursday', known: ourConventions },
  {
    table: 'calendar-general-roman',
    region: 'general',
    known: [...ourConventions, ...gapsOfComputedTables],
  },
  {
    table: 'calendar-us-computed',
    region: 'us',
    known: [...ourConventions, ...gapsOfComputedTables, ...gapsOfComputedUsTable],
  },
];

const provincesOfRegion = {
  us: 'other-provinces',
  'us-ascension-thursday': 'ascension-thursday-provinces',
};

function rowsOf(table, region) {
  return referenceTable(`reference/liturgy/${table}.csv`)
    .filter((row) => row.date >= calendarRange.first)
    .filter((row) => !row.region || row.region === provincesOfRegion[region]);
}

function explains({ what, id, before, month }, difference) {
  return (
    what === difference.what &&
    (!id || id === difference.id) &&
    (!before || difference.date < before) &&
    (!month || difference.date.slice(5, 7) === month)
  );
}

test.each(comparisons)(
  'every day of $table agrees with $region, or differs for a listed reason',
  ({ table, region, known }) => {
    const differences = calendarDifferences(rowsOf(table, region), region);

    const unexplained = differences.filter(
      (difference) => !known.some((entry) => explains(entry, difference)),
    );

    expect(unexplained).toEqual([]);
  },
);

test.each(comparisons)(
  'every reason listed for $table and $region is still needed',
  ({ table, region, known }) => {
    const differences = calendarDifferences(rowsOf(table, region), region);

    const unused = known.filter(
      (entry) => !differences.some((difference) => explains(entry, difference)),
    );

    expect(unused).toEqual([]);
  },
);

test.each(['us', 'us-ascension-thursday'])(
  "the days of obligation in %s are the USCCB's",
  (region) => {
    const days = rowsOf('calendar-us-usccb', region).filter((row) => row.order === '1');

    const ours = days.filter(({ date }) => calendarDay(date, region, 'en').obligation);

    expect(ours).toEqual(days.filter(({ obligation }) => ['yes', 'sunday'].includes(obligation)));
  },
);
