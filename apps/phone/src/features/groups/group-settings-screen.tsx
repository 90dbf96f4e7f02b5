import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryFallback } from '../../ui/query-fallback';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SignInPrompt } from '../account/sign-in-prompt';
import { useIsChangingMembership, useMembership, useMemberships } from '../account/use-memberships';
import { useUser } from '../account/use-user';
import { ChannelToggles } from '../channels/channel-toggles';
import { useServerChannels } from '../channels/use-server-channels';
import { useParishName } from '../favorites/use-favorites';

export function GroupSettingsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();

  return (
    <Screen title={t('groups.settingsTitle')}>
      {user ? <GroupSettings groupId={id} /> : <SignInPrompt message={t('groups.signIn')} />}
    </Screen>
  );
}

function GroupSettings({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const parishNameOf = useParishName();
  const router = useRouter();
  const memberships = useMemberships();
  const isChanging = useIsChangingMembership(groupId);
  const { standing, setChannels } = useMembership(groupId);
  const membership = memberships.data?.find((each) => each.groupId === groupId);

  // Start the query that the switches need now, in parallel with the membership.
  useServerChannels();

  if (!membership || !standing) {
    if (!memberships.data || isChanging) return <QueryFallback query={memberships} />;

    return (
      <EmptyState icon="people-outline" message={t('groups.notMember')}>
        <Button
          variant="outlined"
          label={t('messages.browseGroups')}
          onPress={() => router.replace('/groups')}
        />
      </EmptyState>
    );
  }

  return (
    <>
      <View>
        <Text role="heading" variant="display">
          {membership.groupName}
        </Text>
        <Text tone="faded">{parishNameOf(membership)}</Text>
      </View>
      <Section title={t('groups.delivery')}>
        <ChannelToggles channels={standing} onChange={setChannels} />
      </Section>
      <Text variant="caption" tone="faded">
        {t('groups.alwaysInInbox')}
      </Text>
    </>
  );
}
