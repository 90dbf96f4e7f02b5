import type { DatePickerProps, PickerProps } from '@parish/phone/src/device/device';
import { useState } from 'react';

const control = { margin: 2, padding: 12 };

function showModal(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

export function DatePicker(props: DatePickerProps) {
  return <Picker type="date" {...props} />;
}

export function TimePicker(props: PickerProps) {
  return <Picker type="time" {...props} />;
}

function Picker({
  type,
  value,
  min,
  max,
  labels,
  onPick,
  onCancel,
}: DatePickerProps & { type: 'date' | 'time' }) {
  const [chosen, setChosen] = useState(value);

  return (
    <dialog
      ref={showModal}
      onCancel={onCancel}
      style={{ font: '15px system-ui', colorScheme: 'light dark' }}
    >
      <form method="dialog" onSubmit={() => onPick(chosen)}>
        <label style={{ display: 'grid', gap: 8, marginBottom: 8 }}>
          {labels.title}
          <input
            type={type}
            required
            value={chosen}
            min={min}
            max={max}
            style={control}
            onChange={(event) => setChosen(event.target.value)}
          />
        </label>
        <button type="button" style={control} onClick={onCancel}>
          {labels.cancel}
        </button>
        <button style={control}>{labels.confirm}</button>
      </form>
    </dialog>
  );
}
