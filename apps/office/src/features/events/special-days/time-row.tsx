import { ActionIcon, Badge, Checkbox, Group, Text } from '@mantine/core';
import type { Parish } from '@parish/contract';
import {
  isCancelledOn,
  isFitTitle,
  type SheetDay,
  type SheetEditor,
  type SheetRow,
} from '@parish/editing';
import { dotted } from '@parish/presentation';
import { useState } from 'react';
import { IoClose, IoCreateOutline } from 'react-icons/io5';
import { clockTime, shortDate } from '../../../ui/dates';
import { categoryNames } from '../words';
import { rowDetails } from './row-details';
import classes from './sheet.module.css';
import { TimeFields } from './time-fields';

interface Props {
  editor: SheetEditor;
  day: SheetDay;
  row: SheetRow;
  parish: Parish;
}

export function TimeRow({ editor, day, row, parish }: Props) {
  const { title, category, origin, isOn } = row;
  const [isEditing, setIsEditing] = useState(false);

  const withoutHour = row.allDay ? 'All day' : 'Continues';
  const hour = row.hasHour ? clockTime(row.start) : withoutHour;
  const name = `${hour} ${title}`;
  const details = dotted(
    origin === 'regular' && 'Regular time',
    !title.includes(categoryNames[category]) && categoryNames[category],
    endOf(row, day.date),
    ...rowDetails(row, parish),
  );

  return (
    <li aria-label={name} className={classes.row}>
      <label className={classes.time}>
        <Checkbox
          aria-label={name}
          mt={2}
          checked={isOn}
          onChange={({ target }) => editor.setOn(day, [row], target.checked)}
        />
        <Text span fw={600} className={classes.hour} data-off={!isOn || undefined}>
          {hour}
        </Text>
        <span className={classes.title}>
          <span data-off={!isOn || undefined}>{title}</span>
          <Text span display="block" size="sm" c="dimmed">
            {details}
          </Text>
        </span>
      </label>

      <Group gap="sm" className={classes.controls}>
        {!isOn && (
          <Badge>{isCancelledOn(editor.sheet, row) ? 'Cancelled' : 'To be cancelled'}</Badge>
        )}
        {row.mayCountForFeast && (
          <Checkbox
            variant="outline"
            label="Counts for the feast"
            checked={row.countsForFeast}
            onChange={({ target }) => editor.edit(row, { countsForFeast: target.checked })}
          />
        )}
        {row.mayBePassionLiturgy && (
          <Checkbox
            variant="outline"
            label="Good Friday’s liturgy"
            checked={row.passionLiturgy}
            onChange={({ target }) => editor.edit(row, { passionLiturgy: target.checked })}
          />
        )}
        <div className={classes.buttons}>
          {origin === 'added' && (
            <>
              <ActionIcon
                variant={isEditing ? 'light' : 'subtle'}
                size="lg"
                aria-label={`Change ${name}`}
                aria-expanded={isEditing}
                onClick={() => setIsEditing(!isEditing)}
              >
                <IoCreateOutline size={20} />
              </ActionIcon>
              <ActionIcon
                variant="subtle"
                size="lg"
                aria-label={`Remove ${name}`}
                onClick={() => editor.setRemoved(row.key, true)}
              >
                <IoClose size={20} />
              </ActionIcon>
            </>
          )}
        </div>
      </Group>

      {(isEditing || !isFitTitle(title)) && (
        <div className={classes.fields} onFocus={() => setIsEditing(true)}>
          <TimeFields row={row} parish={parish} onChange={(edit) => editor.edit(row, edit)} />
        </div>
      )}
    </li>
  );
}

function endOf({ category, allDay, start, end }: SheetRow, date: string) {
  if (category === 'mass' || allDay || end === start) return undefined;

  const day = end.startsWith(date) ? '' : `${shortDate(end)}, `;

  return `until ${day}${clockTime(end)}`;
}
