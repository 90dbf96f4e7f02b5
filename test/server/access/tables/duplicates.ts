import { closedToAllThree } from '../outcomes';

export const table = {
  'GET /v1/publisher/duplicates': closedToAllThree,
  'GET /v1/publisher/twins': closedToAllThree,
  'POST /v1/publisher/parishes/:id/merge': closedToAllThree,
  'PUT /v1/publisher/parishes/:id/distinct/:otherId': closedToAllThree,
};
