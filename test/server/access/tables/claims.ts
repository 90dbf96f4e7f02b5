import { openToAll, signedInOnly } from '../outcomes';

export const table = {
  'POST /v1/parishes/:id/claims': signedInOnly,
  'GET /v1/me/claims': signedInOnly,
  'POST /v1/parishes/:id/time-reports': openToAll,
};
