import { closedToAllThree, openToAnyLeader } from '../outcomes';

export const table = {
  'GET /v1/parishes/:id/messages/:messageId/missed': openToAnyLeader,
  'POST /v1/parishes/:id/messages/:messageId/send-to-missed': openToAnyLeader,
  'POST /v1/parishes/:id/messages/:messageId/stop': openToAnyLeader,
  'POST /v1/parishes/:id/messages/:messageId/release': openToAnyLeader,
  'GET /v1/parishes/:id/allowance': closedToAllThree,
  'PUT /v1/parishes/:id/allowance': closedToAllThree,
  // Without a group in the query, it asks about the whole parish.
  'GET /v1/parishes/:id/allowance/problems': closedToAllThree,
  'GET /v1/publisher/messages': closedToAllThree,
  'POST /v1/publisher/messages/:id/stop': closedToAllThree,
};
