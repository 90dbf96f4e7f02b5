import { ApiError, UnreachableError } from '@parish/client';
import { useTranslation } from 'react-i18next';
import { useServices } from '../data/use-services';

/** Puts any failure into words for the user. */
export function useErrorMessage() {
  const { t } = useTranslation();

  return (error: unknown) => {
    if (error instanceof UnreachableError) return t('errors.unreachable');
    if (error instanceof ApiError) return error.message;

    return t('errors.unexpected');
  };
}

export function useErrorToast() {
  const { device } = useServices();
  const errorMessage = useErrorMessage();

  return (error: unknown) => device.toast(errorMessage(error), 'error');
}
