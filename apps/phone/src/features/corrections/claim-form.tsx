import { zodResolver } from '@hookform/resolvers/zod';
import { NewClaim, type Claim, type User } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { RestoredDraftNotice } from '../account/restored-draft-notice';
import { useKeptDraft } from '../account/use-kept-draft';
import { NotSentNotice } from './not-sent-notice';
import { showClaim } from './use-own-claim';

const ClaimDraft = z.object({ name: z.string(), position: z.string(), phone: z.string() });

interface Props {
  parishId: string;
  user: User;
  /** The claim that this one corrects or repeats. */
  earlier: Claim | undefined;
  onSent: () => void;
}

export function ClaimForm({ parishId, user, earlier, onSent }: Props) {
  const { t } = useTranslation();
  const services = useServices();

  const form = useForm({
    resolver: zodResolver(NewClaim),
    defaultValues: {
      name: earlier?.name ?? user.displayName ?? '',
      position: earlier?.position ?? '',
      phone: earlier?.phone ?? user.phone ?? '',
    },
  });
  const { forgetDraft, restored } = useKeptDraft({
    name: `claim/${parishId}.v1`,
    schema: ClaimDraft,
    form,
  });

  const sending = useMutation({
    mutationFn: (claim: NewClaim) => services.api.claimParish(parishId, claim),
    async onSuccess(claim) {
      forgetDraft();
      await showClaim(services, claim);
      onSent();
    },
  });
  const send = form.handleSubmit((claim) => sending.mutate(claim));

  return (
    <>
      <RestoredDraftNotice
        restored={restored}
        describe={({ name, position, phone }) => ({
          [t('claims.name')]: name,
          [t('claims.position')]: position,
          [t('claims.phone')]: phone,
        })}
      />
      <FormField
        control={form.control}
        name="name"
        label={t('claims.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('position')}
      />
      <FormField
        control={form.control}
        name="position"
        label={t('claims.position')}
        placeholder={t('claims.positionExample')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormField
        control={form.control}
        name="phone"
        label={t('claims.phone')}
        invalid={t('claims.phoneInvalid')}
        inputMode="tel"
        autoComplete="tel"
      />
      <NotSentNotice error={sending.error} tooMany={t('claims.tooMany')} />
      <Button label={t('claims.send')} busy={sending.isPending} onPress={() => void send()} />
    </>
  );
}
