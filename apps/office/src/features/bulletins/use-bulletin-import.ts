import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../../data/services';
import { uploadFetch } from '../../data/upload-fetch';
import { useGrant } from '../../data/use-grant';
import { refreshEditions } from './queries';

interface Attempt {
  file: File;
  draftId: string;
  request: AbortController;
}

const pollMilliseconds = 400;

export function useBulletinImport() {
  const { api, queryClient, newId } = useServices();
  const { parish } = useGrant();
  const [attempt, setAttempt] = useState<Attempt>();
  const [sentBytes, setSentBytes] = useState(0);

  const upload = useMutation({
    async mutationFn(file: File) {
      // After a lost reply, the same file goes under the same id, and so makes no second draft.
      const isRepeat = attempt?.file.name === file.name && attempt.file.size === file.size;
      const draftId = isRepeat ? attempt.draftId : newId();
      const request = new AbortController();
      setAttempt({ file, draftId, request });
      setSentBytes(0);

      const report = await api.importBulletin(parish.id, file, {
        id: draftId,
        signal: request.signal,
        fetch: uploadFetch(setSentBytes),
      });

      return { draftId, report };
    },
    onSettled: () => refreshEditions(queryClient),
  });

  // There is a draft to delete only if the server finished just before it was told to stop.
  const discarding = useMutation({
    mutationFn: (draftId: string) => api.deleteDraftBulletin(draftId),
    onSuccess: () => refreshEditions(queryClient),
  });

  const isReading = upload.isPending && attempt !== undefined && sentBytes >= attempt.file.size;
  const reading = useQuery({
    queryKey: ['bulletin-import', attempt?.draftId],
    queryFn: isReading
      ? () => api.getBulletinImportProgress(parish.id, attempt.draftId)
      : skipToken,
    refetchInterval: pollMilliseconds,
  });

  function cancel() {
    if (!attempt) return;

    attempt.request.abort();
    discarding.mutate(attempt.draftId);
    setAttempt(undefined);
    upload.reset();
  }

  return { upload, sentBytes, reading: reading.data?.progress ?? null, cancel };
}
