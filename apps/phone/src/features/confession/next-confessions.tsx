import { useQueries } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useNow, useToday } from '../../data/current-time';
import { useServices } from '../../data/use-services';
import { useFormat } from '../../i18n/use-format';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ListSources } from '../events/list-sources';
import { OccurrenceRow } from '../events/occurrence-row';
import { hasEnded, hasStarted, joinMonths, keyOf } from '../events/occurrences';
import { comingMonths, monthQuery } from '../events/use-occurrences';
import { useFavorites } from '../favorites/use-favorites';
import { parishQuery } from '../parishes/use-parish';

const rowCount = 3;

export function NextConfessions() {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const now = useNow();
  const favorites = useFavorites();
  const saved = useSavedTimes(favorites.map(({ id }) => id));

  const next = saved.occurrences
    .filter((each) => each.category === 'confession' && !each.cancelled && !hasEnded(each, now))
    .slice(0, rowCount);

  return (
    <Section title={t('confession.whenAndWhere')}>
      {next.map((occurrence) => {
        const parish = favorites.find(({ id }) => id === occurrence.parishId);
        if (!parish) return null;

        return (
          <OccurrenceRow
            key={keyOf(occurrence)}
            occurrence={occurrence}
            date={occurrence.localDate}
            day={hasStarted(occurrence, now) ? t('events.underWay') : format.startDay(occurrence)}
            parish={parish}
            namesParish
            showsEnd
          />
        );
      })}
      {next.length === 0 && <Text tone="faded">{t('confession.noTimes')}</Text>}
      <ListSources parishes={saved.parishes} listed={next} />
      <Row
        icon="navigate-outline"
        title={t('nearby.title.confession')}
        detail={t('confession.nearbyDetail')}
        onPress={() => router.push({ pathname: '/nearby', params: { category: 'confession' } })}
      />
    </Section>
  );
}

/** What the phone already holds of these parishes. The queries are disabled, so none is sent. */
function useSavedTimes(parishIds: string[]) {
  const services = useServices();
  const coming = comingMonths(useToday());

  const months = useQueries({
    queries: parishIds.flatMap((id) =>
      coming.map((month) => ({ ...monthQuery(services, id, month), enabled: false })),
    ),
  });
  const parishes = useQueries({
    queries: parishIds.map((id) => ({ ...parishQuery(services, id), enabled: false })),
  });

  return {
    occurrences: joinMonths(months.map(({ data }) => data?.occurrences ?? [])),
    parishes: parishes.flatMap(({ data }) => data ?? []),
  };
}
