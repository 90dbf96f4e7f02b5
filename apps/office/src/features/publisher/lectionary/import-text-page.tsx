import { limits } from '@parish/contract';
import { useServices } from '../../../data/services';
import { FileImport } from '../../../ui/file-import';
import { Page } from '../../../ui/page';
import { ColumnGuide } from '../column-guide';

const columns = {
  Citation: 'As the lectionary writes it, such as 1 Sm 3:3b-10, 19.',
  Use: 'Optional: reading, response (a psalm’s refrain) or acclamation.',
  Language: 'en or es.',
  Text: 'Without verse numbers. Line breaks within the cell are kept.',
  Translation: 'The name that readers see.',
  Copyright: 'The line that your licence asks for, the same in each of a translation’s rows.',
};

export function ImportTextPage() {
  const { api, queryClient } = useServices();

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
      />
      <ColumnGuide columns={columns} />
    </Page>
  );
}
