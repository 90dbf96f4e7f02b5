import { z } from 'zod';
import { Email } from '../addresses';
import { Latitude, Longitude } from '../fields';
import { ParishColour } from '../parish-colours';
import { Parish, ParishDetails } from '../parishes';
import { StaffChurch } from './churches';

export const StaffParish = Parish.extend({
  churches: z.array(StaffChurch),
  colour: ParishColour,
  /** False where the position is only the centre of the parish's ZIP or town. */
  positionGiven: z.boolean(),
  version: z.number().int(),
});
export type StaffParish = z.infer<typeof StaffParish>;

export const ParishEdit = ParishDetails.extend({
  /** The version that was edited. If it is no longer the latest, the edit is refused. */
  version: z.int32(),
});
export type ParishEdit = z.input<typeof ParishEdit>;

export const ParishEmail = z.object({ email: Email });
export type ParishEmail = z.infer<typeof ParishEmail>;

export const PlaceQuery = ParishDetails.pick({ city: true, region: true, postalCode: true }).extend(
  {
    lat: Latitude.optional(),
    lng: Longitude.optional(),
  },
);
export type PlaceQuery = z.infer<typeof PlaceQuery>;

/** `doubt` says what disagrees, as in "ZIP 76701 is in Texas, not Illinois". */
export const PlaceCheck = z.object({ doubt: z.string().nullable() });
export type PlaceCheck = z.infer<typeof PlaceCheck>;
