import { Group } from '@mantine/core';
import { eventCategories } from '@parish/contract';
import { useCategoryField, type EventDraft } from '@parish/editing';
import { useController, type Control } from 'react-hook-form';
import { TextField } from '../../../ui/fields';
import { categoryNames } from '../words';
import { ChooseOne } from './choices';

export function TitleFields({ control }: { control: Control<EventDraft> }) {
  const { field: title } = useController({ control, name: 'title' });
  const { category, followTitle, choose } = useCategoryField(control);

  function retitle(typed: string) {
    title.onChange(typed);
    followTitle(typed);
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
      <ChooseOne
        label="Kind"
        options={eventCategories}
        nameOf={(each) => categoryNames[each]}
        chosen={category}
        onChange={choose}
      />
    </Group>
  );
}
