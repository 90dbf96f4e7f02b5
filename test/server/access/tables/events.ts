import { closedToAllThree } from '../outcomes';

const ofEvent = { ...closedToAllThree, subject: (given, parish) => given.event(parish) };
const ofChurch = { ...closedToAllThree, subject: (given, parish) => given.church(parish) };

export const table = {
  'GET /v1/parishes/:id/series': closedToAllThree,
  'GET /v1/parishes/:id/next-starts': closedToAllThree,
  'POST /v1/parishes/:id/events': closedToAllThree,
  'GET /v1/events/:id': ofEvent,
  'PATCH /v1/events/:id': ofEvent,
  'DELETE /v1/events/:id': ofEvent,
  'POST /v1/events/:id/affected-dates': ofEvent,
  'GET /v1/events/:id/occurrences/:originalStart': ofEvent,
  'PUT /v1/events/:id/occurrences/:originalStart': ofEvent,
  'POST /v1/events/:id/occurrences/:originalStart/following': ofEvent,
  'DELETE /v1/events/:id/occurrences/:originalStart/following': ofEvent,
  'GET /v1/parishes/:id/cancelled-days/:date': closedToAllThree,
  'PUT /v1/parishes/:id/cancelled-days/:date': closedToAllThree,
  'DELETE /v1/parishes/:id/cancelled-days/:date': closedToAllThree,
  'POST /v1/parishes/:id/churches': closedToAllThree,
  'PUT /v1/churches/:id': ofChurch,
  'DELETE /v1/churches/:id': ofChurch,
};
