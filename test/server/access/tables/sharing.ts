import { openToAll } from '../outcomes';

export const table = {
  'GET /v1/parishes/:id/calendar.ics': openToAll,
  'GET /parishes/:id': openToAll,
  'GET /bulletins/:id': { ...openToAll, subject: (given, parish) => given.bulletin(parish) },
  'GET /privacy': openToAll,
  'GET /terms': openToAll,
  'GET /m/:id': openToAll,
};
