import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBrowsedDate } from '../../data/use-browsed-date';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { useKeepAwake } from '../reading-tools/use-keep-awake';
import { DayOfReadings } from './day-of-readings';
import { DayStepper } from './day-stepper';
import { useOpenedMass, useReadingsParams } from './readings-params';
import { useReadings } from './use-readings';
import { EveOfFeastLink, VigilLink } from './vigil-link';

export function ReadingsScreen({ massHeading }: { massHeading?: ReactNode }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { date: openedAt, region, celebrationId, mass, massTime } = useReadingsParams();
  const openedMass = useOpenedMass();

  const [browsedDate, browseTo] = useBrowsedDate();
  const date = browsedDate ?? openedAt;
  const query = useReadings(date, region);

  useKeepAwake();

  return (
    <Screen
      title={t('tabs.readings')}
      hasSavedContent={query.data !== undefined}
      actions={
        <IconButton
          icon="calendar-number-outline"
          label={t('liturgy.calendarTitle')}
          onPress={() =>
            router.push({ pathname: '/liturgical-calendar', params: { date, region } })
          }
        />
      }
      onRefresh={query.refetch}
    >
      <DayStepper date={date} onChange={browseTo} />
      {date === openedAt && massHeading}
      {date === openedAt && massTime !== undefined ? (
        <VigilLink date={date} massTime={massTime} region={region} openedMass={openedMass} />
      ) : (
        <EveOfFeastLink date={date} region={region} />
      )}
      <DayOfReadings
        key={`${date} ${region}`}
        date={date}
        region={region}
        query={query}
        initialTab={date === openedAt ? { celebrationId, mass } : {}}
      />
    </Screen>
  );
}
