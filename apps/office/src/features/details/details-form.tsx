import { Accordion, Button, Group, SimpleGrid, Stack } from '@mantine/core';
import { ParishEdit, type PlaceQuery, type StaffParish } from '@parish/contract/office';
import { useState } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { useServices } from '../../data/services';
import { ErrorText } from '../../ui/error-text';
import { NumberField, SelectField, TextAreaField, TextField } from '../../ui/fields';
import { Form } from '../../ui/form';
import { Section } from '../../ui/section';
import { StickyBar } from '../../ui/sticky-bar';
import { toast } from '../../ui/toast';
import { useUnsavedWork } from '../../ui/unsaved-work';
import { useVersionedForm } from '../../ui/use-versioned-form';
import { AddressPrompt } from './address-prompt';
import { calendarChoices, timeZoneChoices } from './choices';
import { ClergyFields } from './clergy-fields';
import { ColourField } from './colour-field';
import { confirmPlace } from './confirm-place';
import { emailField } from './email-prompt';
import { PhotoField } from './photo-field';
import { PositionHint } from './position-hint';

interface DetailsFormProps {
  parish: StaffParish;
  /** The publisher corrects positions, and cannot upload a parish's pictures. */
  forPublisher?: boolean;
}

export function DetailsForm({ parish, forPublisher = false }: DetailsFormProps) {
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
        <TextField
          control={control}
          name="sickCallPhone"
          label="Number for sick calls"
          description="Reaches a priest at any hour. It is public."
          type="tel"
        />
        <TextField
          control={control}
          name="livestreamUrl"
          label="Livestream"
          description="Where people watch Mass online."
          inputMode="url"
        />
      </SimpleGrid>
      <TextAreaField
        control={control}
        name="officeHours"
        label="Office hours"
        placeholder="Monday–Friday 9:00 AM – 4:00 PM"
        minRows={2}
      />
      <SelectField
        control={control}
        name="timezone"
        label="Time zone"
        data={timeZoneChoices(parish.timezone)}
      />
      <ColourField control={control} />

      <Stack gap="xl" my="md">
        <Section title="Clergy">
          <ClergyFields control={control} />
        </Section>
        {!forPublisher && (
          <Section title="Photograph">
            <PhotoField control={control} parishId={parish.id} />
          </Section>
        )}
        <MapAndCalendar control={control} parish={parish} startsOpen={forPublisher} />
      </Stack>

      <StickyBar>
        <ErrorText error={error} />
        <Group>
          <Button type="submit" loading={isSaving}>
            Save details
          </Button>
        </Group>
      </StickyBar>
    </Form>
  );
}

interface MapAndCalendarProps<Output> {
  control: Control<ParishEdit, unknown, Output>;
  parish: StaffParish;
  startsOpen: boolean;
}

/** These follow from the address, so few parishes need them. A mistake in one keeps it in sight. */
function MapAndCalendar<Output>({ control, parish, startsOpen }: MapAndCalendarProps<Output>) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  const { errors } = useFormState({ control, name: ['lat', 'lng'] });
  const hasMistake = Boolean(errors.lat ?? errors.lng);

  return (
    <Accordion
      value={isOpen || hasMistake ? 'place' : null}
      onChange={(item) => setIsOpen(item !== null)}
    >
      <Accordion.Item value="place">
        <Accordion.Control>
          Wrong place on the map, or wrong day for the Ascension?
        </Accordion.Control>
        <Accordion.Panel>
          <Stack>
            <SimpleGrid cols={{ base: 1, sm: 2 }}>
              <NumberField control={control} name="lat" label="Latitude" />
              <NumberField control={control} name="lng" label="Longitude" />
            </SimpleGrid>
            <PositionHint>
              {!parish.positionGiven &&
                'Until you enter them, they and the time zone follow the ZIP.'}
            </PositionHint>
            <SelectField
              control={control}
              name="calendarRegion"
              label="Liturgical calendar"
              data={calendarChoices}
            />
          </Stack>
        </Accordion.Panel>
      </Accordion.Item>
    </Accordion>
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
