import { limits } from '@parish/contract';
import { placeOf } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useFavorites, useLeftOverFavorites } from './use-favorites';
import { useRemoveFavorite } from './use-remove-favorite';

/** For someone whose favorites as a guest and in their account are together past the limit. */
export function ChooseFavoritesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { favorites } = useServices();
  const removeFavorite = useRemoveFavorite();
  const inAccount = useFavorites();
  const leftOver = useLeftOverFavorites();
  const [droppedIds, setDroppedIds] = useState(() => leftOver.map(({ id }) => id));

  const candidates = [...leftOver, ...inAccount];
  const isKept = ({ id }: { id: string }) => !droppedIds.includes(id);
  const kept = candidates.filter(isKept).length;
  const limit = limits.favoriteParishes;

  function toggle(parish: { id: string }) {
    setDroppedIds(
      isKept(parish) ? [...droppedIds, parish.id] : droppedIds.filter((id) => id !== parish.id),
    );
  }

  async function keepChosen() {
    for (const parish of inAccount.filter((favorite) => !isKept(favorite))) {
      const wasRemoved = await removeFavorite(parish);
      if (!wasRemoved) return;
    }

    for (const parish of leftOver.filter(isKept)) favorites.add(parish);
    favorites.forgetLeftOver();

    if (router.canGoBack()) router.back();
    else router.replace('/');
  }

  return (
    <Screen title={t('favorites.choose.title')}>
      <Text tone="faded">{t('favorites.choose.why', { limit })}</Text>
      <Section title={t('favorites.choose.tally', { kept, limit })}>
        {candidates.map((parish) => (
          <Row
            key={parish.id}
            title={parish.name}
            detail={placeOf(parish)}
            selected={isKept(parish)}
            onPress={() => toggle(parish)}
          />
        ))}
      </Section>
      {kept > limit && <Notice icon="star-outline">{t('favorites.limit')}</Notice>}
      <Button
        label={t('favorites.choose.keep')}
        disabled={kept > limit}
        onPress={() => void keepChosen()}
      />
    </Screen>
  );
}
