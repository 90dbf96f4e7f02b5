import { useMutation } from '@tanstack/react-query';
import { useNavigation, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useUser } from '../account/use-user';
import { useFavorites } from '../favorites/use-favorites';
import { SmsConsentNote } from './sms-consent-note';

export function SmsOfferScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const { api, device, favorites } = useServices();
  const user = useUser();
  const parishes = useFavorites();
  const declining = useMutation({ mutationFn: api.declineSmsOffer, retry: 5 });

  // A second tap must not close the screen behind this one.
  function close() {
    if (navigation.isFocused()) router.back();
  }

  function accept() {
    for (const { id } of parishes) favorites.setChannels(id, { sms: true });

    device.toast(t('channels.offer.accepted'), 'done');
    close();
  }

  function decline() {
    declining.mutate();
    close();
  }

  if (!user?.phoneVerified || parishes.length === 0) return <NotFoundScreen />;

  return (
    <Screen title={t('channels.offer.title')}>
      <View style={{ gap: space.s }}>
        <Text role="heading" variant="display">
          {t('channels.offer.question', { count: parishes.length })}
        </Text>
        <Text tone="faded">{t('channels.offer.why')}</Text>
      </View>
      <View style={{ gap: space.xs }}>
        {parishes.map(({ id, name }) => (
          <Text key={id} variant="strong">
            {name}
          </Text>
        ))}
      </View>
      <SmsConsentNote />
      <View style={{ gap: space.s }}>
        <Button label={t('channels.offer.accept')} onPress={accept} />
        <Button variant="plain" label={t('channels.offer.decline')} onPress={decline} />
      </View>
    </Screen>
  );
}
