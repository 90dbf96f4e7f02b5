import { limits } from '@parish/contract';
import { useIsMutating, useQuery } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { FileImport } from '../../../ui/file-import';
import { Page } from '../../../ui/page';
import { ColumnGuide } from '../column-guide';

const columns = {
  Name: 'Required.',
  'Street, City, State, ZIP':
    'Or the whole address in one column, headed Address. A missing city or state follows from the ZIP.',
  'Latitude, Longitude': 'Where they are blank, the middle of the ZIP or town is used.',
  ID: 'Your own, to know a parish again. Without it, the name, street and ZIP must match.',
  'Time zone': 'Such as America/Chicago. Where it is blank, it follows from the position.',
  'Phone, Website': 'Optional. Of several in a cell, the first is kept.',
};

export function ImportDirectoryPage() {
  const { api, queryClient } = useServices();
  const isSending = useIsMutating() > 0;
  const progress = useQuery({
    // The key changes, so that an import does not open on where its preview ended.
    queryKey: ['directory-progress', isSending],
    queryFn: api.getDirectoryProgress,
    enabled: isSending,
    refetchInterval: 500,
    gcTime: 0,
  });

  return (
    <Page
      title="Import a directory"
      description="New parishes are added and known ones updated. Whatever you or a parish’s staff have changed is left alone."
      back={{ to: '..', label: 'Parishes' }}
    >
      <FileImport
        kind="a CSV or Excel file"
        extensions={['.csv', '.xlsx']}
        megabytes={limits.spreadsheetMegabytes}
        send={api.importDirectory}
        progress={progress.data}
        onImported={() => queryClient.invalidateQueries({ queryKey: ['publisher'] })}
      />
      <ColumnGuide columns={columns} />
    </Page>
  );
}
