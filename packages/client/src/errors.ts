import type { z } from 'zod';

/** Our server answered, and the answer was an error. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

/** No answer came from our server: no signal, a time-out, a gateway's error or a Wi-Fi login page. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';

  constructor(options?: { cause: unknown }) {
    super('The server could not be reached', options);
  }
}

/**
 * Our server carried out the request, but its reply does not fit the contract.
 * The message names the fields at fault and never their values, so a crash report can include it.
 */
export class ReplyMismatchError extends Error {
  override readonly name = 'ReplyMismatchError';

  constructor({ issues }: z.ZodError) {
    const fields = issues.map(({ path }) =>
      path.filter((key) => typeof key === 'string').join('.'),
    );

    super(`Unexpected reply at ${[...new Set(fields)].join(', ')}`);
  }
}
