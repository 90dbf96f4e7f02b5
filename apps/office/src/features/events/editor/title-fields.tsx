import { Checkbox, Group } from '@mantine/core';
import { eventCategories } from '@parish/contract';
import { useCategoryField, useOccasionField, type EventDraft } from '@parish/editing';
import { useController, type Control } from 'react-hook-form';
import { TextField } from '../../../ui/fields';
import { categoryNames } from '../words';
import { ChooseOne } from './choices';

export function TitleFields({ control }: { control: Control<EventDraft> }) {
  const { field: title } = useController({ control, name: 'title' });
  const { category, followTitle, choose } = useCategoryField(control);
  const { isOccasion, setIsOccasion } = useOccasionField(control);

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
      <Checkbox
        size="md"
        w="100%"
        label="Funeral, wedding or quinceañera"
        description="Shown in the calendar, but never as a Mass time or in “near me”."
        checked={isOccasion}
        onChange={({ target }) => setIsOccasion(target.checked)}
      />
    </Group>
  );
}
