import type { NewChallenge } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../data/use-services';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/error-notice';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { AddressForm } from './address-form';
import { addressKinds, type AddressKind } from './address-kinds';
import { CodeForm } from './code-form';

interface Props {
  kind: AddressKind;
  requestCode: (challenge: NewChallenge) => Promise<{ challengeId: string }>;
  redeem: (proof: { challengeId: string; code: string }) => Promise<void>;
  /** Shown above and below the address field, until a code has been sent. */
  introduction: ReactNode;
  alternatives: ReactNode;
  /** Shown above the code field, because the code's last digit submits. */
  extraField?: ReactNode;
}

/** Asks for an email or a phone number, then for the code that was sent to it. */
export function ProveAddress({
  kind,
  requestCode,
  redeem,
  introduction,
  alternatives,
  extraField,
}: Props) {
  const { t } = useTranslation();
  const { device } = useServices();
  const language = useLanguage();
  const [address, setAddress] = useState('');
  const [challengeId, setChallengeId] = useState<string>();

  async function sendCode(to: string) {
    const challenge = await requestCode({ ...addressKinds[kind].toAddress(to), language });

    setAddress(to);
    setChallengeId(challenge.challengeId);
  }

  const resending = useMutation({
    mutationFn: () => sendCode(address),
    onSuccess: () => device.toast(t('signIn.resent'), 'done'),
  });

  function changeAddress() {
    resending.reset();
    setChallengeId(undefined);
  }

  if (challengeId === undefined) {
    return (
      <>
        {introduction}
        <AddressForm kind={kind} initialAddress={address} sendCode={sendCode} />
        {alternatives}
      </>
    );
  }

  return (
    <>
      <View style={{ gap: space.s }}>
        <Text role="heading" variant="display">
          {t(`signIn.${kind}.check`)}
        </Text>
        <Text tone="faded">{t('signIn.codeSent', { address })}</Text>
      </View>
      {extraField}
      <CodeForm key={challengeId} redeem={(code) => redeem({ challengeId, code })} />
      <ErrorNotice error={resending.error} />
      <View style={{ gap: space.s }}>
        <Button
          variant="plain"
          label={t('signIn.resend')}
          busy={resending.isPending}
          onPress={() => resending.mutate()}
        />
        <Button variant="plain" label={t(`signIn.${kind}.change`)} onPress={changeAddress} />
      </View>
    </>
  );
}
