import type { BulletinSummary, ParishSummary } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { pagedList } from '../../../ui/paged-list';
import { QueryFallback } from '../../../ui/query-fallback';
import { ListScreen } from '../../../ui/screen';
import { EditionRow } from '../../bulletins/edition-row';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useStaffParish } from '../use-staff-parish';
import { NewEditionButtons } from './new-edition-buttons';
import { useHasUnsavedWork } from './use-edition-draft';
import { useStaffBulletins } from './use-staff-bulletins';

export function StaffBulletinsScreen() {
  const parish = useStaffParish();

  return parish ? <Editions parish={parish} /> : <StaffOnlyScreen />;
}

function Editions({ parish }: { parish: ParishSummary }) {
  const { t } = useTranslation();
  const query = useStaffBulletins(parish.id);

  return (
    <ListScreen
      title={t('bulletins.title')}
      {...pagedList(query)}
      ListHeaderComponent={<NewEditionButtons parish={parish} />}
      data={query.data?.pages.flatMap((page) => page.bulletins)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <StaffEditionRow edition={item} />}
      ListEmptyComponent={
        query.data ? (
          <EmptyState icon="newspaper-outline" message={t('staffBulletins.none')} />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
}

function StaffEditionRow({ edition }: { edition: BulletinSummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isUnsaved = useHasUnsavedWork(edition.id);
  const status = t(`staffBulletins.status.${edition.status}`);

  return (
    <EditionRow
      edition={edition}
      rubric={isUnsaved ? dotted(status, t('staffBulletins.unsaved')) : status}
      onPress={() => router.push(`/staff/${edition.parishId}/bulletins/${edition.id}`)}
    />
  );
}
