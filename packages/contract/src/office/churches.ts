import { z } from 'zod';
import { Church, ChurchDetails } from '../churches';

export const StaffChurch = Church.extend({ version: z.number().int() });
export type StaffChurch = z.infer<typeof StaffChurch>;

/** Without a latitude and longitude, a church is placed at the centre of its ZIP. */
export const NewChurch = ChurchDetails.extend({
  lat: ChurchDetails.shape.lat.nullish(),
  lng: ChurchDetails.shape.lng.nullish(),
}).superRefine(({ lat, lng }, check) => {
  const hasLat = typeof lat === 'number';
  const hasLng = typeof lng === 'number';

  if (hasLat && !hasLng) {
    check.addIssue({ code: 'custom', path: ['lng'], message: 'must be given with the latitude' });
  }
  if (hasLng && !hasLat) {
    check.addIssue({ code: 'custom', path: ['lat'], message: 'must be given with the longitude' });
  }
});
export type NewChurch = z.infer<typeof NewChurch>;

export const ChurchEdit = NewChurch.safeExtend({
  /** The version that was edited. If it is no longer the latest, the edit is refused. */
  version: z.int32(),
});
export type ChurchEdit = z.infer<typeof ChurchEdit>;
