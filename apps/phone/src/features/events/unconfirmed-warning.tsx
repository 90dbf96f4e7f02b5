import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/text';

/** Goes under a regular time that its parish has not confirmed for a special day. */
export function UnconfirmedWarning({ count = 1 }: { count?: number }) {
  const { t } = useTranslation();

  return (
    <Text variant="caption" tone="danger">
      {t('events.unconfirmed', { count })}
    </Text>
  );
}
