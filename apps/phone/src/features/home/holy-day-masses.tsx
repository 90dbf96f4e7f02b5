import type { Occurrence, Parish, ParishSummary } from '@parish/contract';
import { anticipatedMass } from '@parish/liturgy/calendar';
import { addDays } from '@parish/liturgy/dates';
import type { CalendarDay } from '@parish/liturgy/vocabulary';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { Chip, Chips } from '../../ui/chip';
import { Text } from '../../ui/text';
import { languageName } from '../events/language-name';
import { occurrenceHref } from '../events/occurrence-href';
import { hasEnded, keyOf, startTimeOf } from '../events/occurrences';
import { useDayWithEve } from '../events/use-occurrences';
import { UsualTimesWarning } from '../events/usual-times-warning';
import { useCalendarDay } from '../liturgy/use-calendar-days';
import { useParish } from '../parishes/use-parish';

/** One parish's Masses for a holy day, less those that are over. */
export function HolyDayMasses({ day, parish }: { day: CalendarDay; parish: ParishSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const eveDate = addDays(day.date, -1);
  const eve = useCalendarDay(eveDate, parish.calendarRegion);
  const query = useDayWithEve(parish.id, day.date);
  const details = useParish(parish.id).data;

  const { vigils, onTheDay } = massesFor(day, eve, query.occurrences);
  const masses = [...vigils, ...onTheDay];
  const isToCome = (mass: Occurrence) => !hasEnded(mass, now);

  function whyNoMass() {
    if (masses.length > 0) return t('home.holyDay.over');

    return details && keepsItsOwnTimes(details)
      ? t('home.holyDay.noneListed')
      : t('home.holyDay.unknown');
  }

  return (
    <>
      <MassTimes
        heading={t('home.holyDay.vigil', { weekday: format.date(eveDate, 'weekday') })}
        masses={vigils.filter(isToCome)}
        parish={parish}
      />
      <MassTimes
        heading={format.date(day.date, 'weekday')}
        masses={onTheDay.filter(isToCome)}
        parish={parish}
      />
      {masses.some(isToCome) && <UsualTimesWarning parish={parish} date={day.date} />}
      {query.error !== null && <Text tone="faded">{t('home.holyDay.notLoaded')}</Text>}
      {query.isLoaded && !masses.some(isToCome) && <Text tone="faded">{whyNoMass()}</Text>}
    </>
  );
}

/** A directory gives only the usual week, so it cannot say that a holy day has no Mass. */
function keepsItsOwnTimes({ massTimesUnknown, timesConfirmedAt, timesListedAt }: Parish) {
  return !massTimesUnknown && (timesConfirmedAt !== null || timesListedAt === null);
}

interface MassTimesProps {
  heading: string;
  masses: Occurrence[];
  parish: ParishSummary;
}

function MassTimes({ heading, masses, parish }: MassTimesProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();

  if (masses.length === 0) return null;

  function labelOf({ start, language, church }: Occurrence) {
    const time = format.parishTime(start, parish.timezone);

    return dotted(time, languageName(t, language), church?.name);
  }

  return (
    <>
      <Text variant="caption" tone="faded">
        {heading}
      </Text>
      <Chips>
        {masses.map((mass) => (
          <Chip
            key={keyOf(mass)}
            label={labelOf(mass)}
            spokenLabel={dotted(labelOf(mass), heading, parish.name)}
            onPress={() => router.push(occurrenceHref(mass, parish))}
          />
        ))}
      </Chips>
    </>
  );
}

/** The day's Masses that take place: on the evening before, and on the day itself. */
function massesFor(day: CalendarDay, eve: CalendarDay | undefined, occurrences: Occurrence[]) {
  const masses = occurrences.filter(({ category, cancelled }) => category === 'mass' && !cancelled);

  return {
    vigils: masses.filter(
      (mass) =>
        mass.localDate === eve?.date && anticipatedMass(eve, day, startTimeOf(mass)) !== undefined,
    ),
    onTheDay: masses.filter(({ localDate }) => localDate === day.date),
  };
}
