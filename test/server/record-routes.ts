import { subscribe, unsubscribe } from 'node:diagnostics_channel';

/** Starts a server, and notes each route that it adds, with the Fastify scope that has it. */
export async function recordRoutes(startServer) {
  const routes = [];
  const listen = ({ fastify }) =>
    fastify.addHook('onRoute', function (route) {
      if (route.method !== 'HEAD') routes.push({ ...route, scope: this });
    });

  subscribe('fastify.initialization', listen);
  const server = await startServer();
  unsubscribe('fastify.initialization', listen);

  return { server, routes };
}
