import {
  asSeenOn,
  isParishMass,
  minutesBetween,
  minutesInDay,
  type Occurrence,
  type ParishSummary,
} from '@parish/contract';
import { dateInZone } from '@parish/presentation';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { QueryFallback } from '../../ui/query-fallback';
import { Section } from '../../ui/section';
import { TextLink } from '../../ui/text-link';
import { FavoriteOccurrenceRow } from '../events/favorite-occurrence-row';
import { ListSources } from '../events/list-sources';
import { NothingScheduledAt } from '../events/nothing-scheduled';
import { hasEnded, hasStarted, keyOf } from '../events/occurrences';
import { useComingOccurrences } from '../events/use-occurrences';
import { ClosedParishes } from '../parishes/closed-parishes';
import { UnknownTimes } from '../parishes/unknown-times';
import { useParishes } from '../parishes/use-parish';
import { HolyDayNotices } from './holy-day-notices';
import { NextMass } from './next-mass';

const rowCount = 3;

interface Props {
  parishes: ParishSummary[];
  /** Goes straight under the next Mass. */
  children: ReactNode;
}

/** The next Mass, set large, and then the rest of the next three events. */
export function ComingUp({ parishes, children }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const format = useFormat();
  const now = useNow();
  const parishIds = parishes.map(({ id }) => id);
  const query = useComingOccurrences(parishIds);
  const details = useParishes(parishIds);

  const todayAt = new Map(parishes.map(({ id, timezone }) => [id, dateInZone(now, timezone)]));

  /** Its first day or, once that has passed, today. */
  function dateOf({ parishId, localDate }: Occurrence) {
    const today = todayAt.get(parishId);

    return today && today > localDate ? today : localDate;
  }

  const coming = query.occurrences
    .filter((occurrence) => !hasEnded(occurrence, now))
    .map((occurrence) => asSeenOn(dateOf(occurrence), occurrence));

  // Where we do not know the regular Masses, a single one is unlikely to be the next.
  const unknownIds = details.parishes.filter((each) => each.massTimesUnknown).map(({ id }) => id);
  const nextMass = coming
    .filter(({ parishId }) => !unknownIds.includes(parishId))
    .find(
      (each) => isParishMass(each) && !each.allDay && !each.cancelled && !hasStarted(each, now),
    );
  const nextMassParish = parishes.find(({ id }) => id === nextMass?.parishId);

  const nextFew = rowsOf(coming);
  const rows = nextFew.filter((occurrence) => occurrence !== nextMass);
  const isEmpty = query.isLoaded && coming.length === 0;
  const isExplained =
    details.isLoaded &&
    details.parishes.every((each) => each.massTimesUnknown || each.closedAt !== undefined);

  return (
    <>
      {nextMass && nextMassParish && (
        <NextMass mass={nextMass} parish={nextMassParish} namesParish={parishes.length > 1} />
      )}
      {children}
      <ClosedParishes parishes={details.parishes} />
      <UnknownTimes parishes={details.parishes} isAmongSeveral={parishes.length > 1} />
      <HolyDayNotices parishes={parishes} />
      {!(isEmpty && isExplained) && (
        <Section title={t('home.comingUp')}>
          {rows.map((occurrence) => {
            const isUnderWay =
              hasStarted(occurrence, now) &&
              !occurrence.cancelled &&
              !isOnLaterDay(occurrence, dateOf(occurrence));
            const day = hasStarted(occurrence, now)
              ? format.nearDay(dateOf(occurrence))
              : format.startDay(occurrence);

            return (
              <FavoriteOccurrenceRow
                key={keyOf(occurrence)}
                occurrence={occurrence}
                date={dateOf(occurrence)}
                day={isUnderWay ? t('events.underWay') : day}
                showsEnd={isUnderWay}
              />
            );
          })}
          {!query.isLoaded && coming.length < rowCount && <QueryFallback query={query} />}
          {isEmpty && !details.isLoaded && <QueryFallback query={details} />}
          {isEmpty && details.isLoaded && <NothingScheduledAt parishes={details.parishes} />}
          <ListSources parishes={details.parishes} listed={nextFew} />
          <TextLink label={t('home.fullCalendar')} onPress={() => router.navigate('/calendar')} />
        </Section>
      )}
    </>
  );
}

/** An event of several days may shut for the night, and we do not know when it opens again. */
function isOnLaterDay({ start, end, localDate }: Occurrence, date: string) {
  return date > localDate && minutesBetween(start.slice(0, 16), end.slice(0, 16)) > minutesInDay;
}

/**
 * The next few that take place, with the cancellations among them. To keep the list short, only its
 * first days show cancellations, but each of those shows all that the list passes over.
 */
function rowsOf(coming: Occurrence[]) {
  const takingPlace = coming.filter(({ cancelled }) => !cancelled).slice(0, rowCount);
  const last = takingPlace[rowCount - 1];
  const reached = last ? coming.slice(0, coming.indexOf(last) + 1) : coming;
  const firstDays = coming.slice(0, rowCount).map(({ localDate }) => localDate);

  return reached.filter(({ cancelled, localDate }) => !cancelled || firstDays.includes(localDate));
}
