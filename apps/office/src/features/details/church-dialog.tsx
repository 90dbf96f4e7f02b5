import { SimpleGrid } from '@mantine/core';
import { ChurchEdit, type StaffChurch, type StaffParish } from '@parish/contract/office';
import { useServices } from '../../data/services';
import { NumberField, TextField } from '../../ui/fields';
import { FormDialog } from '../../ui/form-dialog';
import { useVersionedForm } from '../../ui/use-versioned-form';
import { PositionHint } from './position-hint';
import { refreshParishDetails } from './use-parish-details';

interface ChurchDialogProps {
  parish: StaffParish;
  church?: StaffChurch;
  onClose: () => void;
}

const blank = { name: '', street: '', postalCode: '', lat: null, lng: null, version: 0 };

/** Edits the church or, without one, adds one. */
export function ChurchDialog({ parish, church, onClose }: ChurchDialogProps) {
  const { api, queryClient } = useServices();
  const { control, ...form } = useVersionedForm(ChurchEdit, {
    initial: church ?? { ...blank, city: parish.city, region: parish.region },
    save: (edit) => (church ? api.editChurch(church.id, edit) : api.addChurch(parish.id, edit)),
    loadLatest: async () => {
      const { churches } = await api.getParishDetails(parish.id);
      return churches.find(({ id }) => id === church?.id);
    },
    onSaved: async () => {
      await refreshParishDetails(queryClient);
      onClose();
    },
  });

  return (
    <FormDialog title={church ? 'Edit the church' : 'Add a church'} {...form} onClose={onClose}>
      <TextField control={control} name="name" label="Name" data-autofocus />
      <TextField control={control} name="street" label="Street" />
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <TextField control={control} name="city" label="City" />
        <TextField control={control} name="region" label="State" />
        <TextField control={control} name="postalCode" label="ZIP" />
      </SimpleGrid>
      <SimpleGrid cols={2}>
        <NumberField control={control} name="lat" label="Latitude" placeholder="Optional" />
        <NumberField control={control} name="lng" label="Longitude" placeholder="Optional" />
      </SimpleGrid>
      <PositionHint>Without them, distances are measured to the middle of its ZIP.</PositionHint>
    </FormDialog>
  );
}
