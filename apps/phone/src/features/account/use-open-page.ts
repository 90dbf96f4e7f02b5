import { useServices } from '../../data/use-services';
import { useErrorToast } from '../../i18n/use-error-message';
import { useLanguage } from '../../i18n/use-language';

/** Opens one of the server's own pages in the browser, in the app's language. */
export function useOpenPage() {
  const { device } = useServices();
  const showError = useErrorToast();
  const language = useLanguage();

  return (path: string) =>
    void device.links.open(`${device.apiUrl}${path}?language=${language}`).catch(showError);
}
