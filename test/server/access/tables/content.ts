import { openToAll } from '../outcomes';

export const table = {
  'GET /health': openToAll,
  'GET /health/live': openToAll,
  'GET /health/queues': openToAll,
  'GET /v1/openapi.json': openToAll,
  'GET /v1/channels': openToAll,
  'GET /v1/calendar/:date': openToAll,
  'GET /v1/calendar/:date/feasts': openToAll,
  'GET /v1/readings': openToAll,
  'GET /v1/readings/:date': openToAll,
  'GET /v1/events': openToAll,
  'GET /v1/parishes/:id/current-date': openToAll,
  'GET /v1/events/nearby': openToAll,
  'GET /v1/parishes/:id/nearest-masses': openToAll,
};
