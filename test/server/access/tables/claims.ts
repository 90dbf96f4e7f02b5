import { closedToAllThree, openToAll, signedInOnly } from '../outcomes';

export const table = {
  'POST /v1/parishes/:id/claims': signedInOnly,
  'GET /v1/me/claims': signedInOnly,
  'GET /v1/publisher/claims': closedToAllThree,
  'POST /v1/claims/:id/approve': { ...closedToAllThree, subject: claim },
  'POST /v1/claims/:id/decline': { ...closedToAllThree, subject: claim },

  'POST /v1/parishes/:id/time-reports': openToAll,
  'GET /v1/parishes/:id/time-reports': closedToAllThree,
  'PUT /v1/parishes/:id/time-reports/done': closedToAllThree,
  'GET /v1/publisher/time-reports': closedToAllThree,

  'GET /v1/publisher/waiting': closedToAllThree,

  'GET /v1/parishes/:id/checklist': closedToAllThree,
  'PUT /v1/parishes/:id/checklist': closedToAllThree,
};

function claim(given, parish) {
  return given.claim(parish);
}
