import type { Clock, Half } from './meaning';

export const hours = (count: number) => count * 60;

/** Minutes after midnight. */
export function minutesOf(clock: Clock, half: Half): number {
  return hours((clock.hour % 12) + (half === 'pm' ? 12 : 0)) + clock.minute;
}

/** Minutes after midnight, written like 17:30. */
export function clockTime(minutes: number): string {
  const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Whether a vigil could start at this time. */
export function mayBeEvening({ hour, half }: Clock): boolean {
  return half !== 'am' && hour >= 2 && hour <= (half ? 9 : 7);
}
