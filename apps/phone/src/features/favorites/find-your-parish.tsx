import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

/** What a screen about one's parishes shows to someone who has none. */
export function FindYourParish() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <EmptyState icon="star-outline" message={t('favorites.findYoursDetail')}>
      <Button label={t('favorites.findYours')} onPress={() => router.push('/find-parish')} />
    </EmptyState>
  );
}
