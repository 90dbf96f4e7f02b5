import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/row';

export function NearbyLink() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Row
      icon="time-outline"
      title={t('nearby.title.mass')}
      detail={t('nearby.linkDetail')}
      onPress={() => router.push('/nearby')}
    />
  );
}
