import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import type { EventChoice, ReminderChoices } from './reminder-choices';

export function useReminderChoices() {
  return useStore(useServices().reminderChoices);
}

/** Turning a reminder on asks for permission, if the app has never asked. */
export function useChooseReminders() {
  const { t } = useTranslation();
  const { device, pushPermission, reminderChoices } = useServices();
  const showError = useErrorToast();

  function askPermission() {
    device.reminders
      .openChannel(t('reminders.title'))
      .then(() => pushPermission.askOnce())
      .catch(showError);
  }

  return {
    askPermission,

    turn(kind: 'holyDays' | 'readings', isOn: boolean) {
      reminderChoices.setState({ [kind]: isOn });
      if (isOn) askPermission();
    },

    setTiming(timing: Partial<Pick<ReminderChoices, 'readingsTime' | 'minutesBefore'>>) {
      reminderChoices.setState(timing);
    },

    addEvent(choice: Omit<EventChoice, 'id'>) {
      const { events } = reminderChoices.getState();

      reminderChoices.setState({ events: [...events, { ...choice, id: device.newId() }] });
      askPermission();
    },

    removeEvent(choice: EventChoice) {
      const { events } = reminderChoices.getState();

      reminderChoices.setState({ events: events.filter(({ id }) => id !== choice.id) });
    },
  };
}
