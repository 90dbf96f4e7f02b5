import type { Occurrence, ParishSummary } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useNow, useToday } from '../../data/current-time';
import { SavedParish } from '../../data/saved-parish';
import { useServices } from '../../data/use-services';
import { Section } from '../../ui/section';
import { ToggleRow } from '../../ui/toggle-row';
import { keyOf } from '../events/occurrences';
import {
  chosenOccurrences,
  freeDatesAround,
  namesakeIdsOf,
  originalDateOf,
  originalTimeOf,
  seriesIdOf,
  weekdaysOf,
} from './chosen-occurrences';
import { PermissionNotice } from './permission-notice';
import { reminderTimeOf } from './reminder-times';
import { useChooseReminders, useReminderChoices } from './use-reminder-choices';

interface Props {
  occurrence: Occurrence;
  parish: ParishSummary;
  /** All the parish's, in the months that a reminder watches. */
  occurrences: Occurrence[];
}

export function EventReminderToggles({ occurrence, parish, occurrences }: Props) {
  const { t } = useTranslation();
  const timeZone = useServices().device.locale.timeZone();
  const now = useNow();
  const today = useToday();
  const { events, minutesBefore } = useReminderChoices();
  const choose = useChooseReminders();

  const covering = events
    .filter((choice) => choice.parish.id === parish.id)
    .filter((choice) =>
      chosenOccurrences(choice, occurrences).map(keyOf).includes(keyOf(occurrence)),
    );
  const everyTime = covering.find(({ date }) => date === null);
  const thisDate = covering.find(({ date }) => date !== null);

  const isTooLate = reminderTimeOf(occurrence, minutesBefore, timeZone) <= now.getTime();
  const lead = occurrence.allDay
    ? t('reminders.allDayLead')
    : t(`reminders.lead.minutes${minutesBefore}`);

  function add(date: string | null) {
    choose.addEvent({
      parish: SavedParish.parse(parish),
      eventId: seriesIdOf(occurrence),
      title: occurrence.title,
      namesakeIds: namesakeIdsOf(occurrence, occurrences),
      weekdays: weekdaysOf(occurrence, occurrences),
      date,
      time: originalTimeOf(occurrence),
      ...freeDatesAround(occurrence, occurrences, today),
    });
  }

  return (
    <>
      <Section title={t('reminders.title')}>
        <ToggleRow
          label={t('reminders.thisDate')}
          hint={isTooLate ? t('reminders.tooLate') : lead}
          value={covering.length > 0 && !isTooLate}
          disabled={everyTime !== undefined || isTooLate}
          onChange={() =>
            thisDate ? choose.removeEvent(thisDate) : add(originalDateOf(occurrence))
          }
        />
        {(occurrence.repeats || everyTime !== undefined) && (
          <ToggleRow
            label={t('reminders.everyTime')}
            hint={t('reminders.everyTimeHint')}
            value={everyTime !== undefined}
            onChange={() => (everyTime ? choose.removeEvent(everyTime) : add(null))}
          />
        )}
      </Section>
      {covering.length > 0 && <PermissionNotice />}
    </>
  );
}
