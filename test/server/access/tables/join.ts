import { closedToAllThree } from '../outcomes';

export const table = {
  'GET /v1/parishes/:id/short-address': closedToAllThree,
  'PUT /v1/parishes/:id/short-address': closedToAllThree,
};
