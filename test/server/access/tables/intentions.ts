import { closedToAllThree } from '../outcomes';

export const table = {
  'PUT /v1/events/:id/occurrences/:originalStart/intention': {
    ...closedToAllThree,
    subject: (given, parish) => given.event(parish),
  },
  'GET /v1/parishes/:id/intention-weeks/:date': closedToAllThree,
  'GET /v1/parishes/:id/intentions': closedToAllThree,
  'GET /v1/parishes/:id/free-masses': closedToAllThree,
  'GET /v1/parishes/:id/waiting-intentions': closedToAllThree,
  'POST /v1/parishes/:id/waiting-intentions/moves': closedToAllThree,
  'DELETE /v1/parishes/:id/intentions/:intentionId': closedToAllThree,
};
