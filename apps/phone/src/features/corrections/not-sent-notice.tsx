import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../data/failures';
import { useErrorMessage } from '../../i18n/use-error-message';
import { Notice } from '../../ui/notice';

interface Props {
  error: Error | null;
  /** Replaces the usual "wait a few minutes", since this limit counts unanswered submissions. */
  tooMany: string;
}

/** Why a report or a claim did not go. It draws nothing while there is no error. */
export function NotSentNotice({ error, tooMany }: Props) {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage();
  if (!error) return null;

  const reason = isRefusal(error, 'too_often') ? tooMany : errorMessage(error);

  return (
    <Notice icon="alert-circle-outline" tone="danger">
      {t('times.wordsKept', { reason })}
    </Notice>
  );
}
