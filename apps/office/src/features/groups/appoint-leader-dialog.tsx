import { Text } from '@mantine/core';
import type { StaffGroup } from '@parish/contract';
import { NewLeader } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../data/services';
import { TextField } from '../../ui/fields';
import { FormDialog } from '../../ui/form-dialog';
import { toast } from '../../ui/toast';
import { useSchemaForm } from '../../ui/use-schema-form';
import { refreshGroups } from './use-groups';

export function AppointLeaderDialog({
  group,
  onClose,
}: {
  group: StaffGroup;
  onClose: () => void;
}) {
  const { api, queryClient } = useServices();
  const { control, handleSubmit, formState } = useSchemaForm(NewLeader, { email: '' });

  const appoint = useMutation({
    mutationFn: (leader: NewLeader) => api.appointLeader(group.id, leader),
    onSuccess: async (_, { email }) => {
      await refreshGroups(queryClient);
      toast(`${email} now leads ${group.name}`);
      onClose();
    },
  });

  return (
    <FormDialog
      title={`Appoint a leader of ${group.name}`}
      submitLabel="Appoint"
      hasWork={formState.isDirty}
      isSaving={appoint.isPending}
      error={appoint.error}
      onSubmit={handleSubmit((leader) => appoint.mutate(leader))}
      onClose={onClose}
    >
      <Text>
        A leader can write to this group and keep its roster, and nothing else. Staff see all that a
        leader sends.
      </Text>
      <TextField
        control={control}
        name="email"
        label="Email"
        description="We will send them an invitation."
        type="email"
        autoComplete="off"
        data-autofocus
      />
    </FormDialog>
  );
}
