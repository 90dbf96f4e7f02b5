import { zodResolver } from '@hookform/resolvers/zod';
import { NewGroup, type StaffGroup } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../data/failures';
import { useServices } from '../../../data/use-services';
import type { Services } from '../../../services';
import { useKeptDraft } from '../../account/use-kept-draft';
import { draftOf, GroupDraft, mergeDraft } from './group-draft';
import { refreshGroups, staffGroupsQuery } from './use-staff-groups';

const FinishedDraft = GroupDraft.extend({
  name: NewGroup.shape.name,
  description: NewGroup.shape.description.unwrap(),
  email: NewGroup.shape.email,
});

export function useGroupEditor(parishId: string, group: StaffGroup | undefined) {
  const { t } = useTranslation();
  const services = useServices();
  const router = useRouter();

  const form = useForm({ resolver: zodResolver(FinishedDraft), defaultValues: draftOf(group) });
  const { forgetDraft, restored } = useKeptDraft({
    name: `group/${parishId}/${group?.id ?? 'new'}.v1`,
    schema: GroupDraft,
    form,
  });

  const saving = useMutation({
    mutationFn: (draft: GroupDraft) => saveGroup(services, parishId, draft),
    onSuccess({ theirs }) {
      if (theirs) form.reset(mergeDraft(form.getValues(), theirs), { keepDefaultValues: true });
      else forgetDraft();

      return refreshGroups(services, parishId);
    },
    onError(error) {
      if (isRefusal(error, 'group_name_taken')) {
        form.setError('name', { type: 'taken' }, { shouldFocus: true });
      }
    },
  });

  function closeIfSaved({ theirs }: Outcome) {
    if (theirs) return;

    services.device.toast(t('staffGroups.saved'), 'done');
    router.back();
  }

  return {
    form,
    forgetDraft,
    restored,
    saving,
    save: form.handleSubmit((draft) => saving.mutate(draft, { onSuccess: closeIfSaved })),
  };
}

interface Outcome {
  /** The other editor's version, when theirs came first and this one was not saved. */
  theirs?: StaffGroup;
}

async function saveGroup(
  services: Services,
  parishId: string,
  { base, ...fields }: GroupDraft,
): Promise<Outcome> {
  const { api, queryClient } = services;

  try {
    if (base) await api.editGroup(base.id, { ...base, ...fields });
    else await api.createGroup(parishId, fields);

    return {};
  } catch (error) {
    if (!isRefusal(error, 'edited_meanwhile')) throw error;

    const { groups } = await queryClient.fetchQuery(staffGroupsQuery(services, parishId));
    const theirs = groups.find(({ id }) => id === base?.id);
    if (!theirs) throw error;

    return { theirs };
  }
}
