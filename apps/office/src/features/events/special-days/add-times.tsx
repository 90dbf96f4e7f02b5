import { Button, Group, TextInput } from '@mantine/core';
import { limits } from '@parish/contract';
import type { SheetDay, SheetEditor } from '@parish/editing';
import type { SyntheticEvent } from 'react';
import { IoAdd } from 'react-icons/io5';
import { clockTime, dayName } from '../../../ui/dates';

const unread = 'This could not be read. Begin each time with its hour and am or pm, as in “7pm”.';

export function AddTimes({ editor, day }: { editor: SheetEditor; day: SheetDay }) {
  const { text, isUnread } = editor.typedFor(day);
  const offers = editor.offersFor(day);

  function submit(event: SyntheticEvent) {
    event.preventDefault();
    editor.addTyped(day.date);
  }

  return (
    <>
      <Group component="form" align="start" gap="xs" wrap="nowrap" onSubmit={submit}>
        <TextInput
          flex={1}
          aria-label={`Add times on ${dayName(day.date)}`}
          placeholder="Add: 4pm, 6pm Spanish"
          autoComplete="off"
          maxLength={limits.descriptionLength}
          value={text}
          error={isUnread && unread}
          onChange={({ target }) => editor.type(day.date, target.value)}
        />
        <Button type="submit" variant="default">
          Add
        </Button>
      </Group>
      {offers.length > 0 && (
        <Group gap="xs">
          {offers.map((time, index) => (
            <Button
              key={index}
              variant="subtle"
              size="compact-sm"
              leftSection={<IoAdd aria-label="Add" />}
              onClick={() => editor.add(time)}
            >
              {clockTime(time.start)} {time.title}
            </Button>
          ))}
        </Group>
      )}
    </>
  );
}
