import { useTranslation } from 'react-i18next';
import { ChooseOne } from '../../ui/choices';
import { TimeField } from '../../ui/picker-fields';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ToggleRow } from '../../ui/toggle-row';
import { ChosenEventRow } from './chosen-event-row';
import { NovenaRows } from './novena-rows';
import { PermissionNotice } from './permission-notice';
import { leadsInMinutes } from './reminder-choices';
import { useChooseReminders, useReminderChoices } from './use-reminder-choices';

export function RemindersScreen() {
  const { t } = useTranslation();
  const choices = useReminderChoices();
  const choose = useChooseReminders();

  return (
    <Screen title={t('reminders.title')}>
      <PermissionNotice />
      <Section title={t('reminders.churchYear')}>
        <ToggleRow
          label={t('reminders.holyDays')}
          hint={t('reminders.holyDaysHint')}
          value={choices.holyDays}
          onChange={(isOn) => choose.turn('holyDays', isOn)}
        />
        <ToggleRow
          label={t('reminders.readings')}
          hint={t('reminders.readingsHint')}
          value={choices.readings}
          onChange={(isOn) => choose.turn('readings', isOn)}
        />
      </Section>
      {choices.readings && (
        <TimeField
          label={t('reminders.readingsTime')}
          value={choices.readingsTime}
          onChange={(readingsTime) => choose.setTiming({ readingsTime })}
        />
      )}
      <NovenaRows />
      <Section title={t('reminders.events')}>
        <ChooseOne
          options={leadsInMinutes}
          nameOf={(minutes) => t(`reminders.lead.minutes${minutes}`)}
          chosen={choices.minutesBefore}
          onChange={(minutesBefore) => choose.setTiming({ minutesBefore })}
        />
        {choices.events.map((choice) => (
          <ChosenEventRow key={choice.id} choice={choice} />
        ))}
      </Section>
      <Text tone="faded">{t('reminders.howToAdd')}</Text>
    </Screen>
  );
}
