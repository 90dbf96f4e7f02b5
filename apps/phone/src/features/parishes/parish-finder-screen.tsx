import { limits, placeOf, type FoundParish } from '@parish/contract';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../data/use-services';
import { Awaiting } from '../../ui/awaiting';
import { Button } from '../../ui/button';
import { dotted } from '../../ui/dotted';
import { EmptyState } from '../../ui/empty-state';
import { HeaderButton } from '../../ui/header-button';
import { Row } from '../../ui/row';
import { ListScreen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { FavoriteStar } from '../favorites/favorite-star';
import { NearbyLink } from '../nearby/nearby-link';
import { milesOf } from './distance';
import { LocationTrouble } from './location-trouble';
import { useParishSearch } from './use-parish-search';

export function ParishFinderScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { device } = useServices();
  const [typed, setTyped] = useState('');

  const locating = useMutation({
    mutationFn: () => device.location.currentPosition(),
    onSuccess({ status }) {
      if (status === 'found') setTyped('');
    },
  });
  const located = locating.data;
  const search = useParishSearch(typed, located?.status === 'found' ? located.position : undefined);

  function whyNoResults() {
    if (search?.data) return <EmptyState icon="search" message={t('parishes.noResults')} />;
    if (search) return <Awaiting query={search} />;

    const hint = typed
      ? t('parishes.searchTooShort', { count: limits.searchMinLength })
      : t('parishes.searchHint');

    return (
      <View>
        <EmptyState icon="search" message={hint} />
        <NearbyLink />
      </View>
    );
  }

  return (
    <ListScreen
      title={t('parishes.finderTitle')}
      actions={
        <HeaderButton
          label={t('common.done')}
          onPress={() => (router.canGoBack() ? router.back() : router.replace('/'))}
        />
      }
      ListHeaderComponent={
        <View style={{ gap: space.m, paddingBottom: space.s }}>
          <TextField
            label={t('parishes.searchLabel')}
            role="searchbox"
            value={typed}
            onChangeText={setTyped}
            maxLength={limits.searchMaxLength}
            autoCorrect={false}
            returnKeyType="search"
            clearButtonMode="while-editing"
          />
          <Button
            variant="outlined"
            icon="navigate-outline"
            label={t('parishes.nearMe')}
            busy={locating.isPending}
            onPress={() => locating.mutate()}
          />
          <LocationTrouble located={located} />
        </View>
      }
      data={search?.data?.parishes ?? []}
      keyExtractor={(parish) => parish.id}
      renderItem={({ item }) => <FoundParishRow parish={item} />}
      ListEmptyComponent={whyNoResults()}
    />
  );
}

function FoundParishRow({ parish }: { parish: FoundParish }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { distanceKm } = parish;
  const distance = distanceKm !== undefined && t('parishes.miles', { miles: milesOf(distanceKm) });

  return (
    <Row
      title={parish.name}
      detail={dotted(placeOf(parish), distance)}
      accessory={<FavoriteStar parish={parish} />}
      onPress={() => router.push(`/parishes/${parish.id}`)}
    />
  );
}
