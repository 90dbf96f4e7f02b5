import { Button, Group, Stack, Switch, Text, Title } from '@mantine/core';
import type { Parish } from '@parish/contract';
import type { SheetDay, SheetEditor } from '@parish/editing';
import { clockTime, dayName } from '../../../ui/dates';
import { AddTimes } from './add-times';
import classes from './sheet.module.css';
import { TimeRow } from './time-row';

interface Props {
  editor: SheetEditor;
  day: SheetDay;
  parish: Parish;
}

export function DaySection({ editor, day, parish }: Props) {
  const { date, name, closed, isEve, rows } = day;
  const regularTimes = rows.filter(({ origin, isOn }) => origin === 'regular' && isOn);

  return (
    <section aria-label={dayName(date)} className={classes.day}>
      <Stack gap="sm" align="start" className={classes.heading}>
        <div>
          <Title order={2} className="rubric">
            {dayName(date)}
          </Title>
          <Text ff="heading" fz="lg" fw={600} lh={1.35}>
            {isEve ? 'The evening before' : name}
          </Text>
        </div>
        {!isEve && (
          <Switch
            label="Closed all day"
            checked={closed}
            onChange={({ target }) => editor.setClosed(date, target.checked)}
          />
        )}
        {regularTimes.length > 1 && (
          <Button
            variant="default"
            size="compact-sm"
            onClick={() => editor.setOn(day, regularTimes, false)}
          >
            Cancel the regular times
          </Button>
        )}
      </Stack>

      <Stack gap="sm" className={classes.times}>
        {rows.length === 0 && <Text c="dimmed">Nothing is scheduled yet.</Text>}
        {rows.length > 0 && (
          <ul className={classes.rows}>
            {rows.map((row) => (
              <TimeRow key={row.key} editor={editor} day={day} row={row} parish={parish} />
            ))}
          </ul>
        )}
        {editor.removedFrom(day).map(({ id, start, title }) => (
          <Group key={id} gap="xs">
            <Text size="sm" c="dimmed">
              Saving deletes {title} at {clockTime(start)}.
            </Text>
            <Button variant="subtle" size="compact-sm" onClick={() => editor.setRemoved(id, false)}>
              Put it back
            </Button>
          </Group>
        ))}
        <AddTimes editor={editor} day={day} />
      </Stack>
    </section>
  );
}
