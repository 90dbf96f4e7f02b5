import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Passes connections from a loopback port on to the target, until it is cut or silenced. */
export async function startProxy(target: NetConnectOpts) {
  const links = new Map<Socket, Socket>();

  const listener = createServer({ noDelay: true }, (caller) => {
    const onward = connect(target).setNoDelay();

    links.set(caller, onward);
    pipeline(caller, onward, caller, () => links.delete(caller));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const address = listener.address();
  if (address === null || typeof address === 'string') throw new Error('The proxy has no port');

  return {
    host: `127.0.0.1:${address.port}`,

    /** Breaks every connection, and refuses new ones. */
    cut: () => {
      listener.close();
      for (const caller of links.keys()) caller.destroy();
    },

    mend: () => once(listener.listen(address.port, '127.0.0.1'), 'listening'),

    /** The open connections stay open and carry nothing more, as after a failover. New ones work. */
    silence: () => {
      for (const [caller, onward] of links) {
        caller.unpipe(onward);
        onward.unpipe(caller);
      }
    },
  };
}

/** Its `url` reaches the same database by way of the proxy. */
export async function startDatabaseProxy(databaseUrl: string) {
  const proxy = await startProxy(socketOf(databaseUrl));

  const url = new URL(databaseUrl);
  url.host = proxy.host;
  url.searchParams.delete('host');

  return { ...proxy, url: url.href };
}

export function socketOf(databaseUrl: string): NetConnectOpts {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });

  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}
