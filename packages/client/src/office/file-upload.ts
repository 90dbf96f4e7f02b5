const uploadMilliseconds = 300_000;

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
