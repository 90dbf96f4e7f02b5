import { limits } from '@parish/contract';
import { calendarRange, searchCalendar, type FoundCelebration } from '@parish/liturgy/calendar';
import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { useLanguage } from '../../i18n/use-language';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { readingsHref } from '../readings/readings-params';
import { CelebrationRow } from './celebration-row';

export function SearchResults({ text, region }: { text: string; region: CalendarRegion }) {
  const { t } = useTranslation();
  const today = useToday();
  const language = useLanguage();

  // A search reads all the calendar's years, which is too slow to repeat at each key.
  const results = useMemo(
    () => searchCalendar(text, { today, region, language }),
    [text, today, region, language],
  );

  if (results.length === 0) {
    const years = { first: calendarRange.first.slice(0, 4), last: calendarRange.last.slice(0, 4) };

    return <EmptyState icon="search" message={t('liturgy.search.nothingFound', years)} />;
  }

  return (
    <View>
      {results.slice(0, limits.searchResults).map((found) => (
        <SearchResult key={found.celebration.id} found={found} region={region} />
      ))}
      {results.length > limits.searchResults && (
        <Text tone="faded" style={{ paddingTop: space.m }}>
          {t('liturgy.search.more')}
        </Text>
      )}
    </View>
  );
}

function SearchResult({ found, region }: { found: FoundCelebration; region: CalendarRegion }) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const { day, celebration, movedFrom, displacedOn } = found;

  return (
    <CelebrationRow
      day={day}
      celebration={celebration}
      onPress={() =>
        router.push(readingsHref({ date: day.date, region, celebrationId: celebration.id }))
      }
    >
      <Text variant="title">{format.date(day.date, 'full')}</Text>
      {movedFrom !== undefined && (
        <Text variant="caption">
          {t('liturgy.search.moved', { date: format.date(movedFrom, 'monthAndDay') })}
        </Text>
      )}
      {displacedOn && (
        <Text variant="caption">
          {t('liturgy.search.displaced', {
            date: format.date(displacedOn.date, 'date'),
            title: displacedOn.celebrations[0].title,
          })}
        </Text>
      )}
    </CelebrationRow>
  );
}
