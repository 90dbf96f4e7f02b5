import { usualRadiusKm } from '@parish/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../data/present';
import { Awaiting } from '../../ui/awaiting';
import { EmptyState } from '../../ui/empty-state';
import { pagedList } from '../../ui/paged-list';
import { ListScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { hasEnded, keyOf } from '../events/occurrences';
import { FilterChips } from './filter-chips';
import { NearbyRow } from './nearby-row';
import { NoTimes } from './no-times';
import { OccasionHeading } from './occasion-heading';
import { PlaceField } from './place-field';
import { TriduumNotice } from './triduum-notice';
import { useNearby, type Filters } from './use-nearby';
import { useWhereabouts } from './use-whereabouts';

export function NearbyScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const whereabouts = useWhereabouts();
  const [filters, setFilters] = useState<Filters>({ category: 'mass', radiusKm: usualRadiusKm });
  const search = useNearby(whereabouts.origin, filters);

  const pages = search.data?.pages ?? [];
  const found = pages.flatMap((page) => page.occurrences).filter((each) => !hasEnded(each, now));
  const places = pages[0]?.places;
  const [place, ...otherPlaces] = places ?? [];

  function whyNoResults() {
    if (search.data) return <NoTimes places={places} onChoose={whereabouts.choose} />;
    if (whereabouts.origin ?? whereabouts.isLocating) return <Awaiting query={search} />;

    return <EmptyState icon="search" message={t('nearby.hint')} />;
  }

  return (
    <ListScreen
      title={t(`nearby.title.${filters.category}`)}
      ListHeaderComponent={
        <View style={{ gap: space.s, paddingBottom: space.s }}>
          <PlaceField whereabouts={whereabouts} />
          {/* A choice of places comes straight under the field, clear of the keyboard. */}
          {otherPlaces.length === 0 && (
            <>
              {place && place.name !== whereabouts.typed && (
                <Text variant="caption" tone="faded">
                  {t('nearby.near', { place: place.name })}
                </Text>
              )}
              <FilterChips filters={filters} onChange={setFilters} />
              {filters.category === 'mass' && <TriduumNotice />}
            </>
          )}
        </View>
      }
      data={found}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <>
          {item.countsFor !== undefined && item.countsFor !== found[index - 1]?.countsFor && (
            <OccasionHeading date={item.countsFor} region={item.parish.calendarRegion} />
          )}
          <NearbyRow occurrence={item} />
        </>
      )}
      ListEmptyComponent={whyNoResults()}
      {...pagedList(search)}
      onRefresh={() => (whereabouts.origin ? search.refetch() : Promise.resolve())}
    />
  );
}
