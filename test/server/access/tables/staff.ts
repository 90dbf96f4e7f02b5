import { closedToAllThree } from '../outcomes';

export const table = {
  'GET /v1/parishes/:id/staff': closedToAllThree,
  'POST /v1/parishes/:id/staff': closedToAllThree,
  'PUT /v1/parishes/:id/staff/:userId': closedToAllThree,
  'POST /v1/parishes/:id/staff/:userId/invitations': closedToAllThree,
  'GET /v1/publisher/invitations': closedToAllThree,
  'DELETE /v1/parishes/:id/staff/:userId': closedToAllThree,
};
