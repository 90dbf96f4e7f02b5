import type { RefusalCode } from '@parish/contract';

const refusals = {
  bad_input: 'That could not be accepted. Check it and try again.',
  wrong_code: 'That code is not right. Check it and try again.',
  code_expired: 'That code has expired or been used. Ask for a new one.',
  bad_phone: 'That does not look like a mobile number.',
  country_not_served: 'We cannot text numbers in that country. Use email instead.',
  address_refused: 'Nothing could be delivered there. Check it, or use another.',
  channel_off: 'That way of sending is not available.',
  verify_phone: 'Verify your phone first.',
  verify_email: 'Verify your email first.',
  signed_out: 'Signed out. Please sign in again.',
  not_permitted: 'Not permitted',
  not_found: 'That could not be found. It may have been removed.',
  favorites_full: 'Remove one favorite to add another.',
  groups_full: 'This parish has no room for another group. Rename one that is no longer used.',
  staff_full: 'This parish has no room for more staff. Remove someone first.',
  address_taken: 'That belongs to another account. Sign in to that account and remove it first.',
  can_fold: 'That belongs to another account, which can be combined with this one.',
  last_address: 'You need an email or a phone to sign in with. Add the other first.',
  last_admin: 'A parish needs an admin. Appoint another first.',
  group_archived: 'This group has been archived.',
  edited_meanwhile: 'Someone else changed this while you were editing.',
  conflict: 'That clashes with something already saved.',
  too_large: 'That is too large to send.',
  too_often: 'Too many tries. Wait a few minutes and try again.',
  unavailable: 'That is not available just now. Try again soon.',
} satisfies Record<RefusalCode, string>;

export const errors = {
  unreachable: 'No connection. Check your signal and try again.',
  unexpected: 'Something went wrong. Please try again.',
  crashed: 'Something went wrong. What you have saved is safe.',
  field: {
    empty: 'Fill this in.',
    tooLong: 'This is too long.',
    invalid: 'This does not look right.',
  },
  refusals,
};
