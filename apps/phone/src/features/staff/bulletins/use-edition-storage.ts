import { hasChanges } from '@parish/editing';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { reportDamagedValues } from '../../../data/damaged-values';
import { useServices } from '../../../data/use-services';
import type { Device } from '../../../device/device';
import { useDraftKey } from '../../account/use-kept-draft';
import { editionStorage } from './edition-storage';

const folder = 'bulletin/';
const ending = '.v1';

export function useEditionStorage(bulletinId: string) {
  const { device, i18n } = useServices();
  const key = useDraftKey(folder + bulletinId + ending);
  const [storage] = useState(() => editionStorage(device, key));

  useEffect(() => reportDamagedValues(device, i18n.t('errors.damagedValue')), [device, i18n]);

  return storage;
}

/** The editions on which this phone holds unsaved work. It looks again as an editor closes. */
export function useKeptEditions() {
  const { device } = useServices();
  const prefix = useDraftKey(folder);
  const [editions, setEditions] = useState<ReturnType<typeof readEditions>>([]);

  useFocusEffect(useCallback(() => setEditions(readEditions(device, prefix)), [device, prefix]));

  return editions;
}

function readEditions(device: Device, prefix: string) {
  const keys = device.storage
    .keys()
    .filter((key) => key.startsWith(prefix) && key.endsWith(ending));

  return keys.flatMap((key) => {
    const draft = editionStorage(device, key).read();
    if (!draft || !hasChanges(draft)) return [];

    const { parishId, title } = draft;
    return { id: key.slice(prefix.length, -ending.length), parishId, title };
  });
}
