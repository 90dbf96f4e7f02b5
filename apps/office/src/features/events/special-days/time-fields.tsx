import { NativeSelect, TextInput } from '@mantine/core';
import { AddedTime, limits, type Parish } from '@parish/contract';
import { endAt, isFitTitle, movedTo, type SheetRow, type TimeEdit } from '@parish/editing';
import { ClockInput } from '../editor/clock-input';
import { ChurchSelect, LanguageSelect } from '../editor/detail-selects';
import { categoryOptions } from '../words';

interface Props {
  row: SheetRow;
  parish: Parish;
  onChange: (edit: TimeEdit) => void;
}

export function TimeFields({ row, parish, onChange }: Props) {
  return (
    <>
      <TextInput
        label="Title"
        maxLength={limits.titleLength}
        value={row.title}
        error={!isFitTitle(row.title) && 'Give this time a title.'}
        onChange={({ target }) => onChange({ title: target.value })}
      />
      <ClockInput
        type="time"
        label="Starts"
        value={row.start.slice(11)}
        onChange={(clock) => onChange(movedTo(row, clock))}
      />
      <ClockInput
        type="time"
        label="Ends"
        value={row.end.slice(11)}
        onChange={(clock) => onChange({ end: endAt(row.start, clock) })}
      />
      <NativeSelect
        label="Kind"
        data={categoryOptions}
        value={row.category}
        onChange={({ target }) =>
          onChange({ category: AddedTime.shape.category.parse(target.value) })
        }
      />
      <LanguageSelect value={row.language} onChange={(language) => onChange({ language })} />
      <ChurchSelect
        parish={parish}
        value={row.churchId}
        onChange={(churchId) => onChange({ churchId })}
      />
    </>
  );
}
