import { KeptMessageForm, useOpenedDraft } from '@parish/editing';
import { useParams } from 'react-router';
import { useServices } from '../../data/services';
import { useRestoredDraft } from '../../data/tab-drafts';
import { useGrant } from '../../data/use-grant';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { useGroups } from '../groups/use-groups';
import { Composer } from './composer-page';

export function DraftPage() {
  const { api } = useServices();
  const { draftId = '' } = useParams();
  const groupsQuery = useGroups();
  const draftQuery = useOpenedDraft(api, useGrant().parish.id, draftId);
  const { data: draft, isFetched } = draftQuery;

  // What this tab typed opens even if a colleague has since sent or deleted the draft.
  const kept = useRestoredDraft(KeptMessageForm);
  const canOpen = draft !== undefined || (isFetched && kept !== undefined);

  return (
    <Page title="Edit message" back={{ to: '../..', label: 'Messages' }} wide>
      {canOpen ? (
        <QueryState query={groupsQuery}>
          {(groups) => <Composer groups={groups} saved={draft} />}
        </QueryState>
      ) : (
        <QueryState query={draftQuery}>{() => null}</QueryState>
      )}
    </Page>
  );
}
