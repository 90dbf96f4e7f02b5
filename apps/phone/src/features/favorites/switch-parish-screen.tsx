import { placeOf } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { ListScreen } from '../../ui/screen';
import { useFavorites, useSelectedParish } from './use-favorites';

export function SwitchParishScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { favorites } = useServices();
  const parishes = useFavorites();
  const selected = useSelectedParish();

  function choose(parishId: string | null) {
    favorites.select(parishId);
    router.back();
  }

  return (
    <ListScreen
      title={t('favorites.switchParish')}
      actions={<IconButton icon="close" label={t('common.cancel')} onPress={() => router.back()} />}
      data={parishes}
      keyExtractor={(parish) => parish.id}
      ListHeaderComponent={
        parishes.length > 1 ? (
          <Row
            title={t('favorites.all')}
            detail={t('favorites.allDetail')}
            selected={selected === undefined}
            onPress={() => choose(null)}
          />
        ) : undefined
      }
      renderItem={({ item: parish }) => (
        <Row
          title={parish.name}
          detail={placeOf(parish)}
          selected={parish.id === selected?.id}
          onPress={() => choose(parish.id)}
        />
      )}
      ListFooterComponent={
        <Row
          icon="search"
          title={t('favorites.findAnother')}
          onPress={() => router.replace('/find-parish')}
        />
      }
    />
  );
}
