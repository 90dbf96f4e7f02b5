import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefreshOnFocus } from '../../data/use-refresh-on-focus';
import { EmptyState } from '../../ui/empty-state';
import { QueryFallback } from '../../ui/query-fallback';
import { ListScreen } from '../../ui/screen';
import { membershipsKey, usePrivateGroups } from '../account/use-memberships';
import { useServerChannels } from '../channels/use-server-channels';
import { GroupRow } from './group-row';
import { useGroups } from './use-groups';

export function GroupList({ parishId, heading }: { parishId: string; heading?: ReactElement }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useGroups(parishId);
  const privateGroups = usePrivateGroups(parishId);

  useRefreshOnFocus(membershipsKey);

  // Start the query that the rows need now, in parallel with the list.
  useServerChannels();

  return (
    <ListScreen
      title={t('groups.title')}
      hasSavedContent={query.data !== undefined}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      data={query.data && [...privateGroups, ...query.data.groups]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <GroupRow group={item} />}
      ListHeaderComponent={heading}
      ListEmptyComponent={
        query.data ? (
          <EmptyState icon="people-outline" message={t('groups.none')} />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
}
