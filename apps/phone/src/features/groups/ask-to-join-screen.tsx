import { zodResolver } from '@hookform/resolvers/zod';
import { NewGroupMember } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/error-notice';
import { FormField } from '../../ui/form-field';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SignInPrompt } from '../account/sign-in-prompt';
import { membershipsKey } from '../account/use-memberships';
import { useUser } from '../account/use-user';

const NameForm = NewGroupMember.pick({ name: true });

/** Takes the name that a request needs, and sends the request. */
export function AskToJoinScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();

  return (
    <Screen title={t('groups.ask')}>
      {user ? <AskForm groupId={id} /> : <SignInPrompt message={t('groups.signIn')} />}
    </Screen>
  );
}

function AskForm({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const { api, device, queryClient, session } = useServices();
  const router = useRouter();
  const form = useForm({ resolver: zodResolver(NameForm), defaultValues: { name: '' } });

  const asking = useMutation({
    async mutationFn(displayName: string) {
      session.updateUser(await api.updateMe({ displayName }));

      return api.setMembership(groupId);
    },
    onSuccess({ status }) {
      device.toast(t(status === 'member' ? 'groups.joined' : 'groups.asked'), 'done');

      return queryClient.invalidateQueries({ queryKey: membershipsKey });
    },
  });
  const ask = form.handleSubmit(({ name }) =>
    asking.mutate(name, { onSuccess: () => router.back() }),
  );

  return (
    <>
      <Text tone="faded">{t('groups.nameNeeded')}</Text>
      <FormField
        control={form.control}
        name="name"
        label={t('profile.name.label')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="send"
        onSubmitEditing={() => void ask()}
      />
      <ErrorNotice error={asking.error} />
      <Button label={t('groups.sendRequest')} busy={asking.isPending} onPress={() => void ask()} />
    </>
  );
}
