// Faults of the network, for a phone's `fetch` setting.

let endOfTest;
let endTest;

beforeEach(() => {
  endOfTest = new Promise((resolve) => (endTest = resolve));
});

afterEach(() => endTest());

/**
 * Reads are answered, and changes wait until the test is over. One that waited for ever would hold
 * the client's ten-second timer, and keep Jest running.
 */
export async function neverAnsweringChanges(request, init) {
  if (request.method === 'GET') return globalThis.nodeFetch(request, init);

  await endOfTest;
  throw new Error('The test is over');
}

/** The server carries out the first request that matches, but its reply never arrives. */
export function losingFirstReplyTo(method: string, address = /./) {
  let hasLostOne = false;

  return async (request, init) => {
    const response = await globalThis.nodeFetch(request, init);
    if (hasLostOne || request.method !== method || !address.test(request.url)) return response;

    hasLostOne = true;
    throw new TypeError('Network request failed');
  };
}

/** A line to the server on which a test sees each request, and can hold the replies back. */
export function watchedLine() {
  const requests = [];
  let isHeld = () => false;
  let waiting = [];

  return {
    requests,
    paths: (pattern = /./) => requests.map(({ path }) => path).filter((path) => pattern.test(path)),

    /** Holds the requests that match from now on, and lets any others go. */
    hold(pattern) {
      isHeld = (path) => pattern.test(path);
      for (const { resume } of waiting.filter(({ path }) => !isHeld(path))) resume();
      waiting = waiting.filter(({ path }) => isHeld(path));
    },

    release() {
      isHeld = () => false;
      for (const { resume } of waiting.splice(0)) resume();
    },

    async fetch(request, init) {
      const { pathname, search } = new URL(request.url);
      const path = pathname + search;
      const record = { path, method: request.method, signal: request.signal, isAnswered: false };
      requests.push(record);

      if (isHeld(path)) {
        await new Promise((resume, fail) => {
          waiting.push({ path, resume });
          endOfTest.then(() => fail(new Error('The test is over')));
        });
      }

      const response = await globalThis.nodeFetch(request, init);
      record.isAnswered = true;
      record.status = response.status;

      return response;
    },
  };
}
