import { Group } from '@mantine/core';
import { guessCategory } from '@parish/contract';
import type { EventDraft } from '@parish/editing';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { SelectField, TextField } from '../../../ui/fields';
import { categoryOptions } from '../words';

export function TitleFields({ control }: { control: Control<EventDraft> }) {
  const { field: title } = useController({ control, name: 'title' });
  const { field: category } = useController({ control, name: 'category' });
  const [followsTitle, setFollowsTitle] = useState(title.value === '');

  function retitle(typed: string) {
    title.onChange(typed);
    if (followsTitle) category.onChange(guessCategory(typed));
  }

  function choose(chosen: string) {
    setFollowsTitle(false);
    category.onChange(chosen);
  }

  return (
    <Group align="start">
      <TextField
        control={control}
        name="title"
        label="Title"
        flex="1 1 16rem"
        onChange={({ target }) => retitle(target.value)}
      />
      <SelectField
        control={control}
        name="category"
        label="Kind"
        data={categoryOptions}
        onChange={({ target }) => choose(target.value)}
      />
    </Group>
  );
}
