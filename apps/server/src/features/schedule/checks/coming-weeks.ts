import { addDays } from '@parish/liturgy/dates';

export function lastCheckedDate(today: string): string {
  return addDays(today, 21);
}
