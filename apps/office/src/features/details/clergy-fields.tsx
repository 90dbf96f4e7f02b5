import { Button, Group, Stack } from '@mantine/core';
import { limits } from '@parish/contract';
import type { ParishEdit } from '@parish/contract/office';
import { useFieldArray, type Control } from 'react-hook-form';
import { TextField } from '../../ui/fields';

export function ClergyFields<Output>({
  control,
}: {
  control: Control<ParishEdit, unknown, Output>;
}) {
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'clergy' });

  return (
    <Stack>
      {fields.map(({ id }, index) => (
        <Group key={id} role="group" aria-label={`Priest or deacon ${index + 1}`} align="end">
          <TextField
            control={control}
            name={`clergy.${index}.name`}
            label="Title and name"
            placeholder="Rev. John Carroll"
            flex="3 1 12rem"
          />
          <TextField
            control={control}
            name={`clergy.${index}.role`}
            label="Role"
            placeholder="Pastor"
            flex="2 1 8rem"
          />
          <Button variant="subtle" disabled={index === 0} onClick={() => swap(index, index - 1)}>
            Move up
          </Button>
          <Button variant="subtle" onClick={() => remove(index)}>
            Remove
          </Button>
        </Group>
      ))}
      <Group>
        <Button
          variant="default"
          disabled={fields.length >= limits.clergyPerParish}
          onClick={() => append({ name: '', role: '' })}
        >
          Add a priest or deacon
        </Button>
      </Group>
    </Stack>
  );
}
