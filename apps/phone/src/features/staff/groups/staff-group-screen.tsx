import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { HeaderButton } from '../../../ui/header-button';
import { pagedList } from '../../../ui/paged-list';
import { QueryFallback } from '../../../ui/query-fallback';
import { ListScreen } from '../../../ui/screen';
import { Rubric } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { OnlineOnly } from '../online-only';
import { useStaffParish } from '../use-staff-parish';
import { ArchiveButton } from './archive-button';
import { MemberRow } from './member-row';
import { MissingGroupScreen } from './missing-group-screen';
import { useGroupSummary } from './use-group-summary';
import { useGroupMembers, useStaffGroups } from './use-staff-groups';

export function StaffGroupScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { parishId, id } = useLocalSearchParams<{ parishId: string; id: string }>();
  const groups = useStaffGroups(parishId);
  const members = useGroupMembers({ parishId, id });
  const isStaff = useStaffParish() !== undefined;
  const summaryOf = useGroupSummary();
  const group = groups.data?.groups.find((each) => each.id === id);

  if (!group) return <MissingGroupScreen groups={groups} />;

  return (
    <ListScreen
      title={t('staffGroups.detailTitle')}
      actions={
        isStaff && (
          <HeaderButton
            label={t('staffGroups.edit')}
            onPress={() =>
              router.push({
                pathname: '/staff/[parishId]/groups/[id]/edit',
                params: { parishId, id },
              })
            }
          />
        )
      }
      {...pagedList(members)}
      onRefresh={() => Promise.all([groups.refetch(), members.refetch()])}
      data={members.data}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => <MemberRow group={group} member={item} />}
      ListHeaderComponent={
        <View style={{ gap: space.l }}>
          <View>
            <Text role="heading" variant="display">
              {group.name}
            </Text>
            <Text variant="caption" tone="faded">
              {summaryOf(group)}
            </Text>
          </View>
          {group.description !== '' && <Text>{group.description}</Text>}
          <OnlineOnly>
            {!group.archived && (
              <>
                <Button
                  icon="create-outline"
                  label={t('staffGroups.write')}
                  onPress={() => router.push(`/staff/${parishId}/messages/new?groupId=${id}`)}
                />
                <Button
                  variant="outlined"
                  icon="person-add-outline"
                  label={t('staffGroups.addTitle')}
                  onPress={() => router.push(`/staff/${parishId}/groups/${id}/add`)}
                />
              </>
            )}
            {isStaff && <ArchiveButton group={group} />}
          </OnlineOnly>
          <Rubric>{t('staffGroups.members')}</Rubric>
        </View>
      }
      ListEmptyComponent={
        members.data ? (
          <EmptyState icon="people-outline" message={t('staffGroups.noMembers')} />
        ) : (
          <QueryFallback query={members} />
        )
      }
    />
  );
}
