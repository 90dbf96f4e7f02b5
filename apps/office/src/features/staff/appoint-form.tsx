import { Button, Group, SimpleGrid, Text } from '@mantine/core';
import { NewStaffMember, staffRoles, type StaffRole } from '@parish/contract';
import { useWatch } from 'react-hook-form';
import { ErrorText } from '../../ui/error-text';
import { SelectField, TextField } from '../../ui/fields';
import { Form } from '../../ui/form';
import { useUnsavedWork } from '../../ui/unsaved-work';
import { useSchemaForm } from '../../ui/use-schema-form';
import { roleWords } from './role-words';
import { useAppoint } from './use-staff';

const roleChoices = staffRoles.map((value) => ({ value, label: roleWords[value].name }));

export function AppointForm({ parishId, firstRole }: { parishId: string; firstRole: StaffRole }) {
  const { control, handleSubmit, reset } = useSchemaForm(NewStaffMember, {
    email: '',
    role: firstRole,
  });
  const [email, role] = useWatch({ control, name: ['email', 'role'] });
  useUnsavedWork(email !== '');

  const appoint = useAppoint(parishId);
  const submit = handleSubmit((member) =>
    appoint.mutate(member, { onSuccess: () => reset({ email: '', role: 'editor' }) }),
  );

  return (
    <Form onSubmit={submit}>
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <TextField control={control} name="email" label="Email" type="email" autoComplete="off" />
        <SelectField control={control} name="role" label="Role" data={roleChoices} />
      </SimpleGrid>
      <Text c="dimmed">{roleWords[role].meaning} We will send them an invitation.</Text>
      <Group>
        <Button type="submit" loading={appoint.isPending}>
          Appoint
        </Button>
        <ErrorText error={appoint.error} />
      </Group>
    </Form>
  );
}
