import { closedToAllThree, openToAll } from '../outcomes';

export const table = {
  'GET /v1/parishes/:id/short-address': closedToAllThree,
  'PUT /v1/parishes/:id/short-address': closedToAllThree,

  'GET /:shortName': openToAll,
  'POST /:shortName': openToAll,
  'GET /join/:formId': openToAll,
  'POST /join/:formId': openToAll,
  'GET /join/:formId/details': openToAll,
  'POST /join/:formId/resend': openToAll,
  'GET /join/:formId/welcome/:key': openToAll,
  'GET /embed/parishes/:id': openToAll,
};
