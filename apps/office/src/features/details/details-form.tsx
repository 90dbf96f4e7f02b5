import { Button, Group, SimpleGrid } from '@mantine/core';
import { ParishEdit, type PlaceQuery, type StaffParish } from '@parish/contract/office';
import type { z } from 'zod';
import { useServices } from '../../data/services';
import { ErrorText } from '../../ui/error-text';
import { NumberField, SelectField, TextField } from '../../ui/fields';
import { Form } from '../../ui/form';
import { toast } from '../../ui/toast';
import { useUnsavedWork } from '../../ui/unsaved-work';
import { useVersionedForm } from '../../ui/use-versioned-form';
import { AddressPrompt } from './address-prompt';
import { calendarChoices, timeZoneChoices } from './choices';
import { ColourField } from './colour-field';
import { confirmPlace } from './confirm-place';
import { emailField } from './email-prompt';
import { PositionHint } from './position-hint';

/** For the parish's admins and for the publisher. */
export function DetailsForm({ parish }: { parish: StaffParish }) {
  const { api, queryClient } = useServices();
  const { control, hasWork, isSaving, error, onSubmit } = useVersionedForm(ParishEdit, {
    initial: parish,
    save: async (edit) => {
      const place = placeToCheck(parish, edit);
      if (place && !(await confirmPlace(api, place))) return undefined;

      return api.editParish(parish.id, edit);
    },
    loadLatest: () => api.getParishDetails(parish.id),
    onSaved: () => {
      toast('Details saved');

      // The parish's name and time zone show on every page.
      return queryClient.invalidateQueries();
    },
  });
  useUnsavedWork(hasWork);

  return (
    <Form onSubmit={onSubmit}>
      <AddressPrompt parish={parish} />
      <TextField control={control} name="name" label="Name" />
      <TextField control={control} name="street" label="Street" />
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <TextField control={control} name="city" label="City" />
        <TextField control={control} name="region" label="State" />
        <TextField control={control} name="postalCode" label="ZIP" />
        <TextField control={control} name="phone" label="Phone" type="tel" />
        <TextField control={control} name="website" label="Website" inputMode="url" />
        <TextField control={control} name="givingUrl" label="Giving page" inputMode="url" />
      </SimpleGrid>
      <TextField control={control} name="email" {...emailField} />
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <SelectField
          control={control}
          name="timezone"
          label="Time zone"
          data={timeZoneChoices(parish.timezone)}
        />
        <SelectField
          control={control}
          name="calendarRegion"
          label="Liturgical calendar"
          data={calendarChoices}
        />
        <NumberField control={control} name="lat" label="Latitude" />
        <NumberField control={control} name="lng" label="Longitude" />
      </SimpleGrid>
      <PositionHint>
        {!parish.positionGiven && 'Until you enter them, they and the time zone follow the ZIP.'}
      </PositionHint>
      <ColourField control={control} />

      <ErrorText error={error} />
      <Group>
        <Button type="submit" loading={isSaving}>
          Save details
        </Button>
      </Group>
    </Form>
  );
}

/** Check the address only when it has changed, and only in the United States. */
function placeToCheck(
  parish: StaffParish,
  edit: z.output<typeof ParishEdit>,
): PlaceQuery | undefined {
  const { city, region, postalCode, lat, lng } = edit;
  const hasNewPosition = lat !== parish.lat || lng !== parish.lng;
  const hasChanged =
    hasNewPosition ||
    city !== parish.city ||
    region !== parish.region ||
    postalCode !== parish.postalCode;
  if (!hasChanged || edit.calendarRegion === 'general') return undefined;

  const willFollowZip = !parish.positionGiven && !hasNewPosition;
  return willFollowZip ? { city, region, postalCode } : edit;
}
