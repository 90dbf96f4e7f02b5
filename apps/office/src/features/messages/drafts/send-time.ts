import { clockTime, fullDate } from '../../../ui/dates';

export function sendTimeWords(sendAt: string): string {
  return `${fullDate(sendAt)} at ${clockTime(sendAt)}`;
}
