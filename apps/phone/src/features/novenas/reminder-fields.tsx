import { useTranslation } from 'react-i18next';
import { TimeField } from '../../ui/picker-fields';
import { ToggleRow } from '../../ui/toggle-row';
import { PermissionNotice } from '../reminders/permission-notice';
import { useChooseReminders } from '../reminders/use-reminder-choices';

const usualTime = '19:00';

interface Props {
  /** Null for no reminder. */
  time: string | null;
  onChange: (time: string | null) => void;
}

export function ReminderFields({ time, onChange }: Props) {
  const { t } = useTranslation();
  const { askPermission } = useChooseReminders();

  function turn(isOn: boolean) {
    onChange(isOn ? usualTime : null);
    if (isOn) askPermission();
  }

  return (
    <>
      <ToggleRow label={t('novenas.remindMe')} value={time !== null} onChange={turn} />
      {time !== null && (
        <>
          <TimeField label={t('novenas.reminderTime')} value={time} onChange={onChange} />
          <PermissionNotice />
        </>
      )}
    </>
  );
}
