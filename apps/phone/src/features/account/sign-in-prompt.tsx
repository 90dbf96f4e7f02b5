import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

/** What a guest sees in place of something that needs an account. Signing in returns here. */
export function SignInPrompt({ message }: { message: string }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <EmptyState icon="person-circle-outline" message={message}>
      <Button label={t('signIn.title')} onPress={() => router.push('/sign-in')} />
    </EmptyState>
  );
}
