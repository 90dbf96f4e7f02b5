import { ApiError, ReplyMismatchError, UnreachableError } from '@parish/client';
import { refusalStatuses, type RefusalCode } from '@parish/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useServices } from '../data/use-services';

function isRefusalCode(code: string): code is RefusalCode {
  return code in refusalStatuses;
}

/** Puts any failure into words for the user. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof UnreachableError) return t('errors.unreachable');
  if (error instanceof ReplyMismatchError) return t('errors.mismatch');
  if (!(error instanceof ApiError)) return t('errors.unexpected');

  // A server newer than the app may have reasons that the catalogue lacks, worded in English.
  return isRefusalCode(error.code)
    ? t(`errors.refusals.${error.code}`)
    : t('errors.unknownRefusal', { reason: error.message });
}

export function useErrorMessage() {
  const { t } = useTranslation();

  return (error: unknown) => describeError(t, error);
}

export function useErrorToast() {
  const { device } = useServices();
  const errorMessage = useErrorMessage();

  return (error: unknown) => device.toast(errorMessage(error), 'error');
}
