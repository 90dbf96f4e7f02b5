import type { DraftStorage } from '@parish/editing';
import { useEffect } from 'react';
import type { z } from 'zod';
import { readOrBackUp, reportDamagedValues } from '../../data/damaged-values';
import { useServices } from '../../data/use-services';
import { useDraftKey } from './use-kept-draft';

/** For an editor that is not a form. The name ends in the version of the draft's format. */
export function useDraftStorage<Draft>(
  name: `${string}.v${number}`,
  schema: z.ZodType<Draft>,
): DraftStorage<Draft> {
  const { device, i18n } = useServices();
  const { storage } = device;
  const key = useDraftKey(name);

  useEffect(() => reportDamagedValues(device, i18n.t('errors.damagedValue')), [device, i18n]);

  return {
    read: () => readOrBackUp(storage, key, schema),
    write: (draft) => storage.set(key, JSON.stringify(draft)),
    remove: () => storage.remove(key),
  };
}
