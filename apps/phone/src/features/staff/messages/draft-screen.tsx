import type { ParishRole } from '@parish/contract';
import { useOpenedDraft } from '@parish/editing';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-services';
import { QueryFallback } from '../../../ui/query-fallback';
import { Screen } from '../../../ui/screen';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useParishRole } from '../use-staff-parish';
import { Composer } from './composer-screen';
import { useKeptEdits } from './drafts/kept-edits';

export function DraftScreen() {
  const parishRole = useParishRole();

  return parishRole ? <Draft parishRole={parishRole} /> : <StaffOnlyScreen />;
}

function Draft({ parishRole }: { parishRole: ParishRole }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const query = useOpenedDraft(api, parishRole.parish.id, draftId);

  // What this phone typed opens even if a colleague has since sent or deleted the draft.
  const hasKeptEdit = useKeptEdits(parishRole.parish.id).some((edit) => edit.draftId === draftId);
  const canOpen = query.data !== undefined || (query.isFetched && hasKeptEdit);

  if (canOpen) return <Composer {...parishRole} saved={query.data} />;

  return (
    <Screen title={t('messageDrafts.edit')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
