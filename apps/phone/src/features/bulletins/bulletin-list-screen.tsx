import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { pagedList } from '../../ui/paged-list';
import { QueryFallback } from '../../ui/query-fallback';
import { ListScreen } from '../../ui/screen';
import { Rubric } from '../../ui/section';
import { useParishName } from '../favorites/use-favorites';
import { EditionRow } from './edition-row';
import { useBulletins } from './use-bulletins';

export function BulletinListScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { id: parishId } = useLocalSearchParams<{ id: string }>();
  const parishNameOf = useParishName();
  const query = useBulletins(parishId);
  const editions = query.data?.pages.flatMap((page) => page.bulletins);
  const latest = editions?.[0];

  return (
    <ListScreen
      title={t('bulletins.title')}
      hasSavedContent={query.data !== undefined}
      {...pagedList(query)}
      ListHeaderComponent={latest && <Rubric>{parishNameOf(latest)}</Rubric>}
      data={editions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <EditionRow edition={item} onPress={() => router.push(`/bulletins/${item.id}`)} />
      )}
      ListEmptyComponent={
        editions ? (
          <EmptyState icon="newspaper-outline" message={t('bulletins.none')} />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
}
