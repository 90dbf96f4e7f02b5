import { useErrorMessage } from '../i18n/use-error-message';
import { Notice } from './notice';

/** Why something that the user asked for failed. It draws nothing while there is no error. */
export function ErrorNotice({ error }: { error: Error | null }) {
  const errorMessage = useErrorMessage();
  if (!error) return null;

  return (
    <Notice icon="alert-circle-outline" tone="danger">
      {errorMessage(error)}
    </Notice>
  );
}
