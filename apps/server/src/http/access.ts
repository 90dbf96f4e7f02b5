import type { FastifyInstance } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. */
    access?: 'anyone';
  }
}

/** Stops the server from starting with a route that is open only because nobody thought about it. */
export function requireAccessRules(api: FastifyInstance): void {
  api.addHook('onRoute', ({ method, url, config }) => {
    // OPTIONS is a browser asking what it may send. It never carries credentials or data.
    if (method !== 'OPTIONS' && !config?.access) {
      throw new Error(`${String(method)} ${url} must say who may call it, in config.access`);
    }
  });
}
