import { closedToAllThree, openToAll, openToAnyLeader, outcomes, signedInOnly } from '../outcomes';

const signedByTwilioOnly = outcomes('not permitted', 'not permitted');
const byPasswordOnly = outcomes('told to sign in', 'told to sign in');

export const table = {
  'GET /v1/me/messages': signedInOnly,
  'GET /v1/me/messages/:id': signedInOnly,
  'PUT /v1/me/messages/:id/read': signedInOnly,
  'GET /v1/me/unread': signedInOnly,
  'GET /v1/me/audiences': signedInOnly,
  // Without a group in the query, it asks about the whole parish.
  'GET /v1/parishes/:id/reach': closedToAllThree,
  'POST /v1/parishes/:id/message-preview': openToAnyLeader,
  'POST /v1/parishes/:id/flyers': openToAnyLeader,
  'POST /v1/parishes/:id/messages': openToAnyLeader,
  'GET /v1/parishes/:id/messages': openToAnyLeader,
  'GET /v1/parishes/:id/messages/:messageId': openToAnyLeader,
  'GET /v1/parishes/:id/message-drafts': openToAnyLeader,
  'GET /v1/parishes/:id/message-drafts/:draftId': openToAnyLeader,
  'PUT /v1/parishes/:id/message-drafts/:draftId': openToAnyLeader,
  'DELETE /v1/parishes/:id/message-drafts/:draftId': openToAnyLeader,
  'POST /v1/parishes/:id/test-messages': openToAnyLeader,
  'GET /choices/:parishId/:userId/:signature': openToAll,
  'POST /choices/:parishId/:userId/:signature': openToAll,
  'GET /unsubscribe/:messageId/:userId/:signature': openToAll,
  'POST /unsubscribe/:messageId/:userId/:signature': openToAll,
  'POST /unsubscribe/:messageId/:userId/:signature/undo': openToAll,
  'POST /twilio/status/:messageId/:userId': signedByTwilioOnly,
  'POST /twilio/inbound': signedByTwilioOnly,
  'POST /mail-reports/ses': byPasswordOnly,
  'POST /mail-reports/postmark': byPasswordOnly,
};
