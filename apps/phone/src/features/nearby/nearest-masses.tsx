import type { Parish } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../data/current-time';
import { QueryFallback } from '../../ui/query-fallback';
import { Section } from '../../ui/section';
import { TextLink } from '../../ui/text-link';
import { hasStarted, keyOf } from '../events/occurrences';
import { nearbyHref } from '../location/starting-point';
import { NearbyRow } from './nearby-row';
import type { useNearestMasses } from './use-nearest-masses';

interface Props {
  parish: Parish;
  query: ReturnType<typeof useNearestMasses>;
}

export function NearestMasses({ parish, query }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const masses = query.data?.occurrences.filter((mass) => !hasStarted(mass, now));

  return (
    <Section title={t('times.nearest')}>
      {masses ? (
        masses.map((mass) => <NearbyRow key={keyOf(mass)} occurrence={mass} />)
      ) : (
        <QueryFallback query={query} />
      )}
      <TextLink label={t('times.massesNearby')} onPress={() => router.push(nearbyHref(parish))} />
    </Section>
  );
}
