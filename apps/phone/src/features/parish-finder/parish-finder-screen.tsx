import { limits, milesOf, type FoundParish, type FoundParishes } from '@parish/contract';
import { dotted, placeOf } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { HeaderButton } from '../../ui/header-button';
import { pagedList } from '../../ui/paged-list';
import { QueryFallback } from '../../ui/query-fallback';
import { Row } from '../../ui/row';
import { ListScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { FavoriteStar } from '../favorites/favorite-star';
import { LocationError } from '../location/location-error';
import { useLocating } from '../location/use-locating';
import { NearbyLink } from '../nearby/nearby-link';
import { useParishSearch } from './use-parish-search';

export function ParishFinderScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const [typed, setTyped] = useState('');

  const locating = useLocating();
  const located = locating.data;
  const search = useParishSearch(typed, located?.status === 'found' ? located.position : undefined);

  const pages = search?.data?.pages ?? [];

  // A parish that is added between two pages moves another onto both.
  const found = new Map(pages.flatMap((page) => page.parishes).map((each) => [each.id, each]));

  function searchNearMe() {
    locating.mutate(undefined, {
      onSuccess({ status }) {
        if (status === 'found') setTyped('');
      },
    });
  }

  function whyNoResults() {
    if (search?.data) return <EmptyState icon="search" message={t('parishes.noResults')} />;
    if (search) return <QueryFallback query={search} />;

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
            onPress={searchNearMe}
          />
          <LocationError located={located} />
          {pages[0] && <LooseMatchNote page={pages[0]} />}
        </View>
      }
      data={[...found.values()]}
      keyExtractor={(parish) => parish.id}
      renderItem={({ item }) => <FoundParishRow parish={item} />}
      ListEmptyComponent={whyNoResults()}
      {...(search && pagedList(search))}
      // Android rebuilds a list that gains a refresh control, and the field would lose its keyboard.
      onRefresh={undefined}
    />
  );
}

function LooseMatchNote({ page: { nearestTo, partial } }: { page: FoundParishes }) {
  const { t } = useTranslation();
  if (!nearestTo && !partial) return null;

  return (
    <Text variant="caption" tone="faded">
      {nearestTo ? t('parishes.nearestTo', { place: nearestTo }) : t('parishes.partialMatches')}
    </Text>
  );
}

function FoundParishRow({ parish }: { parish: FoundParish }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { church, distanceKm } = parish;
  const site = church ?? parish;
  const place = [site.street, placeOf(site)].filter(Boolean).join(', ');
  const where = church ? t('parishes.otherChurchFound', { name: church.name, place }) : place;
  const distance = distanceKm !== undefined && t('parishes.miles', { miles: milesOf(distanceKm) });

  return (
    <Row
      title={parish.name}
      detail={dotted(where, distance)}
      accessory={<FavoriteStar parish={parish} />}
      onPress={() => router.push(`/parishes/${parish.id}`)}
    />
  );
}
