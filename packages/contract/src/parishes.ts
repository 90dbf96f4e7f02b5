import { calendarRegions } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { EmailOrNone } from './addresses';
import { Church, ChurchDetails } from './churches';
import { Id, LocalDate } from './fields';
import { Picture } from './images';
import { limits } from './limits';
import { ParishColour } from './parish-colours';
import { StandingNote } from './regular-times';
import { Instant } from './replies';

export const ParishSummary = z.object({
  id: Id,
  name: z.string(),
  city: z.string(),
  /** The state, as its two letters. */
  region: z.string(),
  postalCode: z.string(),
  timezone: z.string(),
  calendarRegion: z.enum(calendarRegions),
});
export type ParishSummary = z.infer<typeof ParishSummary>;

/** Adoration that never stops. It is shown as a standing note, and is in no list of times. */
const PerpetualAdoration = z.object({
  /** Null at the parish's own address. */
  churchId: Id.nullable(),
  location: z.string().nullable(),
  notes: z.string().nullable(),
  since: LocalDate,
  /** The coming dates that staff closed. */
  closedDates: z.array(LocalDate),
  /** Holy Thursday to Holy Saturday of this year and the next, when it pauses. */
  triduumDates: z.array(LocalDate),
});

// The defaults are for replies that a phone saved with 0.1.0.
export const Parish = ParishSummary.extend({
  street: z.string(),
  lat: z.number(),
  lng: z.number(),
  phone: z.string().nullable(),
  /** Where replies go. */
  email: z.string().nullable().default(null),
  website: z.string().nullable(),
  givingUrl: z.string().nullable(),
  livestreamUrl: z.string().nullable().default(null),
  /** Reaches a priest at any hour, for someone who is gravely ill. */
  sickCallPhone: z.string().nullable().default(null),
  /** As staff wrote them, with their line breaks. */
  officeHours: z.string().nullable().default(null),
  clergy: z.array(z.object({ name: z.string(), role: z.string() })).default([]),
  photo: Picture.nullable().default(null),
  churches: z.array(Church),
  /** When staff last said that the times are right. */
  timesConfirmedAt: Instant.nullable(),
  /** When the publisher listed its times, where they came from the publisher. */
  timesListedAt: Instant.nullable().default(null),
  /** True when we know of no regular or Sunday Mass, which is not to say that it has none. */
  massTimesUnknown: z.boolean().default(false),
  standingNotes: z.array(StandingNote).default([]),
  perpetualAdoration: z.array(PerpetualAdoration).default([]),
  hasStaff: z.boolean().default(true),
  /** The coming days that staff have saved. Release 0.1.0's app warns of the other holy days. */
  confirmedDays: z.array(LocalDate),
  /** Given only for a parish that has closed. */
  closedAt: Instant.optional(),
});
export type Parish = z.infer<typeof Parish>;

const Line = z.string().trim().min(1).max(limits.titleLength);

/** People leave the scheme out, as in `stmary.org`. */
export const WebAddress = z
  .string()
  .max(2_000)
  .refine((text) => !/^[^/]*@/.test(text), 'must be a web address, not an email address')
  .transform((text) => (/^[a-z]+:/i.test(text) ? text : `https://${text}`))
  .pipe(z.httpUrl('must be a web address, such as https://example.org'));

/** A field that was left out or left blank. */
const OptionalText = z
  .string()
  .trim()
  .nullish()
  .transform((text) => (text === '' ? null : (text ?? null)));

/** `region` is a state's name or its two letters. */
export const ParishDetails = ChurchDetails.extend({
  timezone: Line,
  /** Follows from the state unless it is given. */
  calendarRegion: z.enum(calendarRegions).optional(),
  phone: OptionalText.pipe(z.string().max(30).nullable()),
  /** Where replies go. An edit that leaves it out keeps it. */
  email: EmailOrNone.optional(),
  website: OptionalText.pipe(WebAddress.nullable()),
  givingUrl: OptionalText.pipe(WebAddress.nullable()),
  /** An edit that leaves it out keeps it. */
  colour: ParishColour.optional(),
});
export type ParishDetails = z.input<typeof ParishDetails>;
