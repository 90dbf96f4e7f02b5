import { Refusal } from '../refusal';

/**
 * The app stores' reviewers cannot read our mail, so they sign in at this address with
 * REVIEWER_CODE. Nobody can own an address under `.invalid` (RFC 2606), so it is never a real person's.
 */
export const reviewerEmail = 'reviewer@parish.invalid';

/** The reviewers' code is fixed and shared, so their account must stay an ordinary one, and nobody's own. */
export function refuseReviewer(email: string | null): void {
  if (email === reviewerEmail) {
    throw new Refusal('not_permitted', 'Not permitted for the app stores’ review account');
  }
}
