import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/row';
import { useUnreadCount } from '../messages/use-inbox';

export function UnreadMessages() {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useUnreadCount();

  if (count === 0) return null;

  return (
    <Row
      icon="mail-unread-outline"
      title={t('messages.unreadCount', { count })}
      onPress={() => router.navigate('/messages')}
    />
  );
}
