import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="help-circle-outline" message={t('common.notFound')}>
        <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
