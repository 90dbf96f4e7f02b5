import {
  closedToAllThree,
  openToAll,
  openToAnyLeader,
  openToItsLeader,
  signedInOnly,
} from '../outcomes';

const subject = (given, parish) => given.group(parish);

export const table = {
  'GET /v1/parishes/:id/groups': openToAll,
  'GET /v1/me/memberships': signedInOnly,
  'PUT /v1/me/memberships/:id': { ...signedInOnly, subject },
  'PUT /v1/me/memberships/:id/channels': { ...signedInOnly, subject },
  'DELETE /v1/me/memberships/:id/request': { ...signedInOnly, subject },
  'DELETE /v1/me/memberships/:id': { ...signedInOnly, subject },
  'GET /v1/parishes/:id/staff-groups': openToAnyLeader,
  'POST /v1/parishes/:id/groups': closedToAllThree,
  'PATCH /v1/groups/:id': { ...closedToAllThree, subject },
  'GET /v1/groups/:id/members': { ...openToItsLeader, subject },
  'POST /v1/groups/:id/members': { ...openToItsLeader, subject },
  'PUT /v1/groups/:id/members/:userId': { ...openToItsLeader, subject },
  'DELETE /v1/groups/:id/members/:userId/request': { ...openToItsLeader, subject },
  'DELETE /v1/groups/:id/members/:userId': { ...openToItsLeader, subject },
};
