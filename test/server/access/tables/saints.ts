import { closedToAllThree } from '../outcomes';

export const table = {
  'GET /v1/publisher/saints': closedToAllThree,
  'GET /v1/publisher/saints/:id': closedToAllThree,
  'PUT /v1/publisher/saints/:id': closedToAllThree,
};
