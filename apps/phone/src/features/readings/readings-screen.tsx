import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useBrowsedDate } from '../../data/use-browsed-date';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { TextLink } from '../../ui/text-link';
import { useKeepAwake } from '../reading-tools/use-keep-awake';
import { DayOfReadings } from './day-of-readings';
import { DayStepper } from './day-stepper';
import { useReadingsParams } from './readings-params';
import { useReadings } from './use-readings';
import { EveOfFeastLink, VigilLink } from './vigil-link';

export function ReadingsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { date: openedAt, region, mass, massTime } = useReadingsParams();

  const [browsedDate, browseTo] = useBrowsedDate();
  const date = browsedDate ?? openedAt;
  const query = useReadings(date, region);

  useKeepAwake();

  return (
    <Screen
      title={t('tabs.readings')}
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
      {date === openedAt && massTime !== undefined ? (
        <VigilLink date={date} massTime={massTime} region={region} />
      ) : (
        <EveOfFeastLink date={date} region={region} />
      )}
      {date === openedAt && <MassReminderLink />}
      <DayOfReadings
        key={`${date} ${region}`}
        date={date}
        region={region}
        query={query}
        initialMass={date === openedAt ? mass : undefined}
      />
    </Screen>
  );
}

/** Tapping a Mass opens its readings, so its details and reminders are linked from here. */
function MassReminderLink() {
  const { t } = useTranslation();
  const router = useRouter();
  const { eventId: id, parishId, date, massTime: time, originalStart } = useReadingsParams();

  if (!id || !parishId || !time) return null;

  return (
    <TextLink
      label={t('reminders.ofThisMass')}
      onPress={() =>
        router.push({
          pathname: '/events/[id]',
          params: { id, parishId, date, time, originalStart },
        })
      }
    />
  );
}
