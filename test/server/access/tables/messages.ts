import { closedToAllThree, openToAll, signedInOnly } from '../outcomes';

const signedByTwilioOnly = {
  guest: 'not permitted',
  member: 'not permitted',
  otherStaff: 'not permitted',
};

export const table = {
  'GET /v1/me/messages': signedInOnly,
  'GET /v1/me/messages/:id': signedInOnly,
  'PUT /v1/me/messages/:id/read': signedInOnly,
  'GET /v1/me/unread': signedInOnly,
  'GET /v1/parishes/:id/reach': closedToAllThree,
  'POST /v1/parishes/:id/messages': closedToAllThree,
  'GET /v1/parishes/:id/messages': closedToAllThree,
  'GET /v1/parishes/:id/messages/:messageId': closedToAllThree,
  'GET /unsubscribe/:messageId/:userId/:signature': openToAll,
  'POST /unsubscribe/:messageId/:userId/:signature': openToAll,
  'POST /unsubscribe/:messageId/:userId/:signature/undo': openToAll,
  'POST /twilio/status/:messageId/:userId': signedByTwilioOnly,
  'POST /twilio/inbound': signedByTwilioOnly,
};
