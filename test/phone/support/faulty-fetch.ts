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

/** The server carries out the first request with this method, but its reply never arrives. */
export function losingFirstReplyTo(method: string) {
  let hasLostOne = false;

  return async (request, init) => {
    const response = await globalThis.nodeFetch(request, init);
    if (hasLostOne || request.method !== method) return response;

    hasLostOne = true;
    throw new TypeError('Network request failed');
  };
}
