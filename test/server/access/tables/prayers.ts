import { closedToAllThree, openToAll, signedInOnly } from '../outcomes';

export const table = {
  'GET /v1/prayers': openToAll,
  'GET /v1/prayers/changes': openToAll,
  'GET /v1/me/starred-prayers': signedInOnly,
  'PUT /v1/me/starred-prayers/:id': signedInOnly,
  'DELETE /v1/me/starred-prayers/:id': signedInOnly,
  'GET /v1/publisher/prayers': closedToAllThree,
  'POST /v1/publisher/prayers': closedToAllThree,
  'PUT /v1/publisher/prayers/:id/:language': closedToAllThree,
  'DELETE /v1/publisher/prayers/:id/:language': closedToAllThree,
  'POST /v1/publisher/prayers/:id/:language/restore': closedToAllThree,
  'GET /v1/devotionals/:date': openToAll,
  'GET /v1/publisher/devotionals': closedToAllThree,
  'GET /v1/publisher/devotionals/:date/starting-point': closedToAllThree,
  'GET /v1/publisher/devotionals/template': closedToAllThree,
  'POST /v1/publisher/devotionals/import': closedToAllThree,
  'PUT /v1/publisher/devotionals/:date': closedToAllThree,
  'DELETE /v1/publisher/devotionals/:date': closedToAllThree,
};
