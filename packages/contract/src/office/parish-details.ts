import { z } from 'zod';
import { Email } from '../addresses';
import { Id, Latitude, Longitude, requiredText } from '../fields';
import { limits } from '../limits';
import { ParishColour } from '../parish-colours';
import { Parish, ParishDetails, WebAddress } from '../parishes';
import { StaffChurch } from './churches';

export const StaffParish = Parish.extend({
  churches: z.array(StaffChurch),
  colour: ParishColour,
  /** False where the position is only the centre of the parish's ZIP or town. */
  positionGiven: z.boolean(),
  version: z.number().int(),
});
export type StaffParish = z.infer<typeof StaffParish>;

const TextOrNone = z
  .string()
  .trim()
  .nullable()
  .transform((text) => (text === '' ? null : text));

const Dialable = z
  .string()
  .max(30)
  .refine((text) => text.replace(/\D/g, '').length >= 7, 'must be a phone number');

const Cleric = z.object({
  name: requiredText(limits.nameLength),
  /** Such as "Pastor". It may be blank. */
  role: z.string().trim().max(limits.nameLength),
});

/** One of the parish's uploads, and what a crop of it should keep. */
const ParishPhoto = z.object({
  id: Id,
  focalX: z.number().min(0).max(1),
  focalY: z.number().min(0).max(1),
});
export type ParishPhoto = z.infer<typeof ParishPhoto>;

/** An edit keeps each of these optional fields that it leaves out. */
export const ParishEdit = ParishDetails.extend({
  livestreamUrl: TextOrNone.pipe(WebAddress.nullable()).optional(),
  sickCallPhone: TextOrNone.pipe(Dialable.nullable()).optional(),
  officeHours: TextOrNone.pipe(z.string().max(limits.officeHoursLength).nullable()).optional(),
  clergy: z.array(Cleric).max(limits.clergyPerParish).optional(),
  photo: ParishPhoto.nullable().optional(),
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
