import { zodResolver } from '@hookform/resolvers/zod';
import { NewGroupMember } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../../data/use-services';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { FormField } from '../../../ui/form-field';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { RestoredDraftNotice } from '../../account/restored-draft-notice';
import { useKeptDraft } from '../../account/use-kept-draft';
import { OnlineOnly } from '../online-only';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useParishRole } from '../use-staff-parish';
import { refreshGroups } from './use-staff-groups';

const MemberDraft = z.object({ name: z.string(), email: z.string() });

export function AddMemberScreen() {
  return useParishRole() ? <AddMemberForm /> : <StaffOnlyScreen />;
}

function AddMemberForm() {
  const { t } = useTranslation();
  const services = useServices();
  const router = useRouter();
  const { parishId, id } = useLocalSearchParams<{ parishId: string; id: string }>();

  const form = useForm({
    resolver: zodResolver(NewGroupMember),
    defaultValues: { name: '', email: '' },
  });
  const { forgetDraft, restored } = useKeptDraft({
    name: `group-member/${parishId}/${id}.v1`,
    schema: MemberDraft,
    form,
  });

  const adding = useMutation({
    mutationFn: (person: NewGroupMember) => services.api.addGroupMember(id, person),
    onSuccess(_, { name }) {
      forgetDraft();
      services.device.toast(t('staffGroups.added', { name }), 'done');

      return refreshGroups(services, parishId);
    },
  });
  const add = form.handleSubmit((person) =>
    adding.mutate(person, { onSuccess: () => router.back() }),
  );

  return (
    <Screen title={t('staffGroups.addTitle')}>
      <RestoredDraftNotice
        restored={restored}
        describe={({ name, email }) => ({
          [t('staffGroups.name')]: name,
          [t('signIn.email.label')]: email,
        })}
      />
      <Text tone="faded">{t('staffGroups.addHint')}</Text>
      <FormField
        control={form.control}
        name="name"
        label={t('staffGroups.name')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormField
        control={form.control}
        name="email"
        label={t('signIn.email.label')}
        invalid={t('signIn.email.invalid')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <ErrorNotice error={adding.error} />
      <OnlineOnly>
        <Button label={t('staffGroups.add')} busy={adding.isPending} onPress={() => void add()} />
      </OnlineOnly>
    </Screen>
  );
}
