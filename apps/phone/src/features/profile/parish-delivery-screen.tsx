import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../data/use-services';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { space } from '../../ui/theme';
import { SignInPrompt } from '../account/sign-in-prompt';
import { useUser } from '../account/use-user';
import { ChannelToggles } from '../channels/channel-toggles';
import { useFavorites } from '../favorites/use-favorites';

export function ParishDeliveryScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { favorites } = useServices();
  const user = useUser();
  const parish = useFavorites().find((favorite) => favorite.id === id);

  if (!parish) return <NotFoundScreen />;

  return (
    <Screen title={t('profile.delivery.title')}>
      <View style={{ gap: space.s }}>
        <Text role="heading" variant="display">
          {parish.name}
        </Text>
        {user && <Text tone="faded">{t('profile.delivery.detail')}</Text>}
      </View>
      {user ? (
        <ChannelToggles
          channels={parish.channels}
          onChange={(channels) => favorites.setChannels(id, channels)}
        />
      ) : (
        <SignInPrompt message={t('profile.delivery.guest')} />
      )}
      <TextLink
        label={t('profile.delivery.parish')}
        onPress={() => router.push(`/parishes/${id}`)}
      />
    </Screen>
  );
}
