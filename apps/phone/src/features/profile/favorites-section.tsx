import type { ParishSummary } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/row';
import { Rubric } from '../../ui/section';
import { space } from '../../ui/theme';
import { useFavorites, useLeftOverFavorites } from '../favorites/use-favorites';
import { useRemoveFavorite } from '../favorites/use-remove-favorite';
import { FavoriteRow } from './favorite-row';

export function FavoritesSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const { favorites } = useServices();
  const parishes = useFavorites();
  const leftOver = useLeftOverFavorites();
  const removeFavorite = useRemoveFavorite();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View>
      <View style={styles.heading}>
        <Rubric>{t('profile.favorites')}</Rubric>
        {parishes.length > 0 && (
          <Button
            variant="plain"
            label={isEditing ? t('common.done') : t('profile.edit')}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </View>
      <Sortable.Grid
        customHandle
        activeItemScale={1.02}
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        overDrag="vertical"
        data={parishes}
        onDragEnd={({ data }) => favorites.order(data.map(({ id }) => id))}
        renderItem={({ item: parish }) => {
          const remove = () => removeFavorite(parish);

          return (
            <FavoriteRow parish={parish} onRemove={remove}>
              {isEditing && <EditButtons parish={parish} onRemove={() => void remove()} />}
            </FavoriteRow>
          );
        }}
      />
      {leftOver.length > 0 && (
        <Row
          icon="alert-circle-outline"
          title={t('favorites.choose.title')}
          detail={t('favorites.choose.waiting', { count: leftOver.length })}
          onPress={() => router.push('/choose-favorites')}
        />
      )}
      <Row
        icon="search"
        title={parishes.length > 0 ? t('favorites.findAnother') : t('favorites.findYours')}
        onPress={() => router.push('/find-parish')}
      />
    </View>
  );
}

function EditButtons({ parish, onRemove }: { parish: ParishSummary; onRemove: () => void }) {
  const { t } = useTranslation();
  const { favorites } = useServices();
  const ids = useFavorites().map(({ id }) => id);
  const place = ids.indexOf(parish.id);
  const { name } = parish;

  function moveTo(newPlace: number) {
    const others = ids.filter((id) => id !== parish.id);

    favorites.order([...others.slice(0, newPlace), parish.id, ...others.slice(newPlace)]);
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        icon="arrow-up"
        label={t('profile.moveUp', { name })}
        disabled={place === 0}
        onPress={() => moveTo(place - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('profile.moveDown', { name })}
        disabled={place === ids.length - 1}
        onPress={() => moveTo(place + 1)}
      />
      <IconButton
        icon="trash-outline"
        label={t('profile.removeNamed', { name })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.m },
});
