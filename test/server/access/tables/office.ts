import { closedToAllThree, signedInOnly } from '../outcomes';

export const table = {
  'GET /v1/parishes/:id/activity': closedToAllThree,
  'GET /v1/parishes/:id/details': closedToAllThree,
  'PUT /v1/parishes/:id/details': closedToAllThree,
  'PUT /v1/parishes/:id/email': closedToAllThree,
  'GET /v1/parishes/place-check': signedInOnly,
  'GET /v1/parishes/:id/export': closedToAllThree,
};
