import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isTemporary } from '../../data/failures';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/error-notice';
import { FormField } from '../../ui/form-field';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useServerChannels } from '../channels/use-server-channels';
import { addressKinds, type AddressKind } from './address-kinds';

interface Props {
  kind: AddressKind;
  initialAddress: string;
  sendCode: (address: string) => Promise<void>;
}

export function AddressForm({ kind, initialAddress, sendCode }: Props) {
  const { t } = useTranslation();
  const { schema, channel, keyboard } = addressKinds[kind];
  const serverChannels = useServerChannels();

  const form = useForm({
    resolver: zodResolver(z.object({ address: schema })),
    defaultValues: { address: initialAddress },
  });
  const sending = useMutation({ mutationFn: sendCode });
  const submit = () => void form.handleSubmit(({ address }) => sending.mutate(address))();

  if (!serverChannels[channel]) {
    return <Notice icon="information-circle-outline">{t(`signIn.${kind}.off`)}</Notice>;
  }

  return (
    <>
      <FormField
        control={form.control}
        name="address"
        label={t(`signIn.${kind}.label`)}
        invalid={t(`signIn.${kind}.invalid`)}
        {...keyboard}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={sending.error} />
      <Button
        label={isTemporary(sending.error) ? t('common.retry') : t(`signIn.${kind}.send`)}
        busy={sending.isPending}
        onPress={submit}
      />
      {kind === 'phone' && (
        <Text variant="caption" tone="faded">
          {t('signIn.textRates')}
        </Text>
      )}
    </>
  );
}
