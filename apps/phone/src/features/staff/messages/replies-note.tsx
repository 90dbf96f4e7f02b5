import type { Audiences } from '@parish/editing';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../ui/text';

export function RepliesNote({ audiences }: { audiences: Audiences }) {
  const { t } = useTranslation();
  const { replyTo, parishesWithoutEmail } = audiences;

  return (
    <>
      {replyTo.length > 0 && parishesWithoutEmail.length === 0 && (
        <Text variant="caption" tone="faded">
          {t('staffMessages.repliesGoTo', { addresses: replyTo.join(', ') })}
        </Text>
      )}
      {parishesWithoutEmail.map(({ parishId, parishName }) => (
        <Text key={parishId} variant="caption" tone="danger">
          {t('staffMessages.noReplies', { parishName })}
        </Text>
      ))}
    </>
  );
}
