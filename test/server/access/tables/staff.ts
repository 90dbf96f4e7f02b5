import { closedToAllThree } from '../outcomes';

export const table = {
  'GET /v1/parishes/:id/staff': closedToAllThree,
  'POST /v1/parishes/:id/staff': closedToAllThree,
  'DELETE /v1/parishes/:id/staff/:userId': closedToAllThree,
};
