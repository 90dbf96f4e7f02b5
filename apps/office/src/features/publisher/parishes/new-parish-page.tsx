import { Button, Group, SimpleGrid } from '@mantine/core';
import { ParishDetails } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { useServices, type OfficeClient } from '../../../data/services';
import { ErrorText } from '../../../ui/error-text';
import { TextField } from '../../../ui/fields';
import { Form } from '../../../ui/form';
import { Page } from '../../../ui/page';
import { toast } from '../../../ui/toast';
import { afterSaving, useUnsavedWork } from '../../../ui/unsaved-work';
import { useSchemaForm } from '../../../ui/use-schema-form';

const Address = ParishDetails.pick({ name: true, street: true, city: true, region: true }).extend({
  postalCode: z
    .string()
    .trim()
    .regex(/^\d{5}(-\d{4})?$/, 'must be five digits'),
});

const blank = { name: '', street: '', city: '', region: '', postalCode: '' };

async function createParishAt(api: OfficeClient, address: z.infer<typeof Address>) {
  const place = await api.getPlace(address.postalCode.slice(0, 5));

  return api.createParish({ ...address, ...place });
}

export function NewParishPage() {
  const { api } = useServices();
  const navigate = useNavigate();
  const { control, handleSubmit, formState } = useSchemaForm(Address, blank);
  useUnsavedWork(formState.isDirty);

  const saving = useMutation({
    mutationFn: (address: z.infer<typeof Address>) => createParishAt(api, address),
    onSuccess: ({ id, name }) => {
      toast(`Added ${name}`);
      return navigate(`/publisher/parishes/${id}`, { ...afterSaving, replace: true });
    },
  });

  return (
    <Page
      title="Add a parish"
      description="Its position, time zone and calendar follow from the address. You can correct them on the next page."
      back={{ to: '..', label: 'Parishes' }}
    >
      <Form onSubmit={handleSubmit((address) => saving.mutate(address))}>
        <TextField control={control} name="name" label="Name" />
        <TextField control={control} name="street" label="Street" />
        <SimpleGrid cols={{ base: 1, sm: 3 }}>
          <TextField control={control} name="city" label="City" />
          <TextField control={control} name="region" label="State" />
          <TextField control={control} name="postalCode" label="ZIP" />
        </SimpleGrid>
        <ErrorText error={saving.error} />
        <Group>
          <Button type="submit" loading={saving.isPending}>
            Add parish
          </Button>
        </Group>
      </Form>
    </Page>
  );
}
