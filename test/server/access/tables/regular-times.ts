import { closedToAllThree } from '../outcomes';

export const table = {
  'GET /v1/parishes/:id/schedule': closedToAllThree,
  'PUT /v1/parishes/:id/schedule': closedToAllThree,
  'POST /v1/parishes/:id/schedule/affected-dates': closedToAllThree,
  'POST /v1/parishes/:id/schedule/import': closedToAllThree,
  'POST /v1/parishes/times/import': closedToAllThree,
};
