import { useRouter } from 'expo-router';
import { QueryFallback } from '../../../ui/query-fallback';
import { Row } from '../../../ui/row';
import { useGroupSummary } from './use-group-summary';
import { useStaffGroups } from './use-staff-groups';

/** A leader's groups, as rows of the Staff Console. */
export function LedGroups({ parishId }: { parishId: string }) {
  const router = useRouter();
  const query = useStaffGroups(parishId);
  const summaryOf = useGroupSummary();

  if (!query.data) return <QueryFallback query={query} />;

  return query.data.groups.map((group) => (
    <Row
      key={group.id}
      icon="people-outline"
      title={group.name}
      detail={summaryOf(group)}
      onPress={() => router.push(`/staff/${parishId}/groups/${group.id}`)}
    />
  ));
}
