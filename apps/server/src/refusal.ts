import type { RefusalCode } from '@parish/contract';

/** Thrown wherever a request is turned down. The caller is shown its message. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  /** For a 429 or a 503 whose wait is known. Any other gets the usual wait of its status. */
  readonly retryAfterSeconds: number | undefined;

  constructor(code: RefusalCode, message: string, options?: { retryAfterSeconds: number }) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = options?.retryAfterSeconds;
  }
}

export function rowRefusal(row: number, fault: string): Refusal {
  return new Refusal('bad_input', `Row ${row}: ${fault}.`);
}

export function serverBusy(): Refusal {
  return new Refusal('busy', 'The server is busy. Try again in a moment.');
}
