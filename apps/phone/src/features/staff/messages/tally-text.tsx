import type { Tally } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../ui/text';

export function TallyText({ tally: { delivered, failed, pending } }: { tally: Tally }) {
  const { t } = useTranslation();

  return (
    <Text variant="caption" tone={failed > 0 ? 'danger' : 'faded'}>
      {dotted(
        t('staffReports.sent', { count: delivered }),
        pending > 0 && t('staffReports.toGo', { total: pending }),
        failed > 0 && t('staffReports.missed', { total: failed }),
      )}
    </Text>
  );
}
