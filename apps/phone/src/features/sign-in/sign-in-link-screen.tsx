import { ApiError } from '@parish/client';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isTemporary } from '../../data/failures';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryFallback } from '../../ui/query-fallback';
import { Screen } from '../../ui/screen';
import { useUser } from '../account/use-user';
import { useEnterApp } from '../welcome/use-enter-app';
import { useSignIn } from './use-sign-in';

export function SignInLinkScreen() {
  const { t } = useTranslation();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();

  return (
    <Screen title={t('signIn.title')}>
      <SignInLink key={token} linkToken={token} />
    </Screen>
  );
}

function SignInLink({ linkToken }: { linkToken: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useUser();
  const signIn = useSignIn();
  const enterApp = useEnterApp();
  const { guestIntent } = useServices();

  const {
    mutate: spendLink,
    isIdle,
    error,
  } = useMutation({
    mutationFn: () => signIn({ linkToken }),
    onSuccess() {
      const { returnTo } = guestIntent.getState();

      enterApp();
      if (returnTo) router.push(returnTo);
    },
  });

  const shouldSpend = isIdle && !user;
  useEffect(() => {
    if (shouldSpend) spendLink();
  }, [shouldSpend, spendLink]);

  if (isIdle && user) {
    const question = t('signIn.link.switchQuestion', { address: user.email ?? user.phone });

    return (
      <EmptyState icon="swap-horizontal" message={question}>
        <Button label={t('signIn.link.switch')} onPress={() => spendLink()} />
        <Button variant="plain" label={t('signIn.link.stay')} onPress={enterApp} />
      </EmptyState>
    );
  }

  if (error instanceof ApiError && !isTemporary(error)) {
    return (
      <EmptyState icon="time-outline" message={t('signIn.link.spent')}>
        {user ? (
          <Button label={t('signIn.link.stay')} onPress={enterApp} />
        ) : (
          <Button label={t('signIn.link.askAgain')} onPress={() => router.replace('/sign-in')} />
        )}
      </EmptyState>
    );
  }

  return <QueryFallback query={{ error, refetch: async () => spendLink() }} />;
}
