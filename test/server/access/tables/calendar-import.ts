import { closedToAllThree } from '../outcomes';

const ofFeed = { ...closedToAllThree, subject: (given, parish) => given.feed(parish) };
const ofHeld = { ...closedToAllThree, subject: (given, parish) => given.declinedEvent(parish) };

export const table = {
  'POST /v1/parishes/:id/events/import': closedToAllThree,
  'GET /v1/parishes/:id/followed-calendars': closedToAllThree,
  'POST /v1/parishes/:id/followed-calendars': closedToAllThree,
  'POST /v1/followed-calendars/:id/refresh': ofFeed,
  'DELETE /v1/followed-calendars/:id': ofFeed,
  'GET /v1/parishes/:id/held-events': closedToAllThree,
  'POST /v1/held-events/:id/approve': ofHeld,
  'POST /v1/held-events/:id/decline': ofHeld,
};
