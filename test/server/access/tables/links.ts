import { openToAll } from '../outcomes';

export const table = {
  'GET /.well-known/apple-app-site-association': openToAll,
  'GET /.well-known/assetlinks.json': openToAll,
  'GET /sign-in/link': openToAll,
  'GET /messages/*': openToAll,
  'GET /parishes/*': openToAll,
  'GET /bulletins/*': openToAll,
};
