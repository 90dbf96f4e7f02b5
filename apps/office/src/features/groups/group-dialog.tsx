import { GroupEdit, type StaffGroup } from '@parish/contract';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { CheckboxField, TextAreaField, TextField } from '../../ui/fields';
import { FormDialog } from '../../ui/form-dialog';
import { useVersionedForm } from '../../ui/use-versioned-form';
import { refreshGroups } from './use-groups';

const blank = { name: '', description: '', byApproval: false, archived: false, version: 1 };

/** Edits the group or, without one, creates one. */
export function GroupDialog({ group, onClose }: { group?: StaffGroup; onClose: () => void }) {
  const { api, queryClient } = useServices();
  const { parish } = useGrant();

  const { control, ...form } = useVersionedForm(GroupEdit, {
    initial: group ?? blank,
    save: (edit) => (group ? api.editGroup(group.id, edit) : api.createGroup(parish.id, edit)),
    loadLatest: async () => {
      const { groups } = await api.listStaffGroups(parish.id);
      return groups.find(({ id }) => id === group?.id);
    },
    onSaved: async () => {
      await refreshGroups(queryClient);
      onClose();
    },
  });

  return (
    <FormDialog title={group ? 'Edit the group' : 'New group'} {...form} onClose={onClose}>
      <TextField control={control} name="name" label="Name" data-autofocus />
      <TextAreaField control={control} name="description" label="Description" />
      <CheckboxField
        control={control}
        name="byApproval"
        label="Staff approve each request to join"
      />
      {group && (
        <CheckboxField
          control={control}
          name="archived"
          label="Archived"
          description="Nobody can join it or be sent its messages until you bring it back."
        />
      )}
    </FormDialog>
  );
}
