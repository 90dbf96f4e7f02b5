import { SimpleGrid } from '@mantine/core';
import { ChurchDetails } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { NumberField, TextField } from '../../ui/fields';
import { FormDialog } from '../../ui/form-dialog';
import { useSchemaForm } from '../../ui/use-schema-form';
import { PositionHint } from './position-hint';
import { refreshParishDetails } from './use-parish-details';

interface ChurchDialogProps {
  title: string;
  initial: Partial<ChurchDetails>;
  save: (details: ChurchDetails) => Promise<unknown>;
  onClose: () => void;
}

export function ChurchDialog({ title, initial, save, onClose }: ChurchDialogProps) {
  const { control, handleSubmit, formState } = useSchemaForm(ChurchDetails, initial);
  const saving = useMutation({ mutationFn: save, onSuccess: refreshParishDetails });

  return (
    <FormDialog
      title={title}
      hasWork={Object.keys(formState.dirtyFields).length > 0}
      isSaving={saving.isPending}
      error={saving.error}
      onSubmit={handleSubmit((details) => saving.mutate(details, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" data-autofocus />
      <TextField control={control} name="street" label="Street" />
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <TextField control={control} name="city" label="City" />
        <TextField control={control} name="region" label="State" />
        <TextField control={control} name="postalCode" label="ZIP" />
      </SimpleGrid>
      <SimpleGrid cols={2}>
        <NumberField control={control} name="lat" label="Latitude" />
        <NumberField control={control} name="lng" label="Longitude" />
      </SimpleGrid>
      <PositionHint />
    </FormDialog>
  );
}
