// The server gives a file ten minutes to arrive, and then has to read and import it.
const uploadMilliseconds = 15 * 60_000;

export interface ImportOptions {
  dryRun?: boolean;
}

/** The options for `send` that post a file as the body. */
export function fileUpload(file: Blob, { dryRun }: ImportOptions = {}) {
  return {
    method: 'post',
    body: file,
    headers: { 'content-type': 'application/octet-stream' },
    searchParams: { dryRun },
    timeout: uploadMilliseconds,
    totalTimeout: uploadMilliseconds,
  };
}
