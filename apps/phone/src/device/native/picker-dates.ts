import type { DatePickerProps } from '../device';

/** The native pickers take instants and show them in the phone's own time zone. */
export function toPickerDates({ value, min, max }: Pick<DatePickerProps, 'value' | 'min' | 'max'>) {
  return {
    value: localNoon(value),
    minimumDate: min ? localNoon(min) : undefined,
    maximumDate: max ? localNoon(max) : undefined,
  };
}

export function fromPickerDate(picked: Date): string {
  const month = String(picked.getMonth() + 1).padStart(2, '0');
  const day = String(picked.getDate()).padStart(2, '0');

  return `${picked.getFullYear()}-${month}-${day}`;
}

// Daylight saving skips midnight in some places, but never noon.
function localNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}
