import { closedToAllThree } from '../outcomes';

export const table = {
  'GET /v1/parishes/:id/contacts': closedToAllThree,
  'POST /v1/parishes/:id/contacts/import': closedToAllThree,
  'DELETE /v1/parishes/:id/contacts/:contactId': closedToAllThree,
};
