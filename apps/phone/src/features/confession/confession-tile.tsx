import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../ui/tile';

export function ConfessionTile() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Tile
      icon="key-outline"
      title={t('confession.title')}
      onPress={() => router.navigate('/confession')}
    />
  );
}
