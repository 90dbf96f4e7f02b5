import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { QueryFallback } from '../../../ui/query-fallback';
import { Screen } from '../../../ui/screen';

/** Stands for a group that the parish's list does not hold, or does not hold yet. */
export function MissingGroupScreen({ groups }: { groups: UseQueryResult }) {
  const { t } = useTranslation();

  return (
    <Screen title={t('staffGroups.detailTitle')}>
      {groups.isSuccess && !groups.isFetching ? (
        <EmptyState icon="people-outline" message={t('staffGroups.gone')} />
      ) : (
        <QueryFallback query={groups} />
      )}
    </Screen>
  );
}
