import { privacyPath, type User } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SignInPrompt } from '../account/sign-in-prompt';
import { useOpenPage } from '../account/use-open-page';
import { useUser } from '../account/use-user';
import { addressKinds, type AddressKind } from '../sign-in/address-kinds';
import { DeleteAccountButton } from './delete-account-button';
import { FavoritesSection } from './favorites-section';
import { LanguageSection } from './language-section';
import { NameField } from './name-field';
import { shownAddress } from './shown-address';
import { SignOutButton, SignOutElsewhereButton } from './sign-out-buttons';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { session, favorites } = useServices();
  const user = useUser();

  if (!user) {
    return (
      <Screen title={t('profile.title')}>
        <SignInPrompt message={t('profile.guest')} />
        <FavoritesSection />
        <RemindersRow />
        <LanguageSection />
        <PrivacyRow />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('profile.title')}
      onRefresh={() => Promise.all([session.sync(), favorites.sync()])}
    >
      <NameField user={user} />
      <Section title={t('profile.contact')}>
        <AddressRow user={user} kind="email" />
        <AddressRow user={user} kind="phone" />
      </Section>
      <FavoritesSection />
      <RemindersRow />
      <LanguageSection />
      <PrivacyRow />
      <SignOutButton />
      <SignOutElsewhereButton />
      <DeleteAccountButton />
    </Screen>
  );
}

function AddressRow({ user, kind }: { user: User; kind: AddressKind }) {
  const { t } = useTranslation();
  const router = useRouter();
  const address = shownAddress(user, kind);

  return (
    <Row
      icon={addressKinds[kind].icon}
      title={t(`profile.${kind}.title`)}
      detail={address ? dotted(address, t('profile.verified')) : t('profile.notAdded')}
      onPress={() => router.push(`/profile/address?kind=${kind}`)}
    />
  );
}

function RemindersRow() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Row
      icon="notifications-outline"
      title={t('reminders.title')}
      detail={t('reminders.summary')}
      onPress={() => router.push('/reminders')}
    />
  );
}

function PrivacyRow() {
  const { t } = useTranslation();
  const openPage = useOpenPage();

  return (
    <Row
      icon="lock-closed-outline"
      title={t('profile.privacy')}
      detail={t('profile.privacyDetail')}
      onPress={() => openPage(privacyPath)}
    />
  );
}
