import { closedToAllThree } from '../outcomes';

export const table = {
  'GET /v1/publisher/parishes': closedToAllThree,
  'GET /v1/publisher/parishes/:id': closedToAllThree,
  'PUT /v1/publisher/parishes/:id/closed': closedToAllThree,
  'GET /v1/publisher/places/:zip': closedToAllThree,
  'POST /v1/parishes/import': closedToAllThree,
  'GET /v1/parishes/import/progress': closedToAllThree,
  'POST /v1/publisher/images': closedToAllThree,
  'GET /v1/publisher/art/:id': closedToAllThree,
  'PUT /v1/publisher/art/:id': closedToAllThree,
  'DELETE /v1/publisher/art/:id': closedToAllThree,
  'GET /v1/publisher/licensed-text': closedToAllThree,
  'PUT /v1/publisher/licensed-text': closedToAllThree,
  'DELETE /v1/publisher/licensed-text': closedToAllThree,
  'GET /v1/publisher/licensed-text/lacking': closedToAllThree,
  'POST /v1/publisher/licensed-text/import': closedToAllThree,
};
