import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

/** An HTTP server on loopback that plays a provider. Each test says how it answers. */
export async function startLoopbackService() {
  let handle;

  const server = createServer((request, response) => handle(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,

    /** `replyTo` gives a status and a body. Returns the list in which the requests gather. */
    answer(replyTo) {
      const requests = [];

      handle = async (request, response) => {
        const isZipped = request.headers['content-encoding'] === 'gzip';
        const body = await text(isZipped ? request.pipe(createGunzip()) : request);
        requests.push({ path: request.url, headers: request.headers, body });

        const [status, reply] = replyTo(body);
        response.writeHead(status).end(typeof reply === 'string' ? reply : JSON.stringify(reply));
      };
      return requests;
    },

    hangUp() {
      handle = (request) => request.socket.destroy();
    },

    staySilent() {
      handle = () => undefined;
    },

    stop: () => {
      server.close().closeAllConnections();
    },
  };
}
