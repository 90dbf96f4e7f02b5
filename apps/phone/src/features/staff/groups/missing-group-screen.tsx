import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../../ui/awaiting';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';

/** Stands for a group that the parish's list does not hold, or does not hold yet. */
export function MissingGroupScreen({ groups }: { groups: UseQueryResult }) {
  const { t } = useTranslation();

  return (
    <Screen title={t('staffGroups.detailTitle')}>
      {groups.isSuccess && !groups.isFetching ? (
        <EmptyState icon="people-outline" message={t('staffGroups.gone')} />
      ) : (
        <Awaiting query={groups} />
      )}
    </Screen>
  );
}
