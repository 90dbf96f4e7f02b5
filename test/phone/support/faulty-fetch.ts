// Faults of the network, for a phone's `fetch` setting.

/** Reads are answered, and changes wait for ever. */
export function neverAnsweringChanges(request, init) {
  return request.method === 'GET' ? globalThis.nodeFetch(request, init) : new Promise(() => {});
}

/** The server carries out the first POST, but its reply never arrives. */
export function losingFirstPostReply() {
  let hasLostOne = false;

  return async (request, init) => {
    const response = await globalThis.nodeFetch(request, init);
    if (hasLostOne || request.method !== 'POST') return response;

    hasLostOne = true;
    throw new TypeError('Network request failed');
  };
}
