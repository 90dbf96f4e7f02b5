import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { IconButton } from '../../../ui/icon-button';
import { QueryFallback } from '../../../ui/query-fallback';
import { Row } from '../../../ui/row';
import { ListScreen } from '../../../ui/screen';
import { useStaffParish } from '../use-staff-parish';
import { useGroupSummary } from './use-group-summary';
import { useStaffGroups } from './use-staff-groups';

export function StaffGroupsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { parishId } = useLocalSearchParams<{ parishId: string }>();
  const query = useStaffGroups(parishId);
  const isStaff = useStaffParish() !== undefined;
  const summaryOf = useGroupSummary();
  const groups = query.data?.groups ?? [];

  return (
    <ListScreen
      title={t('groups.title')}
      hasSavedContent={query.data !== undefined}
      actions={
        isStaff && (
          <IconButton
            icon="add"
            label={t('staffGroups.new')}
            onPress={() => router.push(`/staff/${parishId}/groups/new`)}
          />
        )
      }
      onRefresh={query.refetch}
      data={[
        ...groups.filter(({ archived }) => !archived),
        ...groups.filter(({ archived }) => archived),
      ]}
      keyExtractor={({ id }) => id}
      renderItem={({ item: group }) => (
        <Row
          title={group.name}
          detail={summaryOf(group)}
          onPress={() => router.push(`/staff/${parishId}/groups/${group.id}`)}
        />
      )}
      ListEmptyComponent={
        query.data ? (
          <EmptyState icon="people-outline" message={t('staffGroups.none')} />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
}
