import type { Client } from '@parish/client';
import { isPublishedAs, type Bulletin, type BulletinSummary } from '@parish/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { reachQuery } from '../messages/audience';
import { hasChanges } from './edition-draft';
import type { OpenEdition } from './edition-store';
import { recoverLostReply } from './find-edition';

export interface PublishingChoice {
  email: boolean;
  /** A time on the parish's clock, or null for now. */
  publishAt: string | null;
}

/** The server calls a scheduled edition a draft, since nobody else can read it yet. */
export function stageOf({ status, schedule }: BulletinSummary) {
  return schedule ? 'scheduled' : status;
}

/** It starts as the edition is scheduled, or else as now and without an email. */
export function usePublishingChoice({ schedule, emailId }: Bulletin) {
  const [changes, setChanges] = useState<Partial<PublishingChoice>>({});
  const { email = false, publishAt = null } = { ...schedule, ...changes };

  return {
    choice: { email: email && emailId === null, publishAt },
    change: (more: Partial<PublishingChoice>) => setChanges({ ...changes, ...more }),
    reset: () => setChanges({}),
  };
}

/** How many people an edition's email would reach. Undefined until the server has said. */
export function useEmailReach(api: Client, parishId: string): number | undefined {
  return useQuery(reachQuery(api, parishId, {})).data?.email;
}

export function publishEdition(api: Client, saved: Bulletin, choice: PublishingChoice) {
  return api
    .publishBulletin(saved.id, { ...choice, version: saved.version })
    .catch((error: unknown) =>
      recoverLostReply(api, saved, error, (latest) => isPublishedAs(latest, choice)),
    );
}

interface EmailingOptions {
  api: Client;
  showAsSaved: (saved: Bulletin) => void;
  /** Fetches the edition again. */
  reload: () => Promise<unknown>;
}

/** For an edition that was published without its email. */
export function useEmailing(
  { bulletin, store }: OpenEdition,
  { api, showAsSaved, reload }: EmailingOptions,
) {
  const reach = useEmailReach(api, bulletin.parishId);
  const isChanged = useStore(store, hasChanges);

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => publishEdition(api, bulletin, { email: true, publishAt: null }),
    onSuccess: (saved) => showAsSaved(saved),
    onError: () => void reload(),
  });

  return { reach, isChanged, isPending, error, send: () => mutate() };
}
