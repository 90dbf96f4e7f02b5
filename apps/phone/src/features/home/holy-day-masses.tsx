import {
  isParishMass,
  type Occurrence,
  type Parish,
  type ParishSummary,
  runningOn,
} from '@parish/contract';
import { anticipatedMass } from '@parish/liturgy/calendar';
import { addDays } from '@parish/liturgy/dates';
import type { CalendarDay } from '@parish/liturgy/vocabulary';
import { dotted } from '@parish/presentation';
import { type Href, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { Chip, Chips } from '../../ui/chip';
import { Text } from '../../ui/text';
import { languageName } from '../events/language-name';
import { occurrenceHref, openedMassOf } from '../events/occurrence-href';
import { hasEnded, keyOf, liturgicalTimeOf } from '../events/occurrences';
import { UnconfirmedWarning } from '../events/unconfirmed-warning';
import { useDayWithEve } from '../events/use-occurrences';
import { useCalendarDay } from '../liturgy/use-calendar-days';
import { useParish } from '../parishes/use-parish';
import { readingsHref } from '../readings/readings-params';

/** One parish's Masses for a holy day, less those that are over. */
export function HolyDayMasses({ day, parish }: { day: CalendarDay; parish: ParishSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const eveDate = addDays(day.date, -1);
  const eve = useCalendarDay(eveDate, parish.calendarRegion);
  const query = useDayWithEve(parish.id, day.date);
  const details = useParish(parish.id).data;

  const masses = query.occurrences.filter((each) => each.countsFor === day.date && !each.cancelled);
  const toCome = masses.filter((mass) => !hasEnded(mass, now));

  /** A vigil is listed here as the feast's, so it opens the feast's readings and not its own day's. */
  function vigilHref(vigil: Occurrence) {
    const anticipated = eve && anticipatedMass(eve, day, liturgicalTimeOf(vigil));

    return readingsHref({
      date: day.date,
      ...anticipated,
      region: parish.calendarRegion,
      ...openedMassOf(vigil, parish),
    });
  }

  function whyNoMass() {
    if (masses.length > 0) return t('home.holyDay.over');

    // A month that release 0.1.0 saved does not say which Masses count.
    const hasOtherMass = runningOn(day.date, query.occurrences).some(
      (each) => isParishMass(each) && !each.cancelled,
    );

    return details && keepsItsOwnTimes(details) && !hasOtherMass
      ? t('home.holyDay.noneListed')
      : t('home.holyDay.unknown');
  }

  return (
    <>
      <MassTimes
        heading={t('home.holyDay.vigil', { weekday: format.date(eveDate, 'weekday') })}
        masses={toCome.filter(({ localDate }) => localDate === eveDate)}
        parish={parish}
        hrefOf={vigilHref}
      />
      <MassTimes
        heading={format.date(day.date, 'weekday')}
        masses={toCome.filter(({ localDate }) => localDate === day.date)}
        parish={parish}
        hrefOf={(mass) => occurrenceHref(mass, parish)}
      />
      {query.error !== null && <Text tone="faded">{t('home.holyDay.notLoaded')}</Text>}
      {query.isLoaded && toCome.length === 0 && <Text tone="faded">{whyNoMass()}</Text>}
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
  hrefOf: (mass: Occurrence) => Href;
}

function MassTimes({ heading, masses, parish, hrefOf }: MassTimesProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();

  if (masses.length === 0) return null;

  function labelOf({ start, language, church }: Occurrence) {
    const time = format.parishTime(start, parish.timezone);

    return dotted(time, languageName(t, language), church?.name);
  }

  const chipOf = (mass: Occurrence) => (
    <Chip
      key={keyOf(mass)}
      label={labelOf(mass)}
      spokenLabel={dotted(
        labelOf(mass),
        heading,
        parish.name,
        mass.unconfirmed && t('events.unconfirmed', { count: 1 }),
      )}
      onPress={() => router.push(hrefOf(mass))}
    />
  );

  const confirmed = masses.filter((mass) => !mass.unconfirmed);
  const unconfirmed = masses.filter((mass) => mass.unconfirmed);

  return (
    <>
      <Text variant="caption" tone="faded">
        {heading}
      </Text>
      {confirmed.length > 0 && <Chips>{confirmed.map(chipOf)}</Chips>}
      {unconfirmed.length > 0 && (
        <>
          <Chips>{unconfirmed.map(chipOf)}</Chips>
          <UnconfirmedWarning count={unconfirmed.length} />
        </>
      )}
    </>
  );
}
