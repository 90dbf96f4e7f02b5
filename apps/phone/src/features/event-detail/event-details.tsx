import { isParishMass, type Occurrence, type Parish } from '@parish/contract';
import { addressOf, dotted, nightOf, titleIn } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';
import type { CalendarEntry } from '../../device/device';
import { useErrorToast } from '../../i18n/use-error-message';
import { useFormat } from '../../i18n/use-format';
import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { CancellationNotice } from '../events/cancellation-notice';
import { languageName } from '../events/language-name';
import { lastDateOf } from '../events/occurrences';
import { UnconfirmedWarning } from '../events/unconfirmed-warning';
import { useOccurrenceTimes } from '../events/use-occurrence-times';
import { DirectionsRow } from '../parishes/directions-row';
import { hasTimesSource, TimesSource } from '../parishes/times-source';
import { EventReminderToggles } from '../reminders/event-reminder-toggles';
import { MassLinks } from './mass-links';

interface Props {
  occurrence: Occurrence;
  parish: Parish;
  /** All the parish's, for the reminder switches. */
  occurrences: Occurrence[];
}

export function EventDetails({ occurrence, parish, occurrences }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const { device } = useServices();
  const format = useFormat();
  const appLanguage = useLanguage();
  const showError = useErrorToast();
  const timesOf = useOccurrenceTimes();
  const { start, localDate, allDay, cancelled, language, location, notes } = occurrence;
  const church = occurrence.church ?? parish;

  function addToCalendar() {
    device.addToCalendar(calendarEntryOf(occurrence, parish)).catch(showError);
  }

  return (
    <>
      <Text role="heading" variant="display">
        {titleIn(occurrence, appLanguage)}
      </Text>
      <CancellationNotice occurrence={occurrence} />
      <Section title={t('events.when')}>
        <Text variant="title">{format.date(localDate, 'full')}</Text>
        <Text style={cancelled && { textDecorationLine: 'line-through' }}>
          {dotted(
            timesOf(occurrence),
            !allDay && nightOf(start, appLanguage),
            !allDay && format.foreignZone(start, parish.timezone),
            languageName(t, language),
          )}
        </Text>
        {occurrence.unconfirmed && <UnconfirmedWarning />}
        {occurrence.category !== 'event' && hasTimesSource(parish) && (
          <TimesSource parish={parish} />
        )}
      </Section>
      {occurrence.intention !== undefined && !cancelled && (
        <Section title={t('events.intention')}>
          <Text variant="reading" selectable>
            {occurrence.intention}
          </Text>
        </Section>
      )}
      <Section title={t('events.where')}>
        <Text variant="title">{church.name}</Text>
        {occurrence.church && <Text tone="faded">{parish.name}</Text>}
        {location !== null && <Text>{location}</Text>}
        <DirectionsRow address={addressOf(church)} />
        <Row
          icon="information-circle-outline"
          title={t('events.aboutParish')}
          onPress={() => router.push(`/parishes/${parish.id}`)}
        />
      </Section>
      {notes !== null && (
        <Section title={t('events.notes')}>
          <Text variant="reading" selectable>
            {notes}
          </Text>
        </Section>
      )}
      {isParishMass(occurrence) && <MassLinks mass={occurrence} parish={parish} />}
      <EventReminderToggles occurrence={occurrence} parish={parish} occurrences={occurrences} />
      {!cancelled && (
        <Button icon="calendar-outline" label={t('events.addToCalendar')} onPress={addToCalendar} />
      )}
    </>
  );
}

function calendarEntryOf(occurrence: Occurrence, parish: Parish): CalendarEntry {
  const { title, start, end, localDate, allDay, location, notes } = occurrence;
  const church = occurrence.church ?? parish;

  const details = {
    title,
    location: `${church.name}, ${addressOf(church)}`,
    notes: [location, notes].filter(Boolean).join('\n'),
  };

  if (!allDay) {
    return { ...details, start: new Date(start), end: new Date(end), timeZone: parish.timezone };
  }

  // A phone's calendar reads whole days by its own clock, where the parish's midnight may be the day before.
  return {
    ...details,
    allDay,
    start: new Date(`${localDate}T00:00:00`),
    end: new Date(`${lastDateOf(occurrence)}T23:59:00`),
  };
}
