import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-services';

/** Says "Saved offline" once, and never of an edition that the phone had before it was opened. */
export function useSavedToast(wasSaved: boolean) {
  const { t } = useTranslation();
  const { device } = useServices();
  const isNews = useRef(!wasSaved);

  return () => {
    if (isNews.current) device.toast(t('bulletins.savedOffline'), 'done');
    isNews.current = false;
  };
}
