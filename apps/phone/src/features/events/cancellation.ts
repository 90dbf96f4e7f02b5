import type { Occurrence } from '@parish/contract';
import type { TFunction } from 'i18next';

/** "Cancelled", with the reason where the server gives one. */
export function cancellationOf(t: TFunction, { cancelReason, cancelledDates }: Occurrence) {
  if (cancelReason) return t(`events.cancelledFor.${cancelReason}`);

  return t(cancelledDates ? 'events.cancelledThisDay' : 'events.cancelled');
}
