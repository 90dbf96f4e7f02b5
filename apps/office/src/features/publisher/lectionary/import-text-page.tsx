import { Text } from '@mantine/core';
import { limits } from '@parish/contract';
import type { LicensedTextReport } from '@parish/contract/office';
import { useServices } from '../../../data/services';
import { FileImport } from '../../../ui/file-import';
import { formatCount } from '../../../ui/numbers';
import { Page } from '../../../ui/page';
import { ColumnGuide } from '../column-guide';
import { languageNames } from '../language-names';
import { SheetDownload } from '../sheet-download';
import { useReader } from './use-coverage';

const columns = {
  Citation: 'As the lectionary writes it, such as 1 Sm 3:3b-10, 19.',
  Use: 'Optional: reading, response (a psalm’s refrain) or acclamation.',
  Language: 'en or es.',
  Text: 'Without verse numbers. Line breaks within the cell are kept. A row without text is passed over.',
  Translation:
    'The name that readers see. One row is enough, if the file has only one translation.',
  Copyright: 'The line that your licence asks for. Give it once for each new translation.',
};

export function ImportTextPage() {
  const { api, queryClient } = useServices();
  const { language } = useReader();

  return (
    <Page
      title="Import lectionary text"
      description="A row adds or replaces one passage. Passages that are not in the file stay as they are."
      back={{ to: '..', label: 'Lectionary text' }}
    >
      <FileImport
        kind="a CSV or Excel file"
        extensions={['.csv', '.xlsx']}
        megabytes={limits.spreadsheetMegabytes}
        send={api.importLicensedText}
        onImported={() => queryClient.invalidateQueries({ queryKey: ['publisher'] })}
        details={(report) => <Licences licences={report.licences} />}
      />
      <SheetDownload
        title="What is still lacking"
        description="Every passage that has no licensed text, the soonest needed first. Fill in as many as you like, and bring the sheet back here."
        fileName="Lacking lectionary text"
        language={language}
        download={api.downloadLackingText}
      />
      <ColumnGuide columns={columns} />
    </Page>
  );
}

function Licences({ licences }: Pick<LicensedTextReport, 'licences'>) {
  return licences.map(({ language, translation, copyright, passages }) => (
    <div key={language + translation}>
      <Text>
        <b>{translation}:</b> {formatCount(passages)} in {languageNames[language]}
      </Text>
      <Text c="dimmed">{copyright}</Text>
    </div>
  ));
}
