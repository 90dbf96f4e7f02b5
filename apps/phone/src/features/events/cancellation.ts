import type { Occurrence } from '@parish/contract';
import type { TFunction } from 'i18next';

/** "Cancelled", with the reason where the server gives one. */
export function cancellationOf(t: TFunction, { cancelReason }: Occurrence) {
  return cancelReason ? t(`events.cancelledFor.${cancelReason}`) : t('events.cancelled');
}
