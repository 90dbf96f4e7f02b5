import { closedToAllThree } from '../outcomes';

export const table = {
  'GET /v1/parishes/:id/schedule-checks': closedToAllThree,
  'PUT /v1/parishes/:id/confirmed-times': closedToAllThree,
  'PUT /v1/parishes/:id/confirmed-days/:date': closedToAllThree,
  'GET /v1/parishes/:id/special-days': closedToAllThree,
  'GET /v1/parishes/:id/special-days/:date': closedToAllThree,
  'PUT /v1/parishes/:id/special-days/:date': closedToAllThree,
  'PUT /v1/events/:id/confirmed-endings/:lastDate': {
    ...closedToAllThree,
    subject: (given, parish) => given.event(parish),
  },
};
