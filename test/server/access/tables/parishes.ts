import { closedToAllThree, openToAll } from '../outcomes';

export const table = {
  'GET /v1/parishes': openToAll,
  'GET /v1/parishes/:id': openToAll,
  'POST /v1/parishes': closedToAllThree,
};
