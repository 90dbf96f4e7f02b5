import type { Tally } from '@parish/editing';
import { dotted } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../ui/text';

export function TallyText({ tally: { delivered, failed, pending } }: { tally: Tally }) {
  const { t } = useTranslation();

  return (
    <Text variant="caption" tone={failed > 0 ? 'danger' : 'faded'}>
      {dotted(
        t('staffMessages.delivered', { total: delivered }),
        t('staffMessages.failed', { total: failed }),
        pending > 0 && t('staffMessages.pending', { total: pending }),
      )}
    </Text>
  );
}
