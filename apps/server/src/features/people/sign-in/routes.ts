import { Challenge, Done, NewChallenge, Session, SignInProof, SignInQuery } from '@parish/contract';
import { endOtherSessions, endSession } from '../../../auth/sessions';
import type { Context } from '../../../context';
import { callerOf } from '../../../http/access';
import type { Api } from '../../../http/api';
import { sendCode, waitToBeRead } from '../codes/send-code';
import { signIn } from './sign-in';

export function signInRoutes(api: Api, context: Context): void {
  api.post(
    '/v1/auth/challenges',
    {
      config: { access: 'anyone' },
      onRequest: waitToBeRead,
      schema: {
        summary: 'Send a sign-in code to an email address or a phone',
        body: NewChallenge,
        response: { 200: Challenge },
      },
    },
    (request) => sendCode(context, request, { purpose: 'sign-in' }, request.body),
  );

  api.post(
    '/v1/auth/sessions',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'Exchange a code or a link for a session',
        querystring: SignInQuery,
        body: SignInProof,
        response: { 200: Session },
      },
    },
    ({ body, query }, reply) => {
      void reply.header('cache-control', 'no-store');
      return signIn(context, body, query);
    },
  );

  api.delete(
    '/v1/auth/sessions/current',
    {
      config: { access: 'signed-in' },
      schema: { summary: "Sign out, and end this device's pushes", response: { 200: Done } },
    },
    async (request) => {
      await endSession(context, callerOf(request));
      return {};
    },
  );

  api.delete(
    '/v1/auth/sessions/others',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: "Sign out everywhere else, and end those devices' pushes",
        response: { 200: Done },
      },
    },
    async (request) => {
      await endOtherSessions(context, callerOf(request));
      return {};
    },
  );
}
