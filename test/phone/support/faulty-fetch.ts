// Faults of the network, for a phone's `fetch` setting.

const unanswered = [];

/** Reads are answered, and changes wait until the test is over. */
export function neverAnsweringChanges(request, init) {
  if (request.method === 'GET') return globalThis.nodeFetch(request, init);

  return new Promise((_resolve, reject) => unanswered.push(reject));
}

/** A waiting request holds the client's ten-second timer, which would keep Jest running. */
export function endUnansweredRequests() {
  for (const reject of unanswered.splice(0)) reject(new Error('The test is over'));
}

export const losingFirstPostReply = () => losingFirstReplyTo('POST');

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
