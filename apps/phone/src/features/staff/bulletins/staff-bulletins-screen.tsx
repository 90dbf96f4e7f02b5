import type { BulletinSummary, ParishSummary } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { pagedList } from '../../../ui/paged-list';
import { QueryFallback } from '../../../ui/query-fallback';
import { Row } from '../../../ui/row';
import { ListScreen } from '../../../ui/screen';
import { EditionRow } from '../../bulletins/edition-row';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useStaffParish } from '../use-staff-parish';
import { NewEditionButtons } from './new-edition-buttons';
import { useKeptEditions } from './use-edition-storage';
import { usePublishingWords } from './use-publishing-words';
import { useStaffBulletins } from './use-staff-bulletins';

export function StaffBulletinsScreen() {
  const parish = useStaffParish();

  return parish ? <Editions parish={parish} /> : <StaffOnlyScreen />;
}

function Editions({ parish }: { parish: ParishSummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useStaffBulletins(parish.id);
  const editions = query.data?.pages.flatMap((page) => page.bulletins);
  const kept = useKeptEditions();

  // Work on a draft that a colleague has deleted has no row of its own.
  const unlisted = kept.filter(
    ({ id, parishId }) => parishId === parish.id && editions?.every((edition) => edition.id !== id),
  );

  const header = (
    <>
      <NewEditionButtons parish={parish} />
      {unlisted.map(({ id, title }) => (
        <Row
          key={id}
          icon="create-outline"
          title={title || t('staffBulletins.untitled')}
          detail={t('staffBulletins.unsaved')}
          onPress={() => router.push(`/staff/${parish.id}/bulletins/${id}`)}
        />
      ))}
    </>
  );

  return (
    <ListScreen
      title={t('bulletins.title')}
      hasSavedContent={query.data !== undefined}
      {...pagedList(query)}
      ListHeaderComponent={header}
      data={editions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <StaffEditionRow edition={item} isUnsaved={kept.some(({ id }) => id === item.id)} />
      )}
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

function StaffEditionRow({ edition, isUnsaved }: { edition: BulletinSummary; isUnsaved: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  const status = usePublishingWords().stage(edition);

  return (
    <EditionRow
      edition={edition}
      rubric={isUnsaved ? dotted(status, t('staffBulletins.unsaved')) : status}
      onPress={() => router.push(`/staff/${edition.parishId}/bulletins/${edition.id}`)}
    />
  );
}
