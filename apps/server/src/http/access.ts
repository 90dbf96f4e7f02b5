import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { isOfDeletedAccount } from '../auth/deleted-sessions';
import { isInScope, noteUseOfScope } from '../auth/scope';
import { type Caller, resumeSession } from '../auth/sessions';
import type { Context } from '../context';
import { type OwnedTable, parishOf } from '../db/parish-of';
import { Refusal } from '../refusal';

const rules = {
  'signed-in': () => true,
  staff: ({ role }: Caller) => role !== null,
  admin: ({ role }: Caller) => role === 'admin',
  publisher: ({ isPublisher }: Caller) => isPublisher,
  'staff-or-publisher': ({ role, isPublisher }: Caller) => role !== null || isPublisher,
  'admin-or-publisher': ({ role, isPublisher }: Caller) => role === 'admin' || isPublisher,
  /** A leader of the group whose id is `params.id`. */
  'staff-or-leader': ({ scope }: Caller, id: string | null) => isInScope(scope, id),
  /** A leader of any of the parish's groups. The route must keep to the caller's `scope`. */
  'staff-or-any-leader': ({ scope }: Caller) => scope === 'parish' || scope.groupIds.length > 0,
};

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Staff and admins are those of the parish whose id is `params.id`. */
    access?: 'anyone' | keyof typeof rules;
    /** Where `params.id` names something that a parish owns: the table that holds it. */
    parishOf?: OwnedTable;
  }

  interface FastifyRequest {
    caller: Caller | null;
  }
}

// Access is checked before input is, and PostgreSQL fails on a NUL.
const ParamsWithId = z.object({ id: z.string().regex(/^[^\0]+$/) });

export function enforceAccessRules(api: FastifyInstance, context: Context): void {
  api.decorateRequest('caller', null);

  // The server must not start with a route that is open only because nobody thought about it.
  api.addHook('onRoute', ({ method, url, config }) => {
    // OPTIONS is a browser asking what it may send. It never carries credentials or data.
    if (method !== 'OPTIONS' && !config?.access) {
      throw new Error(`${String(method)} ${url} must say who may call it, in config.access`);
    }
  });

  // This runs after the rate limit, and before a byte of the body is read.
  api.addHook('preParsing', async (request, reply) => {
    const { access = 'anyone' } = request.routeOptions.config;
    if (access === 'anyone') return;

    void reply.header('cache-control', 'no-store');

    const caller = await findCaller(context, request);
    if (!caller) throw await refusalWithoutSession(context, request);
    if (!rules[access](caller, idOf(request))) throw new Refusal('not_permitted', 'Not permitted');

    const isForStaff = access !== 'signed-in' && access !== 'publisher';
    if (isForStaff && !caller.hasUsedGrant) {
      await noteUseOfScope(context.db, caller, parishOfRequest(context, request));
    }

    request.caller = caller;
  });
}

/** The caller of a route that guests may not call. */
export function callerOf({ caller, routeOptions }: FastifyRequest): Caller {
  if (!caller) throw new Error(`${String(routeOptions.url)} is open to guests`);
  return caller;
}

/** For a route that anyone may call but whose reply depends on who does, and so is private. */
export function optionalCallerOf(
  context: Context,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<Caller | undefined> {
  void reply.header('cache-control', 'no-store');
  return findCaller(context, request);
}

async function findCaller(context: Context, request: FastifyRequest): Promise<Caller | undefined> {
  const token = tokenOf(request);
  if (!token) return undefined;

  return resumeSession(context, token, parishOfRequest(context, request));
}

async function refusalWithoutSession(context: Context, request: FastifyRequest): Promise<Refusal> {
  const token = tokenOf(request);

  return token && (await isOfDeletedAccount(context, token))
    ? new Refusal('account_deleted', 'This account was deleted')
    : new Refusal('signed_out', 'Sign in first');
}

function tokenOf({ headers }: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

function idOf({ params, routeOptions }: FastifyRequest): string | null {
  if (!routeOptions.url?.includes(':id')) return null;

  return ParamsWithId.safeParse(params).data?.id ?? null;
}

function parishOfRequest({ db }: Context, request: FastifyRequest) {
  const id = idOf(request);
  if (!id) return null;

  const table = request.routeOptions.config.parishOf;
  return table ? parishOf(db, table, id) : id;
}
