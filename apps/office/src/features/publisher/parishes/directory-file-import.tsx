import { limits } from '@parish/contract';
import type { ImportReport } from '@parish/contract/office';
import { useIsMutating, useQuery } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { FileImport } from '../../../ui/file-import';

interface Props {
  send: (file: File, options: { dryRun: boolean }) => Promise<ImportReport>;
}

/** For the directory and for its times, whose imports report their progress. */
export function DirectoryFileImport({ send }: Props) {
  const { api, queryClient } = useServices();
  const isSending = useIsMutating() > 0;
  const progress = useQuery({
    // A new key resets the progress between the preview and the import.
    queryKey: ['directory-progress', isSending],
    queryFn: api.getDirectoryProgress,
    enabled: isSending,
    refetchInterval: 500,
    gcTime: 0,
  });

  return (
    <FileImport
      kind="a CSV or Excel file"
      extensions={['.csv', '.xlsx']}
      megabytes={limits.spreadsheetMegabytes}
      send={send}
      progress={progress.data}
      onImported={() => queryClient.invalidateQueries({ queryKey: ['publisher'] })}
    />
  );
}
