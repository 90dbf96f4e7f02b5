import { Alert, Radio, Stack } from '@mantine/core';
import {
  GroupEdit,
  groupKindFields,
  groupKindOf,
  groupKinds,
  type GroupKind,
  type StaffGroup,
} from '@parish/contract';
import { useWatch } from 'react-hook-form';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { CheckboxField, TextAreaField, TextField } from '../../ui/fields';
import { FormDialog } from '../../ui/form-dialog';
import { useVersionedForm } from '../../ui/use-versioned-form';
import { kindWords } from './kind-words';
import { refreshGroups } from './use-groups';

const blank = {
  name: '',
  description: '',
  email: '',
  ...groupKindFields('open'),
  archived: false,
  version: 1,
};

/** Edits the group or, without one, creates one. */
export function GroupDialog({ group, onClose }: { group?: StaffGroup; onClose: () => void }) {
  const { api, queryClient } = useServices();
  const { parish } = useGrant();

  const { control, setValue, ...form } = useVersionedForm(GroupEdit, {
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

  const [byApproval, isPrivate] = useWatch({ control, name: ['byApproval', 'isPrivate'] });

  function chooseKind(kind: GroupKind) {
    const fields = groupKindFields(kind);

    setValue('byApproval', fields.byApproval, { shouldDirty: true });
    setValue('isPrivate', fields.isPrivate, { shouldDirty: true });
  }

  return (
    <FormDialog title={group ? 'Edit the group' : 'New group'} {...form} onClose={onClose}>
      <TextField control={control} name="name" label="Name" data-autofocus />
      <TextAreaField control={control} name="description" label="Description" />
      <TextField
        control={control}
        name="email"
        label="Email for replies"
        description="Optional. Members see it. Replies always go to the parish’s email too, so this one is used only if the parish has one."
        type="email"
      />
      <Radio.Group
        label="Joining"
        size="md"
        value={groupKindOf({ byApproval, isPrivate })}
        onChange={chooseKind}
      >
        <Stack gap="xs" mt="xs">
          {groupKinds.map((kind) => (
            <Radio
              key={kind}
              value={kind}
              label={kindWords[kind].name}
              description={kindWords[kind].meaning}
            />
          ))}
        </Stack>
      </Radio.Group>
      {group?.byApproval && !byApproval && (
        <Alert color="yellow">
          Saving lets in everyone who is waiting for approval ({group.requestCount} now), except
          anyone who was removed before.
        </Alert>
      )}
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
