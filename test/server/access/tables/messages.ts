import { closedToAllThree, openToAll, openToAnyLeader, outcomes, signedInOnly } from '../outcomes';

const signedByTwilioOnly = outcomes('not permitted', 'not permitted');

export const table = {
  'GET /v1/me/messages': signedInOnly,
  'GET /v1/me/messages/:id': signedInOnly,
  'PUT /v1/me/messages/:id/read': signedInOnly,
  'GET /v1/me/unread': signedInOnly,
  'GET /v1/me/audiences': signedInOnly,
  // Without a group in the query, it asks about the whole parish.
  'GET /v1/parishes/:id/reach': closedToAllThree,
  'POST /v1/parishes/:id/messages': openToAnyLeader,
  'GET /v1/parishes/:id/messages': openToAnyLeader,
  'GET /v1/parishes/:id/messages/:messageId': openToAnyLeader,
  'GET /choices/:parishId/:userId/:signature': openToAll,
  'POST /choices/:parishId/:userId/:signature': openToAll,
  'GET /unsubscribe/:messageId/:userId/:signature': openToAll,
  'POST /unsubscribe/:messageId/:userId/:signature': openToAll,
  'POST /unsubscribe/:messageId/:userId/:signature/undo': openToAll,
  'POST /twilio/status/:messageId/:userId': signedByTwilioOnly,
  'POST /twilio/inbound': signedByTwilioOnly,
};
