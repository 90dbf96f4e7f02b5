import type { UnconfirmedCheck } from '@parish/contract';
import { daysBetween } from '@parish/liturgy/dates';

const trustedDays = 90;

export function checkConfirmation(
  confirmedOn: string | null,
  today: string,
): UnconfirmedCheck | undefined {
  const isRecent = confirmedOn !== null && daysBetween(confirmedOn, today) < trustedDays;

  return isRecent ? undefined : { kind: 'unconfirmed', confirmedOn };
}
