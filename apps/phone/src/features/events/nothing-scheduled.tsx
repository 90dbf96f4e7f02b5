import type { Parish } from '@parish/contract';
import { dotted } from '@parish/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';

export function NothingScheduled({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();

  return (
    <EmptyState icon="calendar-clear-outline" message={t('events.nothingScheduled')}>
      {children}
    </EmptyState>
  );
}

/** Leaves out the parishes that have closed, or whose Mass times are unknown. */
export function NothingScheduledAt({ parishes }: { parishes: Parish[] }) {
  const known = parishes.filter(({ massTimesUnknown, closedAt }) => !massTimesUnknown && !closedAt);

  if (known.length === 0) return null;
  if (known.length === parishes.length) return <NothingScheduled />;

  return (
    <NothingScheduled>
      <Text variant="caption" tone="faded" style={{ textAlign: 'center' }}>
        {dotted(...known.map(({ name }) => name))}
      </Text>
    </NothingScheduled>
  );
}
