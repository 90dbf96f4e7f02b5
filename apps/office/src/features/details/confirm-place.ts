import type { PlaceQuery } from '@parish/contract/office';
import type { OfficeClient } from '../../data/services';
import { confirm } from '../../ui/confirm';

/** Resolves to whether to save. It asks only if the town, state, ZIP and position disagree. */
export async function confirmPlace(api: OfficeClient, place: PlaceQuery): Promise<boolean> {
  const { city, region, postalCode, lat, lng } = place;

  const { doubt } = await api.checkPlace({ city, region, postalCode, lat, lng });
  if (!doubt) return true;

  return confirm({
    title: 'Is this address right?',
    message: `${doubt}. A wrong address shows the parish’s Masses in the wrong place.`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Correct it',
  });
}
