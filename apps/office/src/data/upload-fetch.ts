/**
 * A `fetch` for a file, which reports how many bytes have gone. The browser's own can do that only
 * with a streamed body, which needs both Chromium and HTTP/2.
 */
export function uploadFetch(onSent: (bytes: number) => void): typeof fetch {
  return async (input, options) => {
    const request = new Request(input, options);
    const body = await request.blob();
    request.signal.throwIfAborted();

    const upload = new XMLHttpRequest();
    upload.open(request.method, request.url);
    for (const [name, value] of request.headers) upload.setRequestHeader(name, value);
    upload.upload.addEventListener('progress', ({ loaded }) => onSent(loaded));
    request.signal.addEventListener('abort', () => upload.abort());

    await new Promise((resolve) => {
      upload.addEventListener('loadend', resolve);
      upload.send(body);
    });

    request.signal.throwIfAborted();
    if (upload.status === 0) throw new TypeError('Failed to fetch');

    return new Response(upload.responseText, {
      status: upload.status,
      headers: { 'content-type': upload.getResponseHeader('content-type') ?? '' },
    });
  };
}
