import type { Occurrence, ParishSummary } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useNow, useToday } from '../../data/present';
import { useServices } from '../../data/use-services';
import { Section } from '../../ui/section';
import { ToggleRow } from '../../ui/toggle-row';
import { useOccurrences } from '../events/use-occurrences';
import { keyOf } from '../events/occurrences';
import { SavedParish } from '../favorites/saved-parish';
import { chosenOccurrences, monthsToWatch, originalDateOf } from './chosen-occurrences';
import { PermissionNotice } from './permission-notice';
import { reminderTimeOf } from './reminder-times';
import { useChooseReminders, useReminderChoices } from './use-reminder-choices';

interface Props {
  occurrence: Occurrence;
  parish: ParishSummary;
}

export function EventReminderToggles({ occurrence, parish }: Props) {
  const { t } = useTranslation();
  const timeZone = useServices().device.locale.timeZone();
  const now = useNow();
  const { events, minutesBefore } = useReminderChoices();
  const choose = useChooseReminders();
  const months = monthsToWatch(occurrence.localDate, useToday());
  const { occurrences } = useOccurrences([parish.id], months);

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
    const { eventId, title } = occurrence;
    const namesakes = occurrences.filter(
      (each) => each.title === title && each.eventId !== eventId,
    );
    const namesakeIds = [...new Set(namesakes.map((each) => each.eventId))];

    choose.addEvent({ parish: SavedParish.parse(parish), eventId, title, namesakeIds, date });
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
        <ToggleRow
          label={t('reminders.everyTime')}
          hint={t('reminders.everyTimeHint')}
          value={everyTime !== undefined}
          onChange={() => (everyTime ? choose.removeEvent(everyTime) : add(null))}
        />
      </Section>
      {covering.length > 0 && <PermissionNotice />}
    </>
  );
}
