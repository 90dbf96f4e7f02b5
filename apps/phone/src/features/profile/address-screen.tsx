import type { AddressProof, User } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../data/failures';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/error-notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { SignInPrompt } from '../account/sign-in-prompt';
import { useUser } from '../account/use-user';
import { useAddressKind, type AddressKind } from '../sign-in/address-kinds';
import { ProveAddress } from '../sign-in/prove-address';
import { shownAddress } from './shown-address';

/** Adds, changes or removes the account's email or phone. */
export function AddressScreen() {
  const { t } = useTranslation();
  const { api } = useServices();
  const user = useUser();
  const kind = useAddressKind();
  const confirm = useConfirm();
  const finish = useFinish();
  const title = t(`profile.${kind}.title`);

  async function verify(proof: AddressProof) {
    try {
      finish(await api.verifyAddress(proof));
    } catch (error) {
      if (!isRefusal(error, 'can_fold')) throw error;

      const agreed = await confirm({
        title: t('profile.fold.question'),
        message: t('profile.fold.detail'),
        action: t('profile.fold.confirm'),
      });
      if (agreed) finish(await api.verifyAddress({ ...proof, fold: true }));
    }
  }

  if (!user) {
    return (
      <Screen title={title}>
        <SignInPrompt message={t('profile.guest')} />
      </Screen>
    );
  }

  const address = shownAddress(user, kind);

  return (
    <Screen title={title}>
      <ProveAddress
        kind={kind}
        requestCode={api.requestAddressCode}
        redeem={verify}
        introduction={<Introduction user={user} kind={kind} />}
        alternatives={address !== undefined && <RemoveButton kind={kind} address={address} />}
      />
    </Screen>
  );
}

function Introduction({ user, kind }: { user: User; kind: AddressKind }) {
  const { t } = useTranslation();
  const address = shownAddress(user, kind);
  const isStaff = user.grants.length > 0 || user.ledGroups.length > 0;

  if (!address) return <Text tone="faded">{t(`profile.${kind}.why`)}</Text>;

  return (
    <>
      <Section title={t('profile.verified')}>
        <Text variant="title">{address}</Text>
      </Section>
      <Text tone="faded">{t('profile.changeAddress')}</Text>
      <Text tone="faded">
        {isStaff ? t('profile.changeEffects.staff') : t('profile.changeEffects.member')}
      </Text>
    </>
  );
}

function RemoveButton({ kind, address }: { kind: AddressKind; address: string }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const confirm = useConfirm();
  const finish = useFinish();
  const removing = useMutation({ mutationFn: () => api.removeAddress(kind), onSuccess: finish });

  async function askThenRemove() {
    const agreed = await confirm({
      title: t('profile.removeAddress.question', { address }),
      message: t('profile.removeAddress.detail'),
      action: t('profile.remove'),
    });

    if (agreed) removing.mutate();
  }

  return (
    <>
      <ErrorNotice error={removing.error} />
      <Button
        variant="plain"
        tone="danger"
        label={t(`profile.${kind}.remove`)}
        busy={removing.isPending}
        onPress={() => void askThenRemove()}
      />
    </>
  );
}

function useFinish() {
  const navigation = useNavigation();
  const { session, favorites, stars, queryClient } = useServices();

  return (changed: User) => {
    session.updateUser(changed);

    // Combining accounts adds favorites, stars and groups. Removing an address changes delivery.
    void favorites.sync();
    void stars.sync();
    void queryClient.invalidateQueries({ queryKey: ['me'] });

    if (navigation.isFocused()) navigation.goBack();
  };
}
