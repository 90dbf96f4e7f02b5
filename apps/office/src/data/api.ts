import { createOfficeClient } from '@parish/client/office';
import { forgetSession, useSession } from './session';

export const api = createOfficeClient({
  baseUrl: location.origin,
  fetch: (input, options) => fetch(input, options),
  token: () => useSession.getState().token ?? undefined,
  onTokenRefused: (token) => {
    if (token === useSession.getState().token) forgetSession();
  },
});
