import { Button, Group, SimpleGrid } from '@mantine/core';
import { allowanceDays } from '@parish/contract';
import { Allowance, type AllowanceUse } from '@parish/contract/office';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { ErrorText } from '../../../ui/error-text';
import { NumberField } from '../../../ui/fields';
import { Form } from '../../../ui/form';
import { formatCount } from '../../../ui/numbers';
import { QueryState } from '../../../ui/query-state';
import { Section } from '../../../ui/section';
import { toast } from '../../../ui/toast';
import { useSchemaForm } from '../../../ui/use-schema-form';

const allowanceKey = (parishId: string) => ['publisher', 'allowance', parishId];

export function AllowanceSection({ parishId }: { parishId: string }) {
  const { api } = useServices();
  const query = useQuery({
    queryKey: allowanceKey(parishId),
    queryFn: () => api.getAllowance(parishId),
  });

  return (
    <Section title={`Allowance for any ${allowanceDays} days`}>
      <QueryState query={query}>
        {(loaded) => <AllowanceForm parishId={parishId} {...loaded} />}
      </QueryState>
    </Section>
  );
}

function AllowanceForm({ parishId, allowed, used }: AllowanceUse & { parishId: string }) {
  const { api, queryClient } = useServices();
  const { control, handleSubmit } = useSchemaForm(Allowance, allowed);

  const save = useMutation({
    mutationFn: (allowance: Allowance) => api.setAllowance(parishId, allowance),
    onSuccess: (saved) => {
      queryClient.setQueryData(allowanceKey(parishId), saved);
      toast('The allowance is set');
    },
  });

  return (
    <Form onSubmit={handleSubmit((allowance) => save.mutate(allowance))}>
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <NumberField
          control={control}
          name="contacts"
          label="People to mail"
          description={`${formatCount(used.contacts)} used`}
          thousandSeparator=","
        />
        <NumberField
          control={control}
          name="texts"
          label="Texts"
          description={`${formatCount(used.texts)} used`}
          thousandSeparator=","
        />
      </SimpleGrid>
      <ErrorText error={save.error} />
      <Group>
        <Button type="submit" variant="default" loading={save.isPending}>
          Set allowance
        </Button>
      </Group>
    </Form>
  );
}
