import { openToAll, signedInOnly } from '../outcomes';

export const table = {
  'GET /v1/me': signedInOnly,
  'GET /v1/me/sms-offer': signedInOnly,
  'DELETE /v1/me/sms-offer': signedInOnly,
  'PATCH /v1/me': signedInOnly,
  'DELETE /v1/me': signedInOnly,
  'GET /v1/me/deletion-preview': signedInOnly,
  'POST /v1/me/addresses/challenges': signedInOnly,
  'POST /v1/me/addresses': signedInOnly,
  'DELETE /v1/me/addresses/:kind': signedInOnly,
  'PUT /v1/me/devices': signedInOnly,
  'GET /delete-account': openToAll,
  'POST /delete-account': openToAll,
  'POST /delete-account/code': openToAll,
  'POST /delete-account/confirm': openToAll,
};
