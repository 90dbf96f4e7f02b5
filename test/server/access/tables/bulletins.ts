import { closedToAllThree, openToAll } from '../outcomes';

const draft = (given, parish) => given.draftBulletin(parish);
const published = (given, parish) => given.bulletin(parish);
const upload = (given, parish) => given.upload(parish);

export const table = {
  'GET /v1/art': openToAll,
  'GET /v1/images/:id': { ...openToAll, subject: upload },
  'POST /v1/parishes/:id/images': closedToAllThree,
  'GET /v1/parishes/:id/images': closedToAllThree,
  'DELETE /v1/parishes/:id/images/:imageId': closedToAllThree,
  'GET /v1/parishes/:id/bulletins': openToAll,
  'GET /v1/bulletins/:id': { ...openToAll, subject: published },
  'GET /v1/parishes/:id/staff-bulletins': closedToAllThree,
  'GET /v1/parishes/:id/staff-bulletins/:bulletinId': closedToAllThree,
  'POST /v1/parishes/:id/bulletins': closedToAllThree,
  'POST /v1/parishes/:id/bulletins/import': closedToAllThree,
  'GET /v1/parishes/:id/bulletin-imports/:bulletinId': closedToAllThree,
  'PUT /v1/bulletins/:id': { ...closedToAllThree, subject: draft },
  'POST /v1/bulletins/:id/publish': { ...closedToAllThree, subject: draft },
  'POST /v1/bulletins/:id/copies': { ...closedToAllThree, subject: draft },
  'POST /v1/bulletins/:id/withdraw': { ...closedToAllThree, subject: published },
  'DELETE /v1/bulletins/:id': { ...closedToAllThree, subject: draft },
};
