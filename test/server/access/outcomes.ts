// What each of three callers meets at a route. The member's parish is the one that the route is
// about, and the staff are admins of another. A row is one of these, and where `:id` is not the
// parish's, also `subject: (given, parish) => …`, which builds the thing that it names.

export const openToAll = { guest: 'let in', member: 'let in', otherStaff: 'let in' };

export const signedInOnly = { guest: 'told to sign in', member: 'let in', otherStaff: 'let in' };

export const closedToAllThree = {
  guest: 'told to sign in',
  member: 'not permitted',
  otherStaff: 'not permitted',
};
