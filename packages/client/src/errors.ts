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
