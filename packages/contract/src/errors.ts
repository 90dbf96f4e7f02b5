import { z } from 'zod';

/** Each reason for turning a request down, with its HTTP status. The app words it by its code. */
export const refusalStatuses = {
  bad_input: 400,
  wrong_code: 400,
  code_expired: 400,
  bad_phone: 400,
  country_not_served: 400,
  address_refused: 400,
  channel_off: 400,
  verify_phone: 400,
  verify_email: 400,
  bad_image: 400,
  bulletin_incomplete: 400,
  never_occurs: 400,
  no_such_occurrence: 400,
  overlaps_earlier_dates: 400,
  unknown_church: 400,
  unknown_picture: 400,
  signed_out: 401,
  account_deleted: 401,
  not_permitted: 403,
  not_found: 404,
  favorites_full: 409,
  groups_full: 409,
  memberships_full: 409,
  staff_full: 409,
  leaders_full: 409,
  address_taken: 409,
  can_fold: 409,
  last_address: 409,
  last_admin: 409,
  group_archived: 409,
  group_name_taken: 409,
  church_in_use: 409,
  edited_meanwhile: 409,
  bulletin_published: 409,
  conflict: 409,
  too_large: 413,
  too_many_pixels: 413,
  too_often: 429,
  too_many_wrong_codes: 429,
  too_many_codes_on_network: 429,
  no_more_texts_today: 429,
  busy: 503,
  unavailable: 503,
} as const;
export type RefusalCode = keyof typeof refusalStatuses;

export const ErrorReply = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof ErrorReply>;
