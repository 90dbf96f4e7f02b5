import { closedToAllThree } from '../outcomes';

const subject = (given, parish) => given.group(parish);

export const table = {
  'GET /v1/groups/:id/leaders': { ...closedToAllThree, subject },
  'POST /v1/groups/:id/leaders': { ...closedToAllThree, subject },
  'DELETE /v1/groups/:id/leaders/:userId': { ...closedToAllThree, subject },
};
