import { limits, type SignInProof } from '@parish/contract';
import { useNavigation, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { usePreference } from '../preferences/use-preference';
import { useEnterApp } from '../welcome/use-enter-app';
import { useAddressKind } from './address-kinds';
import { noIntent } from './guest-intent';
import { ProveAddress } from './prove-address';
import { useSignIn } from './use-sign-in';

export function SignInScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const navigation = useNavigation();
  const { api, favorites, guestIntent, preferences } = useServices();
  const [welcomed] = usePreference('welcomed');
  const [cameFromWelcome] = useState(!welcomed);
  const signIn = useSignIn();
  const enterApp = useEnterApp();
  const kind = useAddressKind();
  const otherKind = kind === 'email' ? 'phone' : 'email';

  // Cleared on leaving this screen, so that a later sign-in does not act on it.
  useEffect(() => () => guestIntent.setState(noIntent), [guestIntent]);

  function moveOn() {
    if (cameFromWelcome) enterApp();
    else if (favorites.store.getState().leftOver.length > 0) router.replace('/choose-favorites');
    else if (navigation.isFocused()) router.back();
  }

  async function redeem(proof: SignInProof) {
    await signIn(proof);
    preferences.setState({ smsOfferDue: kind === 'phone' });
    moveOn();
  }

  return (
    <Screen title={t('signIn.title')}>
      <ProveAddress
        key={kind}
        kind={kind}
        requestCode={api.requestCode}
        redeem={redeem}
        introduction={<Text tone="faded">{t('signIn.why')}</Text>}
        extraField={<NewcomerNameField />}
        alternatives={
          <View style={{ gap: space.s }}>
            <Button
              variant="plain"
              label={t(`signIn.${otherKind}.instead`)}
              onPress={() => router.setParams({ kind: otherKind })}
            />
            <Button variant="plain" label={t('welcome.continueAsGuest')} onPress={moveOn} />
          </View>
        }
      />
    </Screen>
  );
}

function NewcomerNameField() {
  const { t } = useTranslation();
  const { guestIntent } = useServices();
  const name = useStore(guestIntent, (intent) => intent.name);
  const isNeeded = useStore(guestIntent, (intent) => intent.groupToJoin?.byApproval);

  return (
    <View style={{ gap: space.xs }}>
      <TextField
        label={t(isNeeded ? 'profile.name.label' : 'signIn.name.label')}
        value={name}
        onChangeText={(typed) => guestIntent.setState({ name: typed })}
        maxLength={limits.nameLength}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Text variant="caption" tone="faded">
        {t(isNeeded ? 'groups.nameNeeded' : 'signIn.name.why')}
      </Text>
    </View>
  );
}
