import type { ColumnCorrection, ContactReport } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { refreshContacts } from '../refresh-contacts';

interface Upload {
  file: File;
  corrections: ColumnCorrection[];
}

export interface Preview extends Upload {
  report: ContactReport;
}

export function useContactImport() {
  const { api, queryClient } = useServices();
  const { parish } = useGrant();
  const [corrections, setCorrections] = useState<ColumnCorrection[]>([]);

  // Kept apart from the mutation, so that it stays on the page while the next one loads or fails.
  const [preview, setPreview] = useState<Preview>();

  const read = useMutation({
    mutationFn: async (file: File): Promise<Preview> => {
      const options = { dryRun: true, ask: true, corrections };

      return { file, corrections, report: await api.importContacts(parish.id, file, options) };
    },
    onSuccess: setPreview,
  });

  const run = useMutation({
    mutationFn: (upload: Upload) =>
      api.importContacts(parish.id, upload.file, { corrections: upload.corrections }),
    onSuccess: () => refreshContacts(queryClient),
  });

  function startOver() {
    setCorrections([]);
    setPreview(undefined);
    read.reset();
    run.reset();
  }

  return { corrections, setCorrections, preview, read, run, startOver };
}

export type ContactImport = ReturnType<typeof useContactImport>;
