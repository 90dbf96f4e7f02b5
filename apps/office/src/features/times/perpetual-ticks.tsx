import { Checkbox, Group, TextInput } from '@mantine/core';
import { limits, weekdays, type Parish } from '@parish/contract';
import { isPerpetual, newRow, withEntry, type DraftRow } from './draft';
import { OutcomeBadge } from './entry-marks';

interface Props {
  parish: Parish;
  rows: DraftRow[];
  onChange: (rows: DraftRow[]) => void;
}

/** A tick for Perpetual Adoration at each of the parish's churches. */
export function PerpetualTicks({ parish, rows, onChange }: Props) {
  const churches = [{ id: null, name: parish.name }, ...parish.churches];
  const rowsAt = (id: string | null) =>
    rows.filter((row) => isPerpetual(row) && row.churchId === id);

  function tick(churchId: string | null, isTicked: boolean) {
    const own = rowsAt(churchId);

    if (own.length === 0) onChange([...rows, perpetualRow(churchId)]);
    else onChange(rows.map((row) => (own.includes(row) ? { ...row, isRemoved: !isTicked } : row)));
  }

  return churches.map(({ id, name }) => {
    const row = rowsAt(id).find(({ isRemoved }) => !isRemoved);
    const label = churches.length > 1 ? `Perpetual Adoration at ${name}` : 'Perpetual Adoration';

    return (
      <Group key={id} gap="sm" mih="2.25rem">
        <Checkbox
          label={label}
          checked={row !== undefined}
          onChange={({ target }) => tick(id, target.checked)}
        />
        {row && (
          <TextInput
            size="sm"
            aria-label={`Room or place of ${label}`}
            placeholder="Room or place"
            maxLength={limits.titleLength}
            value={row.location ?? ''}
            onChange={({ target }) => onChange(withEntry(rows, { ...row, location: target.value }))}
          />
        )}
        <OutcomeBadge outcome={rowsAt(id)[0]?.outcome} />
      </Group>
    );
  });
}

function perpetualRow(churchId: string | null): DraftRow {
  const wholeWeek = { weekdays: [...weekdays], start: '00:00', end: '00:00' };

  return newRow({ ...wholeWeek, category: 'adoration', churchId });
}
