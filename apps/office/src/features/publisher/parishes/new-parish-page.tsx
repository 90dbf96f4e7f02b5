import { Alert, Anchor, Button, Group, List, SimpleGrid } from '@mantine/core';
import { shallowEqual } from '@mantine/hooks';
import { ParishDetails } from '@parish/contract';
import type { Twin } from '@parish/contract/office';
import { addressOf } from '@parish/presentation';
import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { Link, useNavigate } from 'react-router';
import { z } from 'zod';
import { useServices, type OfficeClient } from '../../../data/services';
import { ErrorText } from '../../../ui/error-text';
import { TextField } from '../../../ui/fields';
import { Form } from '../../../ui/form';
import { Page } from '../../../ui/page';
import { toast } from '../../../ui/toast';
import { afterSaving, useUnsavedWork } from '../../../ui/unsaved-work';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { confirmPlace } from '../../details/confirm-place';

const Address = ParishDetails.pick({ name: true, street: true, city: true, region: true }).extend({
  postalCode: z
    .string()
    .trim()
    .regex(/^\d{5}(-\d{4})?$/, 'must be five digits'),
});
type Address = z.infer<typeof Address>;

const blank = { name: '', street: '', city: '', region: '', postalCode: '' };

async function withPlace(api: OfficeClient, address: Address) {
  return { ...address, ...(await api.getPlace(address.postalCode.slice(0, 5))) };
}

export function NewParishPage() {
  const { api } = useServices();
  const navigate = useNavigate();
  const { control, handleSubmit, formState } = useSchemaForm(Address, blank);
  useUnsavedWork(formState.isDirty);

  const saving = useMutation({
    mutationFn: async (address: Address) => api.createParish(await withPlace(api, address)),
    onSuccess: ({ id, name }) => {
      toast(`Added ${name}`);
      return navigate(`/publisher/parishes/${id}`, { ...afterSaving, replace: true });
    },
  });

  const checking = useMutation({
    mutationFn: async (address: Address) => {
      const placed = await withPlace(api, address);

      return (await confirmPlace(api, address)) ? api.findTwins(placed) : undefined;
    },
    onSuccess: (found, address) => {
      if (found?.parishes.length === 0) saving.mutate(address);
    },
  });

  // A warning applies only to the values that caused it. Changed values are checked again.
  const typed = Address.safeParse(useWatch({ control })).data;
  const twins = shallowEqual(typed, checking.variables) ? (checking.data?.parishes ?? []) : [];
  const isWarned = twins.length > 0;

  return (
    <Page
      title="Add a parish"
      description="Its position, time zone and calendar follow from the address. You can correct them on the next page."
      back={{ to: '..', label: 'Parishes' }}
    >
      <Form onSubmit={handleSubmit((address) => (isWarned ? saving : checking).mutate(address))}>
        <TextField control={control} name="name" label="Name" />
        <TextField control={control} name="street" label="Street" />
        <SimpleGrid cols={{ base: 1, sm: 3 }}>
          <TextField control={control} name="city" label="City" />
          <TextField control={control} name="region" label="State" />
          <TextField control={control} name="postalCode" label="ZIP" />
        </SimpleGrid>
        {isWarned && <TwinWarning twins={twins} />}
        <ErrorText error={checking.error ?? saving.error} />
        <Group>
          <Button type="submit" loading={checking.isPending || saving.isPending}>
            {isWarned ? 'Add anyway' : 'Add parish'}
          </Button>
        </Group>
      </Form>
    </Page>
  );
}

/** Its links open in a new tab, which leaves the form as it was typed. */
function TwinWarning({ twins }: { twins: Twin[] }) {
  return (
    <Alert color="yellow" title="This parish may be listed already">
      <List>
        {twins.map((twin) => (
          <List.Item key={twin.id}>
            <Anchor component={Link} to={`/publisher/parishes/${twin.id}`} target="_blank" inherit>
              {twin.name}
            </Anchor>
            , {addressOf(twin)}
            {twin.closed && ' (closed)'}
          </List.Item>
        ))}
      </List>
    </Alert>
  );
}
