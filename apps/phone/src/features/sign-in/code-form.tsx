import { zodResolver } from '@hookform/resolvers/zod';
import { Code } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../ui/button';
import { ErrorNotice } from '../../ui/error-notice';
import { FormField } from '../../ui/form-field';

export function CodeForm({ redeem }: { redeem: (code: string) => Promise<void> }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ code: Code })),
    defaultValues: { code: '' },
  });
  const redeeming = useMutation({ mutationFn: redeem });

  function submit() {
    if (!redeeming.isPending) void form.handleSubmit(({ code }) => redeeming.mutate(code))();
  }

  function submitOnceComplete(typed: string) {
    if (Code.safeParse(typed).success) submit();
  }

  return (
    <>
      <FormField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        invalid={t('signIn.codeInvalid')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={submitOnceComplete}
      />
      <ErrorNotice error={redeeming.error} />
      <Button label={t('signIn.confirm')} busy={redeeming.isPending} onPress={submit} />
    </>
  );
}
