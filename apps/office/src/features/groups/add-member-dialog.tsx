import { Text } from '@mantine/core';
import { NewGroupMember, type StaffGroup } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { TextField } from '../../ui/fields';
import { FormDialog } from '../../ui/form-dialog';
import { toast } from '../../ui/toast';
import { useSchemaForm } from '../../ui/use-schema-form';
import { refreshGroups } from './use-groups';

export function AddMemberDialog({ group, onClose }: { group: StaffGroup; onClose: () => void }) {
  const { api, queryClient } = useServices();
  const { control, handleSubmit, formState } = useSchemaForm(NewGroupMember, {
    name: '',
    email: '',
  });

  const add = useMutation({
    mutationFn: (person: NewGroupMember) => api.addGroupMember(group.id, person),
    onSuccess: async (_, { name }) => {
      await refreshGroups(queryClient);
      toast(`${name} is in ${group.name}`);
      onClose();
    },
  });

  return (
    <FormDialog
      title={`Add someone to ${group.name}`}
      submitLabel="Add"
      hasWork={formState.isDirty}
      isSaving={add.isPending}
      error={add.error}
      onSubmit={handleSubmit((person) => add.mutate(person))}
      onClose={onClose}
    >
      <Text>
        Add only someone who expects it. They will get this group’s emails, but not the whole
        parish’s.
      </Text>
      <TextField control={control} name="name" label="Name" autoComplete="off" data-autofocus />
      <TextField control={control} name="email" label="Email" type="email" autoComplete="off" />
    </FormDialog>
  );
}
