import { signedInOnly } from '../outcomes';

export const table = {
  'GET /v1/me/favorites': signedInOnly,
  'PATCH /v1/me/favorites': signedInOnly,
  'PUT /v1/me/favorites/:id': signedInOnly,
  'GET /v1/me/favorites/:id/removal-preview': signedInOnly,
  'DELETE /v1/me/favorites/:id': signedInOnly,
  'PUT /v1/me/favorites/:id/channels': signedInOnly,
};
