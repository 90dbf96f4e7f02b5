import { wordLimits } from '@parish/contract/office';
import { useRef } from 'react';
import { useNavigate } from 'react-router';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { FileImport } from '../../ui/file-import';
import { Page } from '../../ui/page';
import { toast } from '../../ui/toast';
import { PhonePreview } from './phone-preview';
import { refreshEditions } from './queries';

export function WordImportPage() {
  const { api, queryClient } = useServices();
  const { parish } = useGrant();
  const navigate = useNavigate();
  const draftId = useRef('');

  function send(file: File, { dryRun }: { dryRun: boolean }) {
    // One id for each previewed file, so that a second try at importing it makes no second draft.
    if (dryRun) draftId.current = crypto.randomUUID();

    return api.importWordBulletin(parish.id, file, { dryRun, id: draftId.current });
  }

  function openDraft() {
    refreshEditions(queryClient);
    toast('The draft is ready. Look it over and choose a cover.');

    return navigate(`../${draftId.current}`, { relative: 'path', replace: true });
  }

  return (
    <Page
      title="Import from Word"
      description="Your document’s headings, paragraphs, pictures and schedules become the blocks of a draft. Only staff can see it until you publish it."
      back={{ to: '..', label: 'Bulletins' }}
    >
      <FileImport
        kind="a Word document (.docx)"
        extensions={['.docx']}
        megabytes={wordLimits.megabytes}
        rowLabel="Picture"
        send={send}
        previewHeadline={({ blocks }) =>
          `A draft of ${blocks.length} ${blocks.length === 1 ? 'block' : 'blocks'}`
        }
        details={(report) => (
          <PhonePreview edition={report} maxHeight="max(20rem, 100vh - 26rem)" />
        )}
        onImported={openDraft}
      />
    </Page>
  );
}
