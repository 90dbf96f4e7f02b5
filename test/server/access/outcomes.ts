// What each of five callers meets at a route. The member's parish is the one that the route is
// about, and the staff are admins of another. The leader leads every group of the member's parish.
// The other leader leads one there, but not one that the route is about. A row is one of these, and
// where `:id` is not the parish's, also `subject: (given, parish) => …`, which builds what it names.

/** For a route that treats everyone who is signed in alike. */
export function outcomes(guest, signedIn) {
  return { guest, member: signedIn, otherStaff: signedIn, leader: signedIn, otherLeader: signedIn };
}

export const openToAll = outcomes('let in', 'let in');

export const signedInOnly = outcomes('told to sign in', 'let in');

export const closedToAllThree = outcomes('told to sign in', 'not permitted');

export const openToItsLeader = { ...closedToAllThree, leader: 'let in' };

/** The route itself keeps a leader to their own groups, which `leaders/rights.test.ts` checks. */
export const openToAnyLeader = { ...openToItsLeader, otherLeader: 'let in' };
