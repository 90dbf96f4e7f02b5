/**
 * The native pickers take an instant and show it in the phone's own time zone. The date is one on
 * which no clocks changed, so that every time of day exists.
 */
export function toPickerTime(time: string): Date {
  return new Date(`2025-01-15T${time}:00`);
}

export function fromPickerTime(picked: Date): string {
  const hour = String(picked.getHours()).padStart(2, '0');
  const minute = String(picked.getMinutes()).padStart(2, '0');

  return `${hour}:${minute}`;
}
