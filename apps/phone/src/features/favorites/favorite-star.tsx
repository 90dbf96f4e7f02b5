import { limits, type ParishSummary } from '@parish/contract';
import { placeOf } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { IconButton } from '../../ui/icon-button';
import { useIsFavorite } from './use-favorites';
import { useRemoveFavorite } from './use-remove-favorite';

export function FavoriteStar({ parish }: { parish: ParishSummary }) {
  const { t } = useTranslation();
  const { favorites, device } = useServices();
  const isFavorite = useIsFavorite(parish.id);
  const removeFavorite = useRemoveFavorite();

  function add() {
    if (favorites.add(parish) === 'added') return;

    void device.alert({
      title: t('favorites.limit'),
      message: t('favorites.limitDetail', { limit: limits.favoriteParishes }),
      buttons: [{ label: t('common.done'), value: 'done' }],
    });
  }

  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      label={t('favorites.star', { name: parish.name, place: placeOf(parish) })}
      selected={isFavorite}
      onPress={isFavorite ? () => void removeFavorite(parish) : add}
    />
  );
}
