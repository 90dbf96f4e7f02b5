import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/row';

export function RemindersRow() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Row
      icon="notifications-outline"
      title={t('reminders.title')}
      detail={t('reminders.summary')}
      onPress={() => router.push('/reminders')}
    />
  );
}
