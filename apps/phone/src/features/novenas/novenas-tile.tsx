import { stageOf } from '@parish/liturgy/novenas';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/current-time';
import { Tile } from '../../ui/tile';
import { useBegunNovenas, useNovenaStatus } from './use-begun-novenas';

export function NovenasTile() {
  const { t } = useTranslation();
  const router = useRouter();
  const today = useToday();
  const statusOf = useNovenaStatus();
  const due = useBegunNovenas().find((novena) => stageOf(novena, today) === 'due');

  return (
    <Tile
      icon="flame-outline"
      title={t('novenas.title')}
      detail={due && statusOf(due)}
      onPress={() => router.navigate('/novenas')}
    />
  );
}
