import { closedToAllThree } from '../outcomes';

const aboutGroup = { ...closedToAllThree, subject: (given, parish) => given.group(parish) };

export const table = {
  'GET /v1/parishes/:id/contacts': closedToAllThree,
  'POST /v1/parishes/:id/contacts/import': closedToAllThree,
  'POST /v1/parishes/:id/contacts': closedToAllThree,
  'GET /v1/parishes/:id/contacts/:contactId': closedToAllThree,
  'PUT /v1/parishes/:id/contacts/:contactId': closedToAllThree,
  'DELETE /v1/parishes/:id/contacts/:contactId': closedToAllThree,
  'POST /v1/groups/:id/contacts': aboutGroup,
  'POST /v1/groups/:id/contacts/remove': aboutGroup,
  'GET /v1/parishes/:id/reach/history': closedToAllThree,
};
