import { usualRadiusKm } from '@parish/contract';
import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow, useToday } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { pagedList } from '../../ui/paged-list';
import { QueryFallback } from '../../ui/query-fallback';
import { ListScreen } from '../../ui/screen';
import { Rubric } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { hasEnded, keyOf } from '../events/occurrences';
import { useCalendarRegion } from '../favorites/use-favorites';
import { useCalendarDay } from '../liturgy/use-calendar-days';
import { FilterChips } from './filter-chips';
import { NearbyRow } from './nearby-row';
import { NothingFound } from './nothing-found';
import { PlaceField } from './place-field';
import { nearbyCategories, useNearby, type Filters } from './use-nearby';
import { useSearchOrigin } from './use-search-origin';
import { WhichPlace } from './which-place';

export function NearbyScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const searchOrigin = useSearchOrigin();
  const params = useLocalSearchParams<{ category?: string }>();
  const [filters, setFilters] = useState<Filters>({
    category: nearbyCategories.find((each) => each === params.category) ?? 'mass',
    radiusKm: usualRadiusKm,
  });
  const search = useNearby(searchOrigin.origin, filters);

  const pages = search.data?.pages ?? [];
  const found = pages.flatMap((page) => page.occurrences).filter((each) => !hasEnded(each, now));
  const places = pages[0]?.places;
  const [place, ...otherPlaces] = places ?? [];

  function whyNoResults() {
    if (places && places.length !== 1) {
      return <WhichPlace places={places} onChoose={searchOrigin.choose} />;
    }
    if (pages[0]) {
      return <NothingFound reason={pages[0].whyEmpty} filters={filters} onChange={setFilters} />;
    }
    if (searchOrigin.origin ?? searchOrigin.isLocating) return <QueryFallback query={search} />;

    return <EmptyState icon="search" message={t('nearby.hint')} />;
  }

  return (
    <ListScreen
      title={t(`nearby.title.${filters.category}`)}
      ListHeaderComponent={
        <View style={{ gap: space.s, paddingBottom: space.s }}>
          <PlaceField searchOrigin={searchOrigin} />
          {/* A choice of places comes straight under the field, clear of the keyboard. */}
          {otherPlaces.length === 0 && (
            <>
              {place && place.name !== searchOrigin.typed && (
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
      onRefresh={() => (searchOrigin.origin ? search.refetch() : Promise.resolve())}
    />
  );
}

/** During the Triduum, says why no Mass is listed soon, and where its other liturgies are. */
function TriduumNotice() {
  const { t } = useTranslation();
  const today = useCalendarDay(useToday(), useCalendarRegion());

  if (today?.season !== 'triduum') return null;

  return <Notice icon="information-circle-outline">{t('nearby.triduum')}</Notice>;
}

/** Names the Sunday or the holy day that the Masses under it count for. */
function OccasionHeading({ date, region }: { date: string; region: CalendarRegion }) {
  const format = useFormat();
  const day = useCalendarDay(date, region);

  return (
    <View style={{ paddingTop: space.m }}>
      <Rubric>{format.date(date, 'day')}</Rubric>
      {day && <Text variant="title">{day.celebrations[0].title}</Text>}
    </View>
  );
}
