import { Group, Input, NativeSelect } from '@mantine/core';
import { datesOfSeason, isWholeYear, seasonBetween, seasonChoices } from '@parish/contract';
import { addMonths, datesBetween, monthOf, monthRange } from '@parish/liturgy/dates';
import { describeSeason, formatWallTime } from '@parish/presentation';
import { ErrorText } from '../../../ui/error-text';

interface Props {
  season: string | null;
  onChange: (season: string | null) => void;
}

export function SeasonFields({ season, onChange }: Props) {
  const dates = season && datesOfSeason(season);
  const choices = seasonChoices(season).map((value) => ({
    value,
    label: describeSeason(value, 'en'),
  }));

  return (
    <>
      <NativeSelect
        label="Season"
        description="A season comes back every year. Choose one to set its dates."
        data={[{ value: '', label: 'All year' }, ...choices]}
        value={season ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
      />
      {dates && (
        <Group>
          <DayOfYear
            label="First day"
            date={dates.first}
            edge="from"
            onChange={(first) => onChange(seasonBetween(first, dates.last))}
          />
          <DayOfYear
            label="Last day"
            date={dates.last}
            edge="to"
            onChange={(last) => onChange(seasonBetween(dates.first, last))}
          />
        </Group>
      )}
      {season && isWholeYear(season) && <ErrorText error="A season must be shorter than a year." />}
    </>
  );
}

interface DayOfYearProps {
  label: string;
  date: string;
  /** The end of a month to which choosing that month goes. */
  edge: 'from' | 'to';
  onChange: (date: string) => void;
}

function DayOfYear({ label, date, edge, onChange }: DayOfYearProps) {
  const january = `${date.slice(0, 4)}-01`;
  const months = Array.from({ length: 12 }, (_, index) => addMonths(january, index));
  const { from, to } = monthRange(monthOf(date));

  return (
    <Input.Wrapper label={label} labelElement="div" size="md" flex="1 1 13rem">
      <Group gap="xs" wrap="nowrap">
        <NativeSelect
          flex={1}
          aria-label={`${label}: month`}
          data={months.map((value) => ({
            value,
            label: formatWallTime(`${value}-01`, 'monthName', 'en-US'),
          }))}
          value={monthOf(date)}
          onChange={({ target }) => onChange(monthRange(target.value)[edge])}
        />
        <NativeSelect
          aria-label={`${label}: date`}
          data={datesBetween(from, to).map((value, index) => ({ value, label: `${index + 1}` }))}
          value={date}
          onChange={({ target }) => onChange(target.value)}
        />
      </Group>
    </Input.Wrapper>
  );
}
