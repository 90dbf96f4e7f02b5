import { openToAll, signedInOnly } from '../outcomes';

export const table = {
  'POST /v1/auth/challenges': openToAll,
  'POST /v1/auth/sessions': openToAll,
  'DELETE /v1/auth/sessions/current': signedInOnly,
  'DELETE /v1/auth/sessions/others': signedInOnly,
};
